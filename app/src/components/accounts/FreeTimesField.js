import { DAY_PARTS, FREE_TIMES, WEEKDAYS } from '@sevenish/core/accounts/freeTimes';
import { capitalize } from '@sevenish/core/common/text';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { DAY_PART_ICONS, DAY_PART_LABELS } from './dayParts';

const isWeekend = (freeTime) => /^(sat|sun)/.test(freeTime);

const COMMON_PRESETS = [
    { label: 'Weekday evenings', freeTimes: FREE_TIMES.filter((time) => !isWeekend(time) && time.endsWith('evening')) },
    { label: 'Weekends', freeTimes: FREE_TIMES.filter(isWeekend) },
];

/** A week of tappable slots. `presets` are further `{ label, freeTimes }` shortcuts that toggle several at once. */
export const FreeTimesField = ({ label, value, onChange, presets = [] }) => {
    const styles = useStyles();
    const includesAll = (freeTimes) => freeTimes.every((time) => value.includes(time));
    const toggleTimes = (freeTimes) => {
        const isAdding = !includesAll(freeTimes);
        onChange(FREE_TIMES.filter((time) => (freeTimes.includes(time) ? isAdding : value.includes(time))));
    };

    const renderCell = (weekday, dayPart) => {
        const freeTime = `${weekday}-${dayPart}`;
        const isSelected = value.includes(freeTime);
        return (
            <Touchable
                key={dayPart}
                role="checkbox"
                aria-label={`${capitalize(weekday)} ${dayPart}`}
                aria-checked={isSelected}
                onPress={() => toggleTimes([freeTime])}
                style={[styles.cell, isSelected && styles.selectedCell]}
            >
                <Icon
                    name={isSelected ? DAY_PART_ICONS[dayPart] : `${DAY_PART_ICONS[dayPart]}-outline`}
                    size={18}
                    color={isSelected ? 'onBrand' : 'inactiveTrack'}
                />
            </Touchable>
        );
    };

    return (
        <FieldFrame label={label}>
            <Row wraps>
                {[...presets, ...COMMON_PRESETS].map((preset) => (
                    <Chip
                        key={preset.label}
                        label={preset.label}
                        isSelected={includesAll(preset.freeTimes)}
                        onPress={() => toggleTimes(preset.freeTimes)}
                    />
                ))}
            </Row>
            <Column gap={4}>
                <Row gap={4} aria-hidden>
                    <View style={styles.weekday} />
                    {DAY_PARTS.map((dayPart) => (
                        <AppText key={dayPart} variant="caption" color="quiet" isCentered style={styles.dayPart}>
                            {DAY_PART_LABELS[dayPart]}
                        </AppText>
                    ))}
                </Row>
                {WEEKDAYS.map((weekday) => (
                    <Row key={weekday} gap={4}>
                        <AppText aria-hidden variant="small" color="quiet" style={styles.weekday}>
                            {capitalize(weekday)}
                        </AppText>
                        {DAY_PARTS.map((dayPart) => renderCell(weekday, dayPart))}
                    </Row>
                ))}
            </Column>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((colors) => ({
    weekday: { width: 48 },
    dayPart: { flex: 1, paddingTop: 4 },
    cell: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        height: MIN_TOUCH_SIZE,
        borderRadius: 12,
        backgroundColor: colors.field,
    },
    selectedCell: { backgroundColor: colors.brandText },
}));
