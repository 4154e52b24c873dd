import { fetchTournament } from '../../services/tournamentService';
import { isEditable } from './tournamentRights';

export const describeWithdrawal = (tournament, entrant) =>
    tournament.format && entrant.isCheckedIn
        ? 'Results so far stand. Matches still to play are forfeited.'
        : 'The entry is removed, and its place goes to the waitlist.';

/** Resolves to the dialog for a player who leaves Going at `event`, or to null if no entry would change. */
export async function loadDropOutDialog(event) {
    const tournament = await fetchTournament(event.id);
    const { myEntrant, entrantKind, format, status } = tournament;
    if (!myEntrant || myEntrant.status === 'withdrawn' || status === 'finished' || !isEditable(tournament)) {
        return null;
    }
    if (entrantKind === 'individual') {
        return {
            title: 'Withdraw from the tournament?',
            message: `Only people who are going can play. ${describeWithdrawal(tournament, myEntrant)}`,
            confirmLabel: 'Withdraw',
            cancelLabel: 'Keep playing',
        };
    }
    const outcome =
        myEntrant.playerCount === 1 && !format
            ? 'A team that a captain entered is withdrawn when its last player leaves.'
            : 'The team plays on without you.';
    return {
        title: `Leave ${myEntrant.name}?`,
        message: `Only people who are going can play. ${outcome}`,
        confirmLabel: 'Leave the team',
        cancelLabel: 'Keep playing',
    };
}
