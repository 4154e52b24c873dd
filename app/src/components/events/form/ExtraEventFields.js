import { MAX_DESCRIPTION_LENGTH, MAX_GUEST_COUNT } from '@sevenish/core/events/inputSchemas';
import { LEVEL_LABELS, LEVELS } from '@sevenish/core/hobbies/schemas';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { SliderField } from '../../common/SliderField';
import { SwitchRow } from '../../common/SwitchRow';
import { TextField } from '../../common/TextField';
import { AgeLimitFields } from '../../groups/AgeLimitFields';
import { PeopleField } from './PeopleField';
import { RepeatFields } from './RepeatFields';

const LEVEL_OPTIONS = [
    { value: null, label: 'Any level' },
    ...LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] })),
];

const formatGuestLimit = (count) => (count === 0 ? 'None' : `Up to ${count} each`);

/** The fields that a simple gathering does not need. */
export const ExtraEventFields = ({ groupId, isEditing }) => {
    const format = useWatch({ name: 'format' });
    return (
        <>
            {isEditing || format === 'tournament' ? null : <RepeatFields />}
            <FormField
                as={TextField}
                name="description"
                label="Description"
                placeholder="What to bring, what it costs and how to find you"
                multiline
                counterLimit={MAX_DESCRIPTION_LENGTH}
            />
            <FormField as={ChipsField} name="level" label="Level" options={LEVEL_OPTIONS} />
            {groupId ? null : <AgeLimitFields />}
            <FormField
                as={SliderField}
                name="maxGuests"
                label="Guests"
                hint="Guests don't need the app, and each takes a place."
                min={0}
                max={MAX_GUEST_COUNT}
                formatValue={formatGuestLimit}
            />
            <FormField
                as={PeopleField}
                name="coHostIds"
                icon="ribbon-outline"
                title="Co-hosts"
                description="They can edit, invite and check people in"
                groupId={groupId}
                isGroupOnly={Boolean(groupId)}
            />
            {isEditing ? null : (
                <FormField
                    as={SwitchRow}
                    name="isHostGoing"
                    icon="checkmark-circle-outline"
                    title="I'm going too"
                    description="You take one of the places"
                />
            )}
        </>
    );
};
