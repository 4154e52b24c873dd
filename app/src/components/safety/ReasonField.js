import { REASON_LABELS } from '@sevenish/core/moderation/labels';
import { getTint, MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { REASON_ICONS } from './reportIcons';

export const ReasonField = ({ label, value, onChange, error }) => {
    const styles = useStyles();

    const renderReason = ([reason, reasonLabel]) => {
        const isSelected = reason === value;
        const iconColor = isSelected ? 'brand' : 'quiet';
        return (
            <Touchable
                key={reason}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(reason)}
                style={[styles.option, isSelected && styles.selected]}
            >
                <Icon name={REASON_ICONS[reason]} color={iconColor} />
                <AppText style={styles.label}>{reasonLabel}</AppText>
                <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={iconColor} />
            </Touchable>
        );
    };

    return (
        <FieldFrame label={label} error={error}>
            <Column gap={0} role="radiogroup" aria-label={label}>
                {Object.entries(REASON_LABELS).map(renderReason)}
            </Column>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((colors) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: MIN_TOUCH_SIZE,
        padding: 8,
        borderRadius: 8,
    },
    selected: { backgroundColor: getTint(colors.brand) },
    label: { flex: 1 },
}));
