import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useVenueTimeZone } from '../../../hooks/events/useVenueTimeZone';
import { DateTimeField } from '../../common/DateTimeField';

export const EventTimeFields = ({ endError }) => {
    const timeZone = useVenueTimeZone();
    const { field: startField, fieldState: startState } = useController({ name: 'startsAt' });
    const { field: endField, fieldState: endState } = useController({ name: 'endsAt' });
    // Kept apart from the fields, because a field is null while its date is being typed.
    const [durationMs, setDurationMs] = useState(Date.parse(endField.value) - Date.parse(startField.value));

    const changeStart = (startsAt) => {
        startField.onChange(startsAt);
        if (startsAt && durationMs > 0) {
            endField.onChange(new Date(Date.parse(startsAt) + durationMs).toISOString());
        }
    };

    const changeEnd = (endsAt) => {
        endField.onChange(endsAt);
        if (endsAt && startField.value) {
            setDurationMs(Date.parse(endsAt) - Date.parse(startField.value));
        }
    };

    return (
        <>
            <DateTimeField
                label="Start"
                timeZone={timeZone}
                value={startField.value}
                onChange={changeStart}
                error={startState.error?.message}
            />
            <DateTimeField
                label="End"
                timeZone={timeZone}
                value={endField.value}
                onChange={changeEnd}
                error={endError ?? endState.error?.message}
            />
        </>
    );
};
