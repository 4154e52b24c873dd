import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { EditEventForm } from '../../components/events/form/EditEventForm';
import { useEvent } from '../../hooks/events/useEvent';

export const EditEventScreen = ({ route }) => {
    const eventQuery = useEvent(route.params.eventId);
    if (!eventQuery.data) {
        return (
            <Screen title="Edit event">
                <QueryView query={eventQuery} />
            </Screen>
        );
    }
    return <EditEventForm event={eventQuery.data} />;
};
