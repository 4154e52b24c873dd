import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { updateEvent } from '../../../services/eventService';
import { pickChangedValues } from '../../../utils/formValues';
import { Banner } from '../../common/Banner';
import { EventForm } from './EventForm';
import { buildEditedEventValues } from './eventFormValues';
import { SeriesScopeFields } from './SeriesScopeFields';

export const EditEventForm = ({ event }) => {
    const navigation = useNavigation();
    const [initialValues] = useState(() => buildEditedEventValues(event));
    const [scope, setScope] = useState('single');
    const update = useEventMutation(
        (values) => updateEvent(event.id, { ...pickChangedValues(values, initialValues), scope }),
        { successMessage: 'Event saved.', onSuccess: () => navigation.popTo('Event', { eventId: event.id }) },
    );
    return (
        <EventForm title="Edit event" defaultValues={initialValues} isEditing mutation={update}>
            {event.series ? <SeriesScopeFields scope={scope} onChangeScope={setScope} /> : null}
            <Banner
                icon="notifications-outline"
                message="If the time or place changes, everyone going, maybe or waiting is told."
            />
        </EventForm>
    );
};
