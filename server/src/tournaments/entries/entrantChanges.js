import { commonRefusals } from '@sevenish/core/common/refusals';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { acceptsEntries, assertHost, assertNotDrawn, updateTournament } from '../access.js';
import { recordHistory } from '../history.js';
import { sendTournamentNotice } from '../notices.js';
import { assertNamesAvailable } from './entering.js';
import { isEntered, listEntrants, updateEntrants } from './entrantStore.js';
import { listPlayerIds } from './players.js';
import { moveSeed } from './seeding.js';

export async function openCheckIn(tx, tournament, host, { includesEveryone }) {
    assertNotDrawn(tournament);
    const entrants = (await listEntrants(tx, tournament)).filter(isEntered);
    await updateTournament(tx, tournament, { status: 'check_in' });
    if (includesEveryone) {
        await updateEntrants(
            tx,
            entrants.map((entrant) => entrant.id),
            { isCheckedIn: true },
        );
    } else if (tournament.status === 'entries') {
        const userIds = entrants.flatMap((entrant) => entrant.captainId ?? []);
        await sendTournamentNotice(tx, tournament, { kind: 'tournament.checkInOpened', userIds, actorId: host.id });
    }
}

function assertCheckInAllowed(tournament, entrant, isCheckedIn) {
    if (tournament.status !== 'check_in') {
        assertHost(tournament);
    }
    if (!isEntered(entrant)) {
        throw tournamentRefusals.notEntered();
    }
    if (!isCheckedIn || !acceptsEntries(tournament)) {
        assertNotDrawn(tournament);
    }
}

async function assertRenameAllowed(tx, tournament, entrant, name) {
    if (entrant.name === null) {
        throw commonRefusals.invalidInput('A member plays under the name in their profile.');
    }
    if (tournament.format) {
        assertHost(tournament);
    }
    const otherEntrants = (await listEntrants(tx, tournament)).filter(({ id }) => id !== entrant.id);
    assertNamesAvailable([name], otherEntrants);
}

/** Applies an entrantChangeSchema value to an `entrant` that `user` manages. */
export async function changeEntrant(tx, tournament, user, entrant, input) {
    const { seed, ...changes } = Object.fromEntries(
        Object.entries(input).filter(([field, value]) => value !== entrant[field]),
    );
    if ('name' in changes) {
        await assertRenameAllowed(tx, tournament, entrant, changes.name);
    }
    if ('venueId' in changes) {
        assertNotDrawn(tournament);
    }
    if ('isNamePublic' in changes) {
        assertHost(tournament);
    }
    if ('isCheckedIn' in changes) {
        assertCheckInAllowed(tournament, entrant, changes.isCheckedIn);
    }
    if ('captainId' in changes && !(await listPlayerIds(tx, entrant)).includes(changes.captainId)) {
        throw commonRefusals.invalidInput('The captain must be one of the players.');
    }

    if (seed !== undefined) {
        assertHost(tournament);
        await moveSeed(tx, tournament, entrant, seed);
    }
    if (Object.keys(changes).length > 0) {
        await updateEntrants(tx, [entrant.id], changes);
    }
    if (changes.isCheckedIn && tournament.format) {
        await recordHistory(tx, tournament, user.id, [{ action: 'entered_late', entrantIds: [entrant.id] }]);
    }
}
