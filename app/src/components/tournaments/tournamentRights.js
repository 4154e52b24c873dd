// These decide which controls to show. The server enforces the same rules.

export const isEditable = (tournament) => !tournament.isCancelled && !tournament.isClosed;

export const canManage = (tournament) => tournament.isHost && isEditable(tournament);

export const canEnter = (tournament) => tournament.acceptsEntries && !tournament.myEntrant;

export const canManageEntrant = (tournament, entrant) =>
    canManage(tournament) ||
    (isEditable(tournament) && tournament.myEntrant?.id === entrant.id && tournament.myEntrant.isCaptain);

export const canChangeCheckIn = (tournament, entrant) =>
    tournament.isHost &&
    tournament.acceptsEntries &&
    entrant.status === 'entered' &&
    (tournament.format ? !entrant.isCheckedIn : tournament.status === 'check_in');

export const canScoreMatch = (tournament, match) =>
    tournament.canScore && isEditable(tournament) && ['ready', 'played'].includes(match.status);

/** Returns the index of the side for which the member can report the score of `match`, or -1. */
export function getReportingSideIndex(tournament, match) {
    const { allowsReports, canScore, myEntrant } = tournament;
    const canReport =
        allowsReports && !canScore && myEntrant?.isCaptain && isEditable(tournament) && match.status === 'ready';
    return canReport ? match.sides.findIndex((side) => side.entrant.id === myEntrant.id) : -1;
}
