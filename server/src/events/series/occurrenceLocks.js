import { eventRefusals } from '@sevenish/core/events/refusals';
import { lockGroupRow } from '../../groups/groupAccess.js';
import { loadHostedEvent, lockEvent, selectEventRows } from '../access.js';
import { listHostIds } from '../audience.js';

export const lockSeries = (tx, seriesId) =>
    tx.db.selectFrom('eventSeries').selectAll().where('id', '=', seriesId).forNoKeyUpdate().executeTakeFirstOrThrow();

/**
 * Locks and returns an event and, with the scope "following", the later occurrences of its series.
 * To prevent deadlocks, the lock order is always: group, series, occurrences by index, threads.
 */
export async function lockOccurrences(tx, { id, groupId, seriesId }, scope) {
    if (groupId) {
        await lockGroupRow(tx, groupId);
    }
    if (seriesId) {
        await lockSeries(tx, seriesId);
    }
    if (!seriesId || scope === 'single') {
        return [await lockEvent(tx, id)];
    }
    // The index is read under the lock, because a change of frequency renumbers the occurrences.
    const seriesIndex = tx.db.selectFrom('events').select('seriesIndex').where('id', '=', id);
    return selectEventRows(tx)
        .where('seriesId', '=', seriesId)
        .where((eb) => eb('events.id', '=', id).or('seriesIndex', '>', seriesIndex))
        .orderBy('seriesIndex')
        .forNoKeyUpdate('events')
        .execute();
}

/** Like lockOccurrences. A co-host of a single date cannot change the dates after it. */
export async function lockHostedOccurrences(tx, user, eventId, scope) {
    const occurrences = await lockOccurrences(tx, await loadHostedEvent(tx, user, eventId), scope);
    const lastHostIds = await listHostIds(tx, occurrences.at(-1).id);
    if (!lastHostIds.includes(user.id)) {
        throw eventRefusals.seriesHostsOnly();
    }
    return occurrences;
}
