import { tournamentQueries } from '../../services/tournamentService';
import { useApiMutation } from '../useApiMutation';

/** Wraps a write of tournamentService. Entering also changes the member's answer to the event, and so their plans. */
export const useTournamentMutation = ({ eventId }, write, options) =>
    useApiMutation((input) => write(eventId, input), {
        invalidates: [`/events/${eventId}`, '/plans', tournamentQueries.national.path],
        ...options,
    });
