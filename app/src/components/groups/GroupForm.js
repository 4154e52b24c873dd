import { GROUP_TYPE_LABELS } from '@sevenish/core/groups/labels';
import { getDefaultMembersCreateEvents } from '@sevenish/core/groups/permissions';
import {
    groupInputSchema,
    MAX_GROUP_DESCRIPTION_LENGTH,
    MAX_GROUP_NAME_LENGTH,
    MAX_GROUP_SIZE,
    MIN_GROUP_SIZE,
} from '@sevenish/core/groups/schemas';
import { useWatch } from 'react-hook-form';
import { useCoverUpload } from '../../hooks/groups/useCoverUpload';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AppText } from '../common/AppText';
import { ChipsField } from '../common/ChipsField';
import { FormField } from '../common/FormField';
import { FormScreen } from '../common/FormScreen';
import { HobbyField } from '../common/HobbyField';
import { NumberField } from '../common/NumberField';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { PointField } from '../map/PointField';
import { AgeLimitFields } from './AgeLimitFields';
import { CoverField } from './CoverField';
import { GROUP_TYPE_DETAILS } from './groupTypes';

const getTypeOption = (type) => ({ value: type, label: GROUP_TYPE_LABELS[type], icon: GROUP_TYPE_DETAILS[type].icon });

/** The screen for creating or editing a group. `types` are the group types on offer; other props go to FormScreen. */
export const GroupForm = ({ defaultValues, types, ...screenProps }) => {
    const form = useSchemaForm(groupInputSchema, defaultValues);
    const [hobby, type] = useWatch({ control: form.control, name: ['hobby', 'type'] });
    const coverUpload = useCoverUpload();

    const selectType = (nextType) => {
        form.setValue('type', nextType, { shouldDirty: true });
        const nextDefault = getDefaultMembersCreateEvents(nextType);
        if (nextDefault !== getDefaultMembersCreateEvents(type)) {
            form.setValue('membersCreateEvents', nextDefault);
        }
    };

    return (
        <FormScreen form={form} submitIcon="checkmark" isSubmitDisabled={coverUpload.isPending} {...screenProps}>
            <FormField as={CoverField} name="coverFileId" hobbyName={hobby?.name} upload={coverUpload} />
            <FormField
                as={TextField}
                name="name"
                label="Name"
                placeholder="What do you call yourselves?"
                autoCapitalize="words"
                counterLimit={MAX_GROUP_NAME_LENGTH}
            />
            <FormField as={HobbyField} name="hobby" />
            <FormField
                as={TextField}
                name="description"
                label="Description"
                placeholder="Who it's for, when you meet and what to bring"
                multiline
                counterLimit={MAX_GROUP_DESCRIPTION_LENGTH}
            />

            <AppText role="heading" aria-level={2} variant="subtitle">
                Where you meet
            </AppText>
            <FormField
                as={TextField}
                name="areaLabel"
                label="Meeting area"
                icon="location-outline"
                placeholder="A park, a venue or a neighbourhood"
            />
            <FormField
                as={PointField}
                name="point"
                label="Spot on the map"
                hobbyName={hobby?.name}
                hint="Everyone can see this pin, so choose a public place, not your home."
            />

            <AppText role="heading" aria-level={2} variant="subtitle">
                Who can join
            </AppText>
            <FormField
                as={ChipsField}
                name="type"
                label="Type"
                options={types.map(getTypeOption)}
                onChange={selectType}
                hint={GROUP_TYPE_DETAILS[type].hint}
            />
            <AgeLimitFields />
            <FormField
                as={NumberField}
                name="maxMembers"
                label="Maximum members"
                hint="Including you."
                min={MIN_GROUP_SIZE}
                max={MAX_GROUP_SIZE}
            />
            <FormField
                as={SwitchRow}
                name="membersCreateEvents"
                icon="calendar-outline"
                title="Members can create events"
                description="When off, only organisers can"
            />
        </FormScreen>
    );
};
