import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

// A longer figure would not fit half of a 320-point screen at the display size.
const MAX_DISPLAY_LENGTH = 8;

export const FigureTile = ({ icon, label, value, caption, color = 'brand' }) => (
    <Card style={styles.tile}>
        <Row>
            <Icon name={icon} color={color} />
            <AppText variant="small" color="quiet" style={styles.label}>
                {label}
            </AppText>
        </Row>
        <AppText variant={String(value).length > MAX_DISPLAY_LENGTH ? 'subtitle' : 'display'}>{value}</AppText>
        {caption ? (
            <AppText variant="caption" color="quiet">
                {caption}
            </AppText>
        ) : null}
    </Card>
);

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: 4 },
    label: { flex: 1 },
});
