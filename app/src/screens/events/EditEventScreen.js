import { QueryScreen } from '../../components/common/QueryScreen';
import { EditEventForm } from '../../components/events/form/EditEventForm';
import { useEvent } from '../../hooks/events/useEvent';

export const EditEventScreen = ({ route }) => (
    <QueryScreen title="Edit event" query={useEvent(route.params.eventId)} waitsForRefetch>
        {(event) => <EditEventForm event={event} />}
    </QueryScreen>
);
