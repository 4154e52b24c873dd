import { MAX_CAPACITY, MAX_TITLE_LENGTH } from '@sevenish/core/events/inputSchemas';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '@sevenish/core/proposals/inputSchemas';
import { PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { FormField } from '../../common/FormField';
import { NumberField } from '../../common/NumberField';
import { TextField } from '../../common/TextField';

/** The title, length and capacity of the event that a proposal becomes. */
export const SettingsFields = ({ isPrivate }) => (
    <>
        <FormField as={TextField} name="title" label="Title" counterLimit={MAX_TITLE_LENGTH} />
        <FormField
            as={NumberField}
            name="durationMinutes"
            label="Length in minutes"
            min={MIN_DURATION_MINUTES}
            max={MAX_DURATION_MINUTES}
            step={15}
        />
        {isPrivate ? null : (
            <FormField
                as={NumberField}
                name="capacity"
                label="Capacity"
                hint="Places go in the order people said yes. The rest join the waitlist."
                min={PAIR_SIZE}
                max={MAX_CAPACITY}
            />
        )}
    </>
);
