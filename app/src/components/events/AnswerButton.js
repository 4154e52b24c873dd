import { ANSWER_LABELS } from '@sevenish/core/events/labels';
import { StyleSheet } from 'react-native';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ANSWER_STYLES } from './eventDisplay';

/** One of the three answers. `isSuggested` highlights it while the member has not answered. */
export const AnswerButton = ({ answer, isSelected, isSuggested, ...props }) => {
    const { colors } = useTheme();
    const { icon, idleIcon, color } = ANSWER_STYLES[answer];
    const idleColors = isSuggested
        ? { background: getTint(colors.brand), border: colors.brand, content: 'brandText' }
        : { background: colors.card, border: colors.outline, content: 'text' };
    const selectedColors = { background: colors[color], border: colors[color], content: 'onBrand' };
    const { background, border, content } = isSelected ? selectedColors : idleColors;
    return (
        <Touchable
            role="radio"
            aria-label={ANSWER_LABELS[answer]}
            aria-checked={isSelected}
            style={[styles.button, { backgroundColor: background, borderColor: border }]}
            {...props}
        >
            <Icon name={isSelected ? icon : idleIcon} size={22} color={content} />
            <AppText variant="small" color={content} isBold isCentered>
                {ANSWER_LABELS[answer]}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 8,
        borderWidth: 1,
        borderRadius: 16,
    },
});
