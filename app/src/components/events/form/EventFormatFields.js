import { FORMAT_LABELS } from '@sevenish/core/events/labels';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { FORMAT_ICONS } from '../eventDisplay';
import { DEFAULT_TEAMS, getDefaultCapacity } from './eventFormValues';
import { TeamFields } from './TeamFields';

const FORMAT_OPTIONS = Object.entries(FORMAT_LABELS).map(([value, label]) => ({
    value,
    label,
    icon: FORMAT_ICONS[value],
}));

/** `savedFormat` is null for a new event. A saved event cannot change to or from a tournament. */
export const EventFormatFields = ({ savedFormat }) => {
    const { getValues, setValue } = useFormContext();
    const format = useWatch({ name: 'format' });
    if (savedFormat === 'tournament') {
        return null;
    }

    const selectFormat = (nextFormat) => {
        if (nextFormat === format) {
            return;
        }
        setValue('teams', nextFormat === 'team_match' ? DEFAULT_TEAMS : []);
        setValue('format', nextFormat, { shouldDirty: true });
        if (getValues('capacity') === getDefaultCapacity(format)) {
            setValue('capacity', getDefaultCapacity(nextFormat));
        }
        if (nextFormat === 'tournament') {
            setValue('frequency', null);
            setValue('untilDate', null);
        }
    };

    return (
        <>
            <FormField
                as={ChipsField}
                name="format"
                label="Format"
                options={FORMAT_OPTIONS.filter(({ value }) => value !== 'tournament' || !savedFormat)}
                hint={format === 'tournament' ? 'You set up the entries, draw and timetable after saving.' : null}
                onChange={selectFormat}
            />
            {format === 'team_match' ? <TeamFields /> : null}
        </>
    );
};
