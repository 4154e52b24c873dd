import { StyleSheet } from 'react-native';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** A small tinted label for a status or a fact. It is not tappable. */
export const Tag = ({ label, icon, leading, color = 'quiet', style }) => {
    const { colors } = useTheme();
    return (
        <Row gap={4} style={[styles.tag, { backgroundColor: getTint(colors[color] ?? color) }, style]}>
            {leading}
            {icon ? <Icon name={icon} size={14} color={color} /> : null}
            <AppText variant="caption" color={color} isBold numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: 14 },
    label: { flexShrink: 1 },
});
