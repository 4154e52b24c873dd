import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { EventDetails } from '../../components/events/EventDetails';
import { EventMenu } from '../../components/events/EventMenu';
import { useEvent } from '../../hooks/events/useEvent';
import { useDisclosure } from '../../hooks/useDisclosure';

export const EventScreen = ({ route }) => {
    const eventQuery = useEvent(route.params.eventId);
    const menu = useDisclosure();
    const hasMenu = eventQuery.data !== undefined && eventQuery.error?.status !== 404;
    return (
        <Screen
            title="Event"
            actions={hasMenu ? [{ icon: 'ellipsis-vertical', label: 'Event options', onPress: menu.open }] : []}
        >
            <QueryView key={route.params.eventId} query={eventQuery}>
                {(event) => (
                    <>
                        <EventDetails event={event} />
                        <EventMenu event={event} isOpen={menu.isOpen} onClose={menu.close} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
};
