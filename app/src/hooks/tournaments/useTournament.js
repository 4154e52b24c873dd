import { tournamentQueries } from '../../services/tournamentService';
import { useApiQuery } from '../useApiQuery';
import { useLiveResource } from '../useLiveResource';

/** Reads a tournament, and keeps it and every read below it up to date. */
export function useTournament(eventId) {
    useLiveResource('events', eventId);
    return useApiQuery(tournamentQueries.tournament(eventId));
}
