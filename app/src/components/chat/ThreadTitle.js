import { formatCount } from '@sevenish/core/common/text';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useTypingLabel } from '../../hooks/chat/useTypingLabel';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { NameText } from '../common/NameText';
import { Touchable } from '../common/Touchable';
import { ThreadAvatar } from './ThreadAvatar';

export const ThreadTitle = ({ thread, onPress }) => {
    const styles = useStyles();
    const subtitle = useTypingLabel(thread) ?? (thread.partner ? null : formatCount(thread.memberCount, 'member'));
    return (
        <Touchable onPress={onPress} style={styles.button}>
            <View style={styles.ring}>
                <ThreadAvatar thread={thread} size={37} />
            </View>
            <Column gap={0} fills>
                <NameText variant={subtitle ? 'body' : 'subtitle'} color="onGradient" numberOfLines={subtitle ? 1 : 2}>
                    {thread.title}
                </NameText>
                {subtitle ? (
                    <AppText variant="caption" color="onGradient" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : null}
            </Column>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    button: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE },
    ring: { borderWidth: 1.5, borderRadius: 20, borderColor: colors.onGradient },
}));
