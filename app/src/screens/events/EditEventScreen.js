import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { EditEventForm } from '../../components/events/form/EditEventForm';
import { HostsOnlyState } from '../../components/events/HostsOnlyState';
import { useEvent } from '../../hooks/events/useEvent';

const TITLE = 'Edit event';

export const EditEventScreen = ({ route }) => (
    <QueryScreen title={TITLE} query={useEvent(route.params.eventId)} waitsForRefetch>
        {(event) =>
            event.isHost ? (
                <EditEventForm event={event} />
            ) : (
                <Screen title={TITLE}>
                    <HostsOnlyState />
                </Screen>
            )
        }
    </QueryScreen>
);
