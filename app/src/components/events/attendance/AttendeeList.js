import { useNavigation } from '@react-navigation/native';
import { acceptsWalkIns } from '@sevenish/core/events/rules';
import { isOpenStatus } from '@sevenish/core/events/status';
import { keepPreviousData } from '@tanstack/react-query';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { useNudge } from '../../../hooks/events/useNudge';
import { useApiList } from '../../../hooks/useApiList';
import { useNow } from '../../../hooks/useNow';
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
import { WalkInSheet } from './WalkInSheet';

const EMPTY_STATES = {
    going: { icon: 'people-outline', title: 'Nobody to show', message: 'People who answer Going appear here.' },
    maybe: { icon: 'help-circle-outline', title: 'No maybes', message: "A Maybe doesn't hold a place." },
    waiting: {
        icon: 'hourglass-outline',
        title: 'Nobody is waiting',
        message: 'The waitlist opens when the event is full.',
    },
    no: { icon: 'close-circle-outline', title: 'Nobody has said no' },
    none: {
        icon: 'mail-outline',
        title: 'No answers to wait for',
        message: 'People you invite appear here until they answer.',
    },
};

const NO_MATCH_STATE = {
    icon: 'search-outline',
    title: 'Nobody by that name',
    message: 'They may be under another answer.',
};

/** The people who gave `answer` ("none" for no answer), with the host's tools. */
export const AttendeeList = ({ event, answer, searchQuery, onShowUnanswered }) => {
    const navigation = useNavigation();
    const query = useApiList(eventQueries.attendees(event.id, { answer, query: searchQuery }), {
        placeholderData: keepPreviousData,
    });
    const checkIn = useEventMutation((input) => setCheckIn(event.id, input));
    const nudge = useNudge(event.id);
    const selection = useSelectedItem();
    const walkInSelection = useSelectedItem();
    const now = useNow();
    const canManage = event.isHost && isOpenStatus(event.status);
    const canCheckIn = event.isHost && answer === 'going' && event.status !== 'cancelled';
    const canAddWalkIns = event.isHost && acceptsWalkIns(event, now);
    const hasPeople = query.data?.items.length > 0;
    const inviteAction = {
        label: 'Invite people',
        icon: 'person-add',
        onPress: () => navigation.navigate('EventInvite', { eventId: event.id }),
    };

    const toggleCheckIn = (attendee) => {
        if (answer === 'going') {
            checkIn.mutate({ userId: attendee.person.id, isCheckedIn: !attendee.isCheckedIn });
        } else {
            walkInSelection.select(attendee);
        }
    };

    const renderHeader = () => {
        if (canCheckIn && query.data && (hasPeople || canAddWalkIns)) {
            return (
                <Banner
                    icon="checkbox"
                    color="good"
                    message={`${query.data.checkedInCount} of ${event.goingCount} checked in`}
                    action={canAddWalkIns ? { label: 'Add walk-in', onPress: onShowUnanswered } : null}
                />
            );
        }
        return canAddWalkIns && hasPeople ? (
            <Banner icon="checkbox-outline" color="quiet" message="Tick anyone who came anyway." />
        ) : null;
    };

    const renderAttendee = (savedAttendee) => {
        const isSaving = checkIn.isPending && checkIn.variables.userId === savedAttendee.person.id;
        const attendee = isSaving ? { ...savedAttendee, isCheckedIn: checkIn.variables.isCheckedIn } : savedAttendee;
        return (
            <AttendeeCard
                attendee={attendee}
                teams={event.teams}
                onToggleCheckIn={canCheckIn || canAddWalkIns ? () => toggleCheckIn(attendee) : null}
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
                header={renderHeader()}
                empty={
                    <EmptyState
                        {...(searchQuery ? NO_MATCH_STATE : EMPTY_STATES[answer])}
                        action={canManage && ['going', 'none'].includes(answer) ? inviteAction : null}
                    />
                }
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
            {walkInSelection.item ? (
                <WalkInSheet
                    event={event}
                    attendee={walkInSelection.item}
                    isOpen={walkInSelection.isOpen}
                    onClose={walkInSelection.close}
                />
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
