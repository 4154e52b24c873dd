import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';
import { useEffect, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTimeZone } from '../map/useTimeZone';

const EVENT_TIME_NAMES = ['startsAt', 'endsAt'];

/** Returns the time zone of a point in the surrounding form. Moving the pin to another zone keeps the entered times. */
export function useVenueTimeZone({ pointName = 'point', timeNames = EVENT_TIME_NAMES } = {}) {
    const { getFieldState, getValues, setValue } = useFormContext();
    const isPinMoved = getFieldState(pointName, useFormState({ name: pointName })).isDirty;
    const timeZone = useTimeZone(useWatch({ name: pointName }));
    const previousZoneRef = useRef(timeZone);

    useEffect(() => {
        const previousZone = previousZoneRef.current;
        previousZoneRef.current = timeZone;
        // The zone also changes when that of the initial point loads, and the initial instants are already right.
        if (previousZone === timeZone || !isPinMoved) {
            return;
        }
        for (const name of timeNames) {
            const instant = getValues(name);
            if (instant) {
                setValue(name, fromWallClock(toWallClock(instant, previousZone), timeZone).toISOString());
            }
        }
    }, [timeZone, timeNames, isPinMoved, getValues, setValue]);

    return timeZone;
}
