import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** A short fact after a small icon. */
export const IconLine = ({ icon, text, color = 'quiet' }) => (
    <Row gap={4} style={styles.line}>
        <Icon name={icon} size={16} color={color} style={styles.icon} />
        <AppText variant="small" color={color} numberOfLines={2} style={styles.text}>
            {text}
        </AppText>
    </Row>
);

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start', maxWidth: '100%' },
    icon: { lineHeight: 20 },
    text: { flexShrink: 1, minWidth: 0 },
});
