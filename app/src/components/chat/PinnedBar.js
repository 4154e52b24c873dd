import { getMessagePreview } from '@sevenish/core/chat/previews';
import { useState } from 'react';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { chatQueries } from '../../services/chatService';
import { excludeBlockedMessages } from '../../utils/chat/messageRows';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

/** Shows one pinned message. Each tap jumps to it and moves on to the next. */
export const PinnedBar = ({ thread, onJump }) => {
    const styles = useStyles();
    const [tapCount, setTapCount] = useState(0);
    const pins = excludeBlockedMessages(thread, useApiQuery(chatQueries.pins(thread.id)).data?.items);
    if (pins.length === 0) {
        return null;
    }
    const index = tapCount % pins.length;

    const jumpToPin = () => {
        onJump(pins[index].seq);
        setTapCount(tapCount + 1);
    };

    return (
        <Touchable onPress={jumpToPin} style={styles.bar}>
            <IconDisc icon="pin" size={32} />
            <Column gap={0} fills>
                <AppText variant="caption" color="brandText" isBold>
                    {pins.length > 1 ? `Pinned message ${index + 1} of ${pins.length}` : 'Pinned message'}
                </AppText>
                <AppText variant="small" numberOfLines={1}>
                    {getMessagePreview(pins[index])}
                </AppText>
            </Column>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderBottomWidth: 1,
        borderColor: colors.outline,
    },
}));
