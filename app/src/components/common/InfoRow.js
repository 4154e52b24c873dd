import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconDisc } from './IconDisc';
import { Row } from './Row';

/** A titled explanation beside an icon. It is not tappable. */
export const InfoRow = ({ icon, color, title, text }) => (
    <Row gap={12} style={styles.row}>
        <IconDisc icon={icon} color={color} />
        <Column gap={0} fills>
            <AppText isBold>{title}</AppText>
            <AppText variant="small" color="quiet">
                {text}
            </AppText>
        </Column>
    </Row>
);

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
});
