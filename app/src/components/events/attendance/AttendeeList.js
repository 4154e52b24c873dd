import { isOpenStatus } from '@sevenish/core/events/status';
import { keepPreviousData } from '@tanstack/react-query';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { useNudge } from '../../../hooks/events/useNudge';
import { useApiList } from '../../../hooks/useApiList';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { eventQueries, setCheckIn } from '../../../services/eventService';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Footer } from '../../common/Footer';
import { QueryList } from '../../common/QueryList';
import { Slot } from '../../common/Slot';
import { AttendeeCard } from './AttendeeCard';
import { AttendeeMenuSheet } from './AttendeeMenuSheet';

const EMPTY_STATES = {
    going: { icon: 'people-outline', title: 'Nobody to show', message: 'People who answer Going appear here.' },
    maybe: { icon: 'help-circle-outline', title: 'No maybes', message: "A Maybe doesn't hold a place." },
    waiting: {
        icon: 'hourglass-outline',
        title: 'Nobody is waiting',
        message: 'The waitlist opens when the event is full.',
    },
    no: { icon: 'close-circle-outline', title: 'Nobody has said no' },
    none: { icon: 'mail-outline', title: 'Everyone has answered', message: 'Invite more people from the event page.' },
};

const NO_MATCH_STATE = {
    icon: 'search-outline',
    title: 'Nobody by that name',
    message: 'They may be under another answer.',
};

/** The people who gave `answer` ("none" for no answer), with the host's tools. */
export const AttendeeList = ({ event, answer, searchQuery }) => {
    const query = useApiList(eventQueries.attendees(event.id, { answer, query: searchQuery }), {
        placeholderData: keepPreviousData,
    });
    const checkIn = useEventMutation((input) => setCheckIn(event.id, input));
    const nudge = useNudge(event.id);
    const selection = useSelectedItem();
    const canManage = event.isHost && isOpenStatus(event.status);
    const canCheckIn = event.isHost && answer === 'going' && event.status !== 'cancelled';
    const hasPeople = query.data?.items.length > 0;

    const renderAttendee = (attendee) => {
        const toggleCheckIn = () => checkIn.mutate({ userId: attendee.person.id, isCheckedIn: !attendee.isCheckedIn });
        return (
            <AttendeeCard
                attendee={attendee}
                teams={event.teams}
                onToggleCheckIn={canCheckIn ? toggleCheckIn : null}
                onOpenMenu={canManage && !attendee.isHost ? () => selection.select(attendee.person) : null}
            />
        );
    };

    return (
        <>
            <QueryList
                query={query}
                keyExtractor={(attendee) => attendee.person.id}
                renderItem={renderAttendee}
                header={
                    canCheckIn && hasPeople ? (
                        <Banner
                            icon="checkbox"
                            color="good"
                            message={`${query.data.checkedInCount} of ${event.goingCount} checked in`}
                        />
                    ) : null
                }
                empty={<EmptyState {...(searchQuery ? NO_MATCH_STATE : EMPTY_STATES[answer])} />}
            />
            {canCheckIn && query.data?.checkedInCount > 0 ? <Slot name="event.checkInFooter" event={event} /> : null}
            {canManage && answer === 'none' && hasPeople ? (
                <Footer>
                    <Button
                        label="Nudge them all"
                        icon="hand-left"
                        isBusy={nudge.isPending}
                        onPress={() => nudge.mutate()}
                    />
                </Footer>
            ) : null}
            {selection.item ? (
                <AttendeeMenuSheet
                    event={event}
                    person={selection.item}
                    isOpen={selection.isOpen}
                    onClose={selection.close}
                />
            ) : null}
        </>
    );
};
