import { formatCalendarDate } from '@sevenish/core/time/format';
import { isAnyOf } from '../../platform/database/expressions.js';
import { notifyParticipants } from '../notifications/occurrenceNotices.js';
import { lockSeries } from '../series/occurrenceLocks.js';
import { insertOccurrence } from '../series/series.js';
import { getOccurrenceDate, getOccurrenceTimes, getStartDate, isPastLastDate } from '../series/seriesSchedule.js';
import { postEventLine } from '../thread/threadPosts.js';
import { cancelOccurrence } from './cancelEvent.js';

const setSeriesIndex = (tx, events, seriesIndex) =>
    tx.db
        .updateTable('events')
        .set({ seriesIndex })
        .where(
            isAnyOf(
                'id',
                events.map((event) => event.id),
            ),
        )
        .execute();

/** Returns the dates of `series` after its anchor, up to and including `lastDate`. */
function listDatesUntil(series, lastDate) {
    const dates = [];
    let date = getOccurrenceDate(series, series.anchorIndex + 1);
    while (date <= lastDate) {
        dates.push(date);
        date = getOccurrenceDate(series, series.anchorIndex + dates.length + 1);
    }
    return dates;
}

/**
 * Renumbers those of `laterOccurrences` that fall on a date of `series`, whose anchor is `event`, and inserts the
 * missing dates between them. Returns the renumbered ones.
 */
async function applyFrequency(tx, series, event, laterOccurrences) {
    const occurrencesByDate = new Map(laterOccurrences.map((occurrence) => [getStartDate(occurrence), occurrence]));
    const dates = listDatesUntil(series, [series.anchorDate, ...occurrencesByDate.keys()].sort().at(-1));
    const matches = dates.map((date) => occurrencesByDate.get(date));
    // Cleared first, because an index is unique within a series.
    await setSeriesIndex(tx, laterOccurrences, null);

    let previous = event;
    for (const [offset, occurrence] of matches.slice(0, matches.findLastIndex(Boolean) + 1).entries()) {
        const seriesIndex = series.anchorIndex + offset + 1;
        if (occurrence) {
            await setSeriesIndex(tx, [occurrence], seriesIndex);
            previous = occurrence;
        } else {
            const times = getOccurrenceTimes(series, seriesIndex);
            previous = await insertOccurrence(tx, series, previous, { seriesIndex, times });
        }
    }
    return matches.filter(Boolean);
}

async function cancelDroppedOccurrences(tx, occurrences, { actorId, reason, hasLaterDates }) {
    const entries = [];
    for (const event of occurrences.filter(({ cancelledAt }) => !cancelledAt)) {
        await cancelOccurrence(tx, event, reason);
        entries.push({ event, data: { reason, hasLaterDates } });
    }
    await notifyParticipants(tx, { kind: 'event.cancelled', actorId, entries });
}

/** Drops the occurrences after the last date of `series`, and returns the others. */
async function applyLastDate(tx, series, occurrences, { actorId, previousUntilDate }) {
    // Dates that were cancelled when the series ended make way for new ones.
    const isDropped = (event) =>
        isPastLastDate(getStartDate(event), series.untilDate) ||
        (event.cancelledAt !== null && isPastLastDate(getStartDate(event), previousUntilDate));
    const droppedOccurrences = occurrences.filter(isDropped);
    await setSeriesIndex(tx, droppedOccurrences, null);
    if (series.untilDate) {
        const reason = `The series now ends on ${formatCalendarDate(series.untilDate)}`;
        await cancelDroppedOccurrences(tx, droppedOccurrences, { actorId, reason, hasLaterDates: true });
    }
    return occurrences.filter((event) => !isDropped(event));
}

/**
 * Applies a new `frequency` or `untilDate` from the first of the locked `occurrences` on. A date that is still part
 * of the series keeps its answers, and any other is cancelled. The caller runs extendSeries afterwards.
 */
export async function changeRecurrence(tx, [event, ...laterOccurrences], { actorId, ...changes }) {
    const previous = await lockSeries(tx, event.seriesId);
    const { frequency = previous.frequency, untilDate = previous.untilDate } = changes;
    const hasNewFrequency = frequency !== previous.frequency;
    if (!hasNewFrequency && untilDate === previous.untilDate) {
        return;
    }
    const anchor = hasNewFrequency ? { anchorIndex: event.seriesIndex, anchorDate: getStartDate(event) } : {};
    const series = await tx.db
        .updateTable('eventSeries')
        .set({ frequency, untilDate, isEnded: false, ...anchor })
        .where('id', '=', previous.id)
        .returningAll()
        .executeTakeFirstOrThrow();

    const occurrences = await applyLastDate(tx, series, laterOccurrences, {
        actorId,
        previousUntilDate: previous.untilDate,
    });
    if (hasNewFrequency) {
        const keptOccurrences = await applyFrequency(tx, series, event, occurrences);
        const reason = `The series is now ${frequency}`;
        // One at a time, because a notice about one of these dates says nothing of the others.
        for (const occurrence of occurrences.filter((row) => !keptOccurrences.includes(row))) {
            await cancelDroppedOccurrences(tx, [occurrence], { actorId, reason, hasLaterDates: false });
        }
    }
    await postEventLine(tx, event, 'event.recurrenceChanged', { frequency, untilDate });
}
