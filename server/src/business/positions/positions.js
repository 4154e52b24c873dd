import { sharingRefusals } from '@sevenish/core/business/refusals';
import { DAY_MS, SECOND_MS } from '@sevenish/core/common/durations';
import { sql } from 'kysely';
import { PERSON_COLUMNS, presentPerson } from '../../accounts/users.js';
import { listMemberIds } from '../../groups/memberships.js';
import { runInTransaction } from '../../platform/database/transactions.js';
import { invalidateForUsers } from '../../platform/live/liveUpdates.js';
import { isEventLive, selectActiveShares } from './shares.js';

const RETENTION_MS = DAY_MS;

// The app sends once a minute and after a reconnect. More frequent positions are dropped.
const MIN_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

export function savePosition(context, userId, { eventId, lat, lng }) {
    return runInTransaction(context, async (tx) => {
        // The lock makes a concurrent Stop wait, so that it also deletes this position.
        const share = await selectActiveShares(tx)
            .select('memberships.groupId')
            .where('memberships.userId', '=', userId)
            .where('events.id', '=', eventId)
            .forShare('memberships')
            .executeTakeFirst();
        if (!share) {
            throw sharingRefusals.switchedOff();
        }
        const position = { lat, lng, at: tx.clock.getNow() };
        const savedRow = await tx.db
            .insertInto('livePositions')
            .values({ eventId, userId, ...position })
            .onConflict((conflict) =>
                conflict
                    .columns(['eventId', 'userId'])
                    .doUpdateSet(position)
                    .where('livePositions.at', '<=', tx.clock.getNowPlus(-MIN_UPDATE_INTERVAL_MS)),
            )
            .returning('at')
            .executeTakeFirst();
        if (savedRow) {
            const viewerIds = await listMemberIds(tx, share.groupId, 'viewPositions');
            await invalidateForUsers(tx, viewerIds, [`/groups/${share.groupId}/positions`]);
        }
    });
}

/** Lists the group's live events, each with the latest position of everyone who is sharing. */
export async function listLiveEvents(context, groupId) {
    const [events, positions] = await Promise.all([
        context.db
            .selectFrom('events')
            .select(['id', 'title', 'lat', 'lng', 'venueLabel', 'endsAt'])
            .where('groupId', '=', groupId)
            .where(isEventLive(context))
            .orderBy('startsAt')
            .execute(),
        selectActiveShares(context)
            .innerJoin('livePositions', (join) =>
                join.onRef('livePositions.eventId', '=', 'events.id').onRef('livePositions.userId', '=', 'users.id'),
            )
            .selectAll('livePositions')
            .select(PERSON_COLUMNS)
            .where('memberships.groupId', '=', groupId)
            .orderBy('users.displayName')
            .execute(),
    ]);
    return events.map(({ lat, lng, ...event }) => ({
        ...event,
        point: { lat, lng },
        positions: positions
            .filter((position) => position.eventId === event.id)
            .map((position) => ({ ...position, person: presentPerson(position) })),
    }));
}

export async function deletePositions(context, columnValues) {
    await context.db
        .deleteFrom('livePositions')
        .where((eb) => eb.and(columnValues))
        .execute();
}

export async function deleteExpiredPositions(context) {
    await context.db
        .deleteFrom('livePositions')
        .using('events')
        .whereRef('events.id', '=', 'livePositions.eventId')
        .where(sql`least(events.ends_at, events.cancelled_at)`, '<=', context.clock.getNowPlus(-RETENTION_MS))
        .execute();
}
