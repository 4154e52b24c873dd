import { REACTION_EMOJIS } from '@sevenish/core/chat/schemas';
import { View } from 'react-native';
import { getTint, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

/** Tapping the emoji that is already `value` calls `onChange` with null. */
export const ReactionPicker = ({ value, onChange }) => {
    const styles = useStyles();
    return (
        <View style={styles.grid}>
            {REACTION_EMOJIS.map((emoji) => (
                <View key={emoji} style={styles.cell}>
                    <Touchable
                        role="checkbox"
                        aria-label={`React with ${emoji}`}
                        aria-checked={emoji === value}
                        onPress={() => onChange(emoji === value ? null : emoji)}
                        style={[styles.option, emoji === value && styles.selected]}
                    >
                        <AppText variant="display" allowFontScaling={false}>
                            {emoji}
                        </AppText>
                    </Touchable>
                </View>
            ))}
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
    cell: { width: '16.6%', alignItems: 'center' },
    option: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MIN_TOUCH_SIZE / 2,
        backgroundColor: colors.bubble,
    },
    selected: { borderWidth: 2, borderColor: colors.brand, backgroundColor: getTint(colors.brand) },
}));
