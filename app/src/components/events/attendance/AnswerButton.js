import { ANSWER_LABELS } from '@sevenish/core/events/labels';
import { createThemedStyles, useTheme } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { ANSWER_STYLES } from '../eventDisplay';

export const AnswerButton = ({ answer, isSelected, ...props }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const { icon, idleIcon, color } = ANSWER_STYLES[answer];
    return (
        <Touchable
            role="radio"
            aria-label={ANSWER_LABELS[answer]}
            aria-checked={isSelected}
            style={[styles.button, isSelected && { backgroundColor: colors[color], borderColor: colors[color] }]}
            {...props}
        >
            <Icon name={isSelected ? icon : idleIcon} size={22} color={isSelected ? 'onBrand' : color} />
            <AppText variant="small" color={isSelected ? 'onBrand' : 'text'} isBold isCentered>
                {ANSWER_LABELS[answer]}
            </AppText>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    button: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 8,
        borderWidth: 1,
        borderRadius: 16,
        borderColor: colors.inactiveTrack,
    },
}));
