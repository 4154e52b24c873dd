import { useController } from 'react-hook-form';
import { useVenueTimeZone } from '../../../hooks/events/useVenueTimeZone';
import { DateTimeField } from '../../common/DateTimeField';
import { TimeSuggestions } from './TimeSuggestions';

const TIME_NAMES = ['at'];

/** The form's `at`. `suggestions` is undefined until they have loaded. */
export const OptionTimeFields = ({ suggestions }) => {
    const { field, fieldState } = useController({ name: 'at' });
    const timeZone = useVenueTimeZone({ timeNames: TIME_NAMES });
    return (
        <>
            <DateTimeField
                label="Start"
                timeZone={timeZone}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
            />
            {suggestions?.times.length > 0 ? (
                <TimeSuggestions
                    suggestions={suggestions}
                    selectedTimes={[field.value]}
                    onToggle={(at) => field.onChange(at === field.value ? null : at)}
                />
            ) : null}
        </>
    );
};
