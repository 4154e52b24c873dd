import { eventInputSchema, MAX_CAPACITY, MAX_TITLE_LENGTH } from '@sevenish/core/events/inputSchemas';
import { getEndError } from '@sevenish/core/events/rules';
import { useWatch } from 'react-hook-form';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { HobbyField } from '../../common/HobbyField';
import { Icon } from '../../common/Icon';
import { NumberField } from '../../common/NumberField';
import { SettingsRow } from '../../common/SettingsRow';
import { TextField } from '../../common/TextField';
import { PointField } from '../../map/PointField';
import { EventFormatFields } from './EventFormatFields';
import { EventGroupField } from './EventGroupField';
import { EventTimeFields } from './EventTimeFields';
import { ExtraEventFields } from './ExtraEventFields';
import { PeopleField } from './PeopleField';
import { VisibilityField } from './VisibilityField';

/**
 * The screen for creating or editing an event. `defaultValues` come from eventFormValues, and `mutation` gets an
 * eventInputSchema value. `children` appear above the fields, and other props go to FormScreen.
 */
export const EventForm = ({ defaultValues, isEditing = false, canChooseGroup = false, children, ...screenProps }) => {
    const form = useSchemaForm(eventInputSchema, defaultValues);
    const [groupId, hobby, startsAt, endsAt] = useWatch({
        control: form.control,
        name: ['groupId', 'hobby', 'startsAt', 'endsAt'],
    });
    // The schema compares the times only once every other field is valid, and this error must show at once.
    const endError = startsAt && endsAt ? getEndError(startsAt, endsAt) : null;
    const extraFields = useDisclosure();

    return (
        <FormScreen
            form={form}
            submitLabel="Save"
            submitIcon="checkmark"
            isSubmitDisabled={Boolean(endError)}
            {...screenProps}
        >
            {children}
            <FormField
                as={TextField}
                name="title"
                label="Title"
                placeholder="What's the plan?"
                counterLimit={MAX_TITLE_LENGTH}
            />
            {canChooseGroup ? <EventGroupField /> : null}
            {groupId ? null : <FormField as={HobbyField} name="hobby" />}
            <EventTimeFields endError={endError} />
            <FormField
                as={TextField}
                name="venueLabel"
                label="Venue"
                icon="location-outline"
                placeholder="A café, a court, a park gate"
            />
            <FormField as={PointField} name="point" label="Spot on the map" hobbyName={hobby?.name} height={180} />
            <FormField
                as={NumberField}
                name="capacity"
                label="Capacity"
                hint="When it's full, people can join a waitlist."
                min={1}
                max={MAX_CAPACITY}
            />
            <EventFormatFields savedFormat={isEditing ? defaultValues.format : null} />
            <VisibilityField groupId={groupId} />
            {isEditing ? null : (
                <FormField
                    as={PeopleField}
                    name="inviteeIds"
                    icon="person-add-outline"
                    title="Invite people"
                    description="You can also share a link afterwards"
                    groupId={groupId}
                />
            )}
            {extraFields.isOpen ? (
                <ExtraEventFields groupId={groupId} isEditing={isEditing} />
            ) : (
                <SettingsRow
                    icon="options-outline"
                    title="More options"
                    description={`${isEditing ? 'Description' : 'Repeat, description'}, level, guests and co-hosts`}
                    trailing={<Icon name="chevron-down" color="quiet" />}
                    onPress={extraFields.open}
                />
            )}
        </FormScreen>
    );
};
