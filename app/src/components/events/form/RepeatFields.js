import { DAY_MS } from '@sevenish/core/common/durations';
import { describeRecurrence } from '@sevenish/core/events/recurrence';
import { toWallClock } from '@sevenish/core/time/wallClock';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTimeZone } from '../../../hooks/map/useTimeZone';
import { ChipsField } from '../../common/ChipsField';
import { DateField } from '../../common/DateField';
import { FormField } from '../../common/FormField';
import { SwitchRow } from '../../common/SwitchRow';

const FREQUENCY_OPTIONS = [
    { value: null, label: 'Once' },
    { value: 'weekly', label: 'Weekly' },
    { value: 'fortnightly', label: 'Fortnightly' },
    { value: 'monthly', label: 'Monthly' },
];

const DEFAULT_SERIES_LENGTH_MS = 84 * DAY_MS;

/** With `isSeries`, the event already repeats, and only a last date can stop it. */
export const RepeatFields = ({ isSeries = false }) => {
    const { setValue } = useFormContext();
    const [frequency, untilDate, startsAt, point] = useWatch({ name: ['frequency', 'untilDate', 'startsAt', 'point'] });
    const timeZone = useTimeZone(point);
    const startDate = startsAt ? toWallClock(startsAt, timeZone).date : null;

    const selectFrequency = (nextFrequency) => {
        setValue('frequency', nextFrequency, { shouldDirty: true });
        if (!nextFrequency) {
            setValue('untilDate', null);
        }
    };

    const toggleLastDate = (hasLastDate) => {
        const { date } = toWallClock(Date.parse(startsAt) + DEFAULT_SERIES_LENGTH_MS, timeZone);
        setValue('untilDate', hasLastDate ? date : null, { shouldDirty: true });
    };

    return (
        <>
            <FormField
                as={ChipsField}
                name="frequency"
                label="Repeat"
                options={FREQUENCY_OPTIONS.filter(({ value }) => value !== null || !isSeries)}
                onChange={selectFrequency}
                hint={frequency && startDate ? describeRecurrence(frequency, startDate) : null}
            />
            {frequency && startDate ? (
                <SwitchRow title="Stop after a last date" value={untilDate !== null} onChange={toggleLastDate} />
            ) : null}
            {frequency && untilDate !== null ? <FormField as={DateField} name="untilDate" label="Last date" /> : null}
        </>
    );
};
