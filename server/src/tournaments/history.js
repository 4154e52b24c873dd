import { isolateRightToLeft } from '@sevenish/core/common/text';
import { formatDayTime } from '@sevenish/core/time/format';
import { formatResult } from '@sevenish/core/tournaments/scoring';
import { z } from 'zod';
import { presentPerson } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { fetchPage } from '../platform/database/pagination.js';
import { selectVisiblePeople } from './entries/attendees.js';
import { loadEntrantLookup } from './entries/presentEntrants.js';

const ENTRY_ORDER = {
    columns: ['id'],
    direction: 'desc',
    getPosition: (entry) => [entry.id],
    positionSchemas: [z.int()],
};

// `names` is the entrant, or both sides of the match. Entries store ids, so names are looked up when they are read.
const TEXT_BUILDERS = {
    drawn: () => 'Made the draw',
    draw_undone: () => 'Undid the draw',
    round_paired: ({ round }) => `Paired round ${round}`,
    finished_early: ({ round }) => `Finished the tournament after round ${round}`,
    result_entered: ({ names, resultText }) => `Entered ${resultText} for ${names}`,
    result_reported: ({ names, resultText }) => `Reported ${resultText} for ${names}`,
    result_confirmed: ({ names, resultText }) => `Confirmed ${resultText} for ${names}`,
    result_disputed: ({ names, resultText }) => `Disagreed, and reported ${resultText} for ${names}`,
    result_corrected: ({ names, resultText, previousText }) =>
        `Corrected ${names} from ${previousText} to ${resultText}`,
    result_cleared: ({ names, previousText }) => `Cleared ${previousText} for ${names}`,
    match_moved: ({ names, startsAt, timeZone, courtText, now }) =>
        `Moved ${names}: ${formatDayTime(startsAt, { timeZone, viewerTimeZone: timeZone, now })}, ${courtText}`,
    delayed: ({ minutes }) => `Moved the unplayed matches ${minutes} min later`,
    rescheduled: () => 'Changed the timetable',
    scoring_changed: () => 'Changed the scoring or the tie-breaks',
    entered_late: ({ names }) => `Added ${names} as a late entry`,
    withdrawn: ({ names }) => `Withdrew ${names}`,
    reinstated: ({ names }) => `Reinstated ${names}`,
    closed: () => 'Closed the results',
    reopened: () => 'Reopened the results',
};

/** Builds an entry about `match` as it was before the change. */
export const createMatchEntry = (action, match, data) => ({
    action,
    matchNumber: match.number,
    entrantIds: match.entrantIds,
    previousResult: match.result,
    ...data,
});

/** Appends `entries` of `{ action, matchNumber, ...data }`, where `action` is a key of TEXT_BUILDERS. */
export async function recordHistory(tx, { eventId }, actorId, entries) {
    const at = tx.clock.getNow();
    const rows = entries.map(({ action, matchNumber, ...data }) => ({
        eventId,
        actorId,
        action,
        matchNumber,
        data,
        at,
    }));
    await tx.db.insertInto('tournamentHistory').values(rows).execute();
}

/** Lists a page of historyEntrySchema, newest first. An actor whom `viewer` may not see is null. */
export async function listHistory(context, tournament, viewer, { matchNumber, ...pageQuery }) {
    const entries = context.db
        .selectFrom('tournamentHistory')
        .selectAll()
        .where((eb) => eb.and({ eventId: tournament.eventId, matchNumber }));
    const { items: rows, nextCursor } = await fetchPage(entries, ENTRY_ORDER, pageQuery);
    const entrantIds = rows.flatMap(({ data }) => data.entrantIds ?? []);
    const actorIds = rows.map((row) => row.actorId);
    const findEntrant = await loadEntrantLookup(context, tournament, viewer, entrantIds);
    const actors = await selectVisiblePeople(context, tournament, viewer)
        .where(isAnyOf('users.id', actorIds))
        .execute();

    const presentEntry = ({ data, ...row }) => ({
        ...row,
        actor: actors.map(presentPerson).find(({ id }) => id === row.actorId) ?? null,
        text: TEXT_BUILDERS[row.action]({
            ...data,
            now: context.clock.getNow(),
            names: data.entrantIds
                ?.map((id) => isolateRightToLeft(findEntrant(id)?.name ?? 'a former entrant'))
                .join(' v '),
            resultText: data.result && formatResult(data.result, tournament.scoring),
            previousText: data.previousResult && formatResult(data.previousResult, tournament.scoring),
        }),
    });
    return { items: rows.map(presentEntry), nextCursor };
}
