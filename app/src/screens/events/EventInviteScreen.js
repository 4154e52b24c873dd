import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { EventInvitePanel } from '../../components/events/EventInvitePanel';
import { HostsOnlyState } from '../../components/events/HostsOnlyState';
import { InviteTabs } from '../../components/invites/InviteTabs';
import { useEvent } from '../../hooks/events/useEvent';
import { useOwnGroups } from '../../hooks/events/useOwnGroups';
import { useHasBonds } from '../../hooks/invites/useHasBonds';

export const EventInviteScreen = ({ route }) => {
    const eventQuery = useEvent(route.params.eventId);
    const hasBonds = useHasBonds();
    const hasGroups = useOwnGroups().length > 0;
    return (
        <Screen title="Invite people">
            <QueryView query={eventQuery}>
                {(event) =>
                    event.isHost ? (
                        <InviteTabs
                            targetKind="event"
                            targetId={event.id}
                            title={event.title}
                            peopleLabel="People"
                            hasPeople={hasBonds || hasGroups || event.groupId !== null}
                            peoplePanel={<EventInvitePanel event={event} />}
                        />
                    ) : (
                        <HostsOnlyState />
                    )
                }
            </QueryView>
        </Screen>
    );
};
