import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export const ToastCard = ({ icon, color, message }) => {
    const styles = useStyles();
    return (
        <Row role="alert" gap={12} style={styles.toast}>
            <Icon name={icon} size={24} color={color} />
            <AppText variant="small" isBold style={styles.message}>
                {message}
            </AppText>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    toast: {
        maxWidth: '92%',
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderWidth: 1,
        borderRadius: 16,
        borderColor: colors.outline,
        backgroundColor: colors.card,
        boxShadow: colors.shadow,
        pointerEvents: 'none',
    },
    message: { flexShrink: 1, minWidth: 0 },
}));
