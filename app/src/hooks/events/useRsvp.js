import { useSlotEntries } from '../../contexts/SlotsContext';
import { answerEvent } from '../../services/eventService';
import { useApiMutation } from '../useApiMutation';
import { useEventMutation } from './useEventMutation';

const GIVE_UP_PLACE_DIALOG = {
    title: 'Give up your place?',
    message: 'It goes straight to the next person on the waitlist.',
    confirmLabel: 'Give up place',
    cancelLabel: 'Keep it',
};

const LEAVE_WAITLIST_DIALOG = {
    title: 'Leave the waitlist?',
    message: 'If you join again, you go to the back of the line.',
    confirmLabel: 'Leave waitlist',
    cancelLabel: 'Keep waiting',
};

/** Resolves to the dialog for an answer that cannot be undone by answering again, or to null. */
async function loadConfirmation(event, answer, dropOutDialogs) {
    const { myAnswer, waitingCount } = event;
    if (answer === 'going' || answer === 'waiting') {
        return null;
    }
    if (myAnswer === 'waiting') {
        return LEAVE_WAITLIST_DIALOG;
    }
    if (myAnswer !== 'going') {
        return null;
    }
    const formatDialog = await dropOutDialogs.find(({ format }) => format === event.format)?.loadDialog(event);
    return formatDialog ?? (waitingCount > 0 ? GIVE_UP_PLACE_DIALOG : null);
}

/**
 * Returns `submitAnswer(answer)`, and the `pendingAnswer` that is being saved, if any. A feature that reacts to
 * a member leaving Going declares `{ format, loadDialog(event) }` in the slot "event.dropOutDialogs".
 */
export function useRsvp(event) {
    const dropOutDialogs = useSlotEntries('event.dropOutDialogs');
    const rsvp = useEventMutation((answer) => answerEvent(event.id, { answer }));
    const confirmation = useApiMutation((answer) => loadConfirmation(event, answer, dropOutDialogs), {
        onSuccess: rsvp.confirmAndMutate,
    });

    const isPending = confirmation.isPending || rsvp.isPending;
    return { submitAnswer: confirmation.mutate, pendingAnswer: isPending ? confirmation.variables : null };
}
