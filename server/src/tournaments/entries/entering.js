import { ADULT_AGE } from '@sevenish/core/accounts/age';
import { foldText } from '@sevenish/core/common/text';
import { MAX_ENTRANT_COUNT, namedEntrantSchema } from '@sevenish/core/tournaments/inputSchemas';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { setRsvp } from '../../events/attendance/rsvps.js';
import { parseInput } from '../../platform/http/input.js';
import { isOffensive } from '../../platform/wordFilter.js';
import { acceptsEntries, assertHost } from '../access.js';
import { recordHistory } from '../history.js';
import { notifyPlayers } from '../notices.js';
import { assertAttendee } from './attendees.js';
import { isEntered, listEntrants } from './entrantStore.js';
import { insertPlayer } from './players.js';

const MAX_WAITLIST_LENGTH = MAX_ENTRANT_COUNT;

/** Refuses any of `names` that is offensive, repeated, or used by one of `entrants`. */
export function assertNamesAvailable(names, entrants) {
    const takenKeys = new Set(entrants.flatMap(({ name }) => (name === null ? [] : foldText(name))));
    for (const name of names) {
        if (isOffensive(name)) {
            throw tournamentRefusals.unacceptableName(name);
        }
        if (takenKeys.has(foldText(name))) {
            throw tournamentRefusals.nameTaken(name);
        }
        takenKeys.add(foldText(name));
    }
}

/** Inserts `entries` after the last seed and returns their rows. Those beyond the limit join the waitlist. */
async function insertEntrants(tx, tournament, user, entries) {
    if (!acceptsEntries(tournament)) {
        throw tournamentRefusals.entriesClosed();
    }
    const entrants = await listEntrants(tx, tournament);
    assertNamesAvailable(
        entries.flatMap((entry) => entry.name ?? []),
        entrants,
    );
    const freeCount = tournament.maxEntrants - entrants.filter(isEntered).length;
    if (entrants.length + entries.length > tournament.maxEntrants + MAX_WAITLIST_LENGTH) {
        throw tournamentRefusals.waitlistFull();
    }
    // A host's late entry plays from the next round. A member's own waits for a host to check it in.
    const isCheckedIn = tournament.format !== null && tournament.isHost;
    if (isCheckedIn && entries.length > freeCount) {
        throw tournamentRefusals.entrantsFull();
    }
    const values = entries.map((entry, index) => ({
        ...entry,
        eventId: tournament.eventId,
        seed: (entrants.at(-1)?.seed ?? 0) + index + 1,
        status: index < freeCount ? 'entered' : 'waiting',
        isCheckedIn,
    }));
    const rows = await tx.db.insertInto('entrants').values(values).returningAll().execute();
    if (isCheckedIn) {
        await recordHistory(
            tx,
            tournament,
            user.id,
            rows.map(({ id }) => ({ action: 'entered_late', entrantIds: [id] })),
        );
    }
    return rows;
}

/** Enters `userId` as a player or as the captain of a new team, and returns the entrant's id. */
export async function enterTournament(tx, tournament, user, { userId = user.id, ...input }) {
    const name = tournament.entrantKind === 'team' ? parseInput(namedEntrantSchema, input).name : null;
    if (userId !== user.id) {
        assertHost(tournament);
        await assertAttendee(tx, tournament, user, userId);
    }
    const [entrant] = await insertEntrants(tx, tournament, user, [{ name, captainId: userId, venueId: input.venueId }]);
    await insertPlayer(tx, tournament, entrant, userId);
    if (userId === user.id) {
        await setRsvp(tx, { eventId: tournament.eventId, user, answer: 'going' });
    } else if (isEntered(entrant)) {
        await notifyPlayers(tx, tournament, [entrant.id], { kind: 'tournament.entered' });
    }
    return entrant.id;
}

/** A pasted player's age is unknown whatever the event's ages, so only team names are public by default. */
export const arePastedNamesPublic = ({ entrantKind, event }) => entrantKind === 'team' && event.maxAge >= ADULT_AGE;

export async function addPastedEntrants(tx, tournament, host, input) {
    const { names, venueId, isNamePublic = arePastedNamesPublic(tournament) } = input;
    await insertEntrants(
        tx,
        tournament,
        host,
        names.map((name) => ({ name, venueId, isNamePublic, isPasted: true })),
    );
}
