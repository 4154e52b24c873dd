import { formatDay, formatDayTime, formatTime, getZoneLabel } from '@sevenish/core/time/format';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

/** A suggested start. `availability` is optional text about who is usually free. */
export const TimeTile = ({ at, timeZone, availability, isSelected, ...props }) => {
    const styles = useStyles();
    const zoneLabel = getZoneLabel(at, timeZone);
    const getColor = (idleColor) => (isSelected ? 'onBrand' : idleColor);
    return (
        <Touchable
            aria-label={[formatDayTime(at, { timeZone }), availability].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            {...props}
        >
            <AppText variant="caption" color={getColor('text')} isBold isCentered>
                {formatDay(at, { timeZone })}
            </AppText>
            <AppText variant="title" color={getColor('text')}>
                {formatTime(at, { timeZone })}
            </AppText>
            {zoneLabel ? (
                <AppText variant="caption" color={getColor('quiet')} isCentered>
                    {zoneLabel}
                </AppText>
            ) : null}
            {availability ? (
                <AppText variant="caption" color={getColor('good')} isCentered>
                    {availability}
                </AppText>
            ) : null}
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    tile: {
        flexGrow: 1,
        flexBasis: '30%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 2,
        paddingVertical: 10,
        borderWidth: 1,
        borderRadius: 14,
        borderColor: colors.outline,
    },
    selected: { borderColor: colors.brandText, backgroundColor: colors.brandText },
}));
