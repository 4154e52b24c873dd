import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { useState } from 'react';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { inviteToEvent } from '../../services/eventService';
import { Banner } from '../common/Banner';
import { ScrollContent } from '../common/ScrollContent';
import { SendInvitesFooter } from '../invites/SendInvitesFooter';
import { EventPeoplePicker } from './EventPeoplePicker';

export const EventInvitePanel = ({ event }) => {
    const navigation = useNavigation();
    const [userIds, setUserIds] = useState([]);
    const invitation = useEventMutation(() => inviteToEvent(event.id, userIds), {
        successMessage: `Invited ${formatCount(userIds.length, 'person', 'people')}.`,
        onSuccess: () => navigation.goBack(),
    });
    return (
        <>
            <ScrollContent>
                {event.series ? (
                    <Banner icon="repeat" message="An invitation covers this date and all later ones." />
                ) : null}
                <EventPeoplePicker
                    groupId={event.groupId}
                    excludedIds={[...event.hosts, ...event.previewAttendees].map((person) => person.id)}
                    value={userIds}
                    onChange={setUserIds}
                />
            </ScrollContent>
            <SendInvitesFooter
                count={userIds.length}
                disabled={userIds.length === 0}
                isBusy={invitation.isPending}
                onPress={() => invitation.mutate()}
            />
        </>
    );
};
