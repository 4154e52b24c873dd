import { answerEvent } from '../../services/eventService';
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

/** Returns the dialog for an answer that cannot be undone by answering again, or null. */
function getConfirmation({ myAnswer, waitingCount }, answer) {
    if (answer === 'going' || answer === 'waiting') {
        return null;
    }
    if (myAnswer === 'waiting') {
        return LEAVE_WAITLIST_DIALOG;
    }
    return myAnswer === 'going' && waitingCount > 0 ? GIVE_UP_PLACE_DIALOG : null;
}

/** Returns `submitAnswer(answer)`, and the `pendingAnswer` that is being saved, if any. */
export function useRsvp(event) {
    const rsvp = useEventMutation((answer) => answerEvent(event.id, { answer }));

    const submitAnswer = (answer) => rsvp.confirmAndMutate(getConfirmation(event, answer), answer);

    return { submitAnswer, pendingAnswer: rsvp.isPending ? rsvp.variables : null };
}
