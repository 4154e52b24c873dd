import { formatTime } from '@sevenish/core/time/format';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

const HIT_SLOP = 14;

/** A message's time and marks. It is also the button that gives keyboards and screen readers the message's menu. */
export const MessageFooter = ({ message, deliveryMark, color, onOpenMenu }) => {
    const time = formatTime(message.sentAt);
    const content = (
        <>
            {message.pinnedAt ? <Icon name="pin" size={13} color={color} /> : null}
            <AppText variant="caption" color={color}>
                {message.editedAt ? `Edited · ${time}` : time}
            </AppText>
            {deliveryMark ? <Icon name={deliveryMark.icon} size={15} color={color} /> : null}
        </>
    );
    if (!onOpenMenu) {
        return <View style={styles.footer}>{content}</View>;
    }
    const facts = [time, message.editedAt && 'Edited', message.pinnedAt && 'Pinned', deliveryMark?.label];
    return (
        <Touchable
            aria-label={`Message options: ${[message.sender.displayName, ...facts.filter(Boolean)].join(', ')}`}
            hitSlop={HIT_SLOP}
            onPress={onOpenMenu}
            style={styles.footer}
        >
            {content}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4 },
});
