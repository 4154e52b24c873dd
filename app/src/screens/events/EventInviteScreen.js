import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { EventInvitePanel } from '../../components/events/EventInvitePanel';
import { InviteTabs } from '../../components/invites/InviteTabs';
import { useEvent } from '../../hooks/events/useEvent';

export const EventInviteScreen = ({ route }) => (
    <Screen title="Invite people">
        <QueryView query={useEvent(route.params.eventId)}>
            {(event) => (
                <InviteTabs
                    targetKind="event"
                    targetId={event.id}
                    title={event.title}
                    peopleLabel="People"
                    peoplePanel={<EventInvitePanel event={event} />}
                />
            )}
        </QueryView>
    </Screen>
);
