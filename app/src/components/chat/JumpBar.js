import { useState } from 'react';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

/** Shows one of `items` (`{ seq, text, trailing? }`) above the messages. Each tap jumps to it and shows the next. */
export const JumpBar = ({ icon, label, items, onJump }) => {
    const styles = useStyles();
    const [tapCount, setTapCount] = useState(0);
    if (items.length === 0) {
        return null;
    }
    const index = tapCount % items.length;
    const { seq, text, trailing } = items[index];

    const jumpToItem = () => {
        onJump(seq);
        setTapCount(tapCount + 1);
    };

    return (
        <Touchable onPress={jumpToItem} style={styles.bar}>
            <IconDisc icon={icon} size={32} />
            <Column gap={0} fills>
                <AppText variant="caption" color="brandText" isBold>
                    {items.length > 1 ? `${label} ${index + 1} of ${items.length}` : label}
                </AppText>
                <AppText variant="small" numberOfLines={1}>
                    {text}
                </AppText>
            </Column>
            {trailing}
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
