import { formatCalendarDate } from '@sevenish/core/time/format';
import { toWallClock } from '@sevenish/core/time/wallClock';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { HobbyCover } from '../common/HobbyCover';

/** A small calendar page: the hobby's cover above the event's day. */
export const EventDateTile = ({ event }) => {
    const { colors } = useTheme();
    const hue = colors.hues[event.hobby.category];
    const [, day, month] = formatCalendarDate(toWallClock(event.startsAt, event.timeZone).date).split(' ');
    return (
        <View aria-hidden style={[styles.tile, { backgroundColor: getTint(hue) }]}>
            <HobbyCover hobbyName={event.hobby.name} height={50} />
            <AppText variant="caption" color={hue} isBold isCentered allowFontScaling={false} style={styles.date}>
                {`${day} ${month.toUpperCase()}`}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { width: 64, borderRadius: 12, overflow: 'hidden' },
    date: { paddingVertical: 4 },
});
