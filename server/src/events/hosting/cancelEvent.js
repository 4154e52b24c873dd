import { getEventStatus, isOpenStatus } from '@sevenish/core/events/status';
import { runHooks } from '../../platform/registry.js';
import { assertAcceptableText } from '../../platform/wordFilter.js';
import { invalidateEvent, listParticipantIds, listUnansweredIds } from '../audience.js';
import { reportChange } from '../notifications/occurrenceNotices.js';
import { lockOccurrences } from '../series/occurrenceLocks.js';
import { endSeriesBefore } from '../series/series.js';

/** Cancels one locked, open event without notifying anyone. */
export async function cancelOccurrence(tx, event, reason) {
    await tx.db
        .updateTable('events')
        .set({
            cancelledAt: tx.clock.getNow(),
            cancellationReason: reason,
            revision: event.revision + 1,
            // The follow-up of a cancelled occurrence still announces the next one.
            nextNoticeAt: event.endsAt,
        })
        .where('id', '=', event.id)
        .execute();
    await runHooks(tx, 'event.cancelled', { eventId: event.id });
    const userIds = [...(await listParticipantIds(tx, event.id)), ...(await listUnansweredIds(tx, event))];
    await invalidateEvent(tx, event, userIds);
}

/**
 * Cancels `event` (a row of `events`) and, with the scope "following", the rest of its series. Occurrences that
 * are already cancelled or finished are skipped. The caller checks the rights of `actorId`, which is optional.
 */
export async function cancelEvent(tx, event, { actorId, scope = 'single', reason = '' } = {}) {
    assertAcceptableText(reason);
    const occurrences = await lockOccurrences(tx, event, scope);
    const openOccurrences = occurrences.filter((row) => isOpenStatus(getEventStatus(row, tx.clock.getNow())));
    for (const occurrence of openOccurrences) {
        await cancelOccurrence(tx, occurrence, reason);
    }
    const hasLaterDates = scope === 'following' && occurrences[0].seriesIndex !== null;
    if (hasLaterDates) {
        await endSeriesBefore(tx, occurrences[0]);
    }
    const entries = openOccurrences.map((occurrence) => ({ event: occurrence, data: { reason, hasLaterDates } }));
    await reportChange(tx, { kind: 'event.cancelled', actorId, entries });
}
