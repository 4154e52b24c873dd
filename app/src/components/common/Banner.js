import { StyleSheet } from 'react-native';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';

/** A tinted note. `action` is optional Button props; `isFlush` spans the screen's width. */
export const Banner = ({
    message,
    icon = 'information-circle-outline',
    color = 'brandText',
    action,
    isFlush = false,
}) => {
    const { colors } = useTheme();
    return (
        <Row
            aria-live="polite"
            style={[styles.banner, !isFlush && styles.rounded, { backgroundColor: getTint(colors[color]) }]}
        >
            <Icon name={icon} color={color} />
            <AppText variant="small" style={styles.message}>
                {message}
            </AppText>
            {action ? <Button variant="plain" color={color} isCompact style={styles.action} {...action} /> : null}
        </Row>
    );
};

const styles = StyleSheet.create({
    banner: { paddingHorizontal: 16 },
    rounded: { borderRadius: 12 },
    message: { flex: 1, minWidth: 0, paddingVertical: 12 },
    action: { paddingHorizontal: 4 },
});
