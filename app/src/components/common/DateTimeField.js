import { getZoneLabel } from '@sevenish/core/time/format';
import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { useFieldBoxStyle } from '../../hooks/useFieldBoxStyle';
import { FieldFrame } from './FieldFrame';
import { Row } from './Row';

const EMPTY_WALL_CLOCK = { date: '', time: '19:00' };

// While a year is being typed digit by digit, the input reports years such as 0020.
const isComplete = ({ date, time }) => date >= '1900' && time !== '';

/** An instant (ISO text, or null while incomplete), entered in `timeZone`, which defaults to the device's. */
export const DateTimeField = ({ label, value, onChange, timeZone, error, hint }) => {
    const { DateInput } = usePlatform();
    const boxStyle = useFieldBoxStyle({ error });
    const [partialWallClock, setPartialWallClock] = useState(EMPTY_WALL_CLOCK);
    const wallClock = value ? toWallClock(value, timeZone) : partialWallClock;

    const updateWallClock = (change) => {
        const next = { ...wallClock, ...change };
        setPartialWallClock(isComplete(next) ? EMPTY_WALL_CLOCK : next);
        onChange(isComplete(next) ? fromWallClock(next, timeZone).toISOString() : null);
    };

    const zoneLabel = value ? getZoneLabel(value, timeZone) : null;
    return (
        <FieldFrame label={zoneLabel ? `${label} (${zoneLabel})` : label} error={error} hint={hint}>
            <Row wraps>
                <DateInput
                    mode="date"
                    label={`${label} date`}
                    value={wallClock.date}
                    onChange={(date) => updateWallClock({ date })}
                    style={[boxStyle, styles.date]}
                />
                <DateInput
                    mode="time"
                    label={`${label} time`}
                    value={wallClock.time}
                    onChange={(time) => updateWallClock({ time })}
                    style={[boxStyle, styles.time]}
                />
            </Row>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    date: { flexGrow: 3, flexBasis: 148 },
    time: { flexGrow: 2, flexBasis: 130 },
});
