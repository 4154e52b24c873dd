import { addDays } from '@sevenish/core/time/calendarDate';
import { sql } from 'kysely';
import { findUser } from '../../accounts/users.js';
import { processRows } from '../../platform/database/processRows.js';
import { runHooks } from '../../platform/registry.js';
import { setRsvp } from '../attendance/rsvps.js';
import { invalidateEvent, listHostIds } from '../audience.js';
import { IS_DROPPED_OCCURRENCE } from '../conditions.js';
import { getNextNoticeAt } from '../notifications/noticeSchedule.js';
import { saveTeams } from '../teams/teams.js';
import { lockSeries } from './occurrenceLocks.js';
import { buildAnchor, getOccurrenceDate, getOccurrenceTimes, getStartDate, isPastLastDate } from './seriesSchedule.js';

const UPCOMING_OCCURRENCE_COUNT = 6;

/** `template` holds the settings columns of `events`, and `teams`. Returns the id of the series. */
export async function createSeries(tx, { frequency, untilDate, goingHostId, startsAt, endsAt, template }) {
    const anchor = buildAnchor({ seriesIndex: 0, startsAt, endsAt, timeZone: template.timeZone });
    const { id } = await tx.db
        .insertInto('eventSeries')
        .values({ frequency, untilDate, goingHostId, template, ...anchor })
        .returning('id')
        .executeTakeFirstOrThrow();
    return id;
}

/** A removal that began on a date after `previous` still holds for `event` when that date has been dropped. */
const copyDroppedRemovals = (tx, previous, event) =>
    sql`
        INSERT INTO event_removals (event_id, user_id)
        SELECT ${event.id}, user_id FROM event_removals JOIN events ON events.id = event_id
        WHERE series_id = ${event.seriesId} AND ${IS_DROPPED_OCCURRENCE} AND is_recurring
            AND starts_at > ${previous.startsAt} AND starts_at <= ${event.startsAt}
        ON CONFLICT DO NOTHING`.execute(tx.db);

/** Inserts an occurrence with the recurring hosts, invitees and removals of `previous`, and returns its row. */
export async function insertOccurrence(tx, series, previous, { seriesIndex, times }) {
    const now = tx.clock.getNow();
    const { teams, ...settings } = series.template;
    const { groupId, creatorId, threadId, hasOwnThread, seriesId } = previous;
    const event = await tx.db
        .insertInto('events')
        .values({
            ...settings,
            ...times,
            groupId,
            creatorId,
            threadId,
            hasOwnThread,
            seriesId,
            seriesIndex,
            nextNoticeAt: getNextNoticeAt(times, now),
            createdAt: now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    for (const tableName of ['event_hosts', 'event_invitees', 'event_removals']) {
        await sql`
            INSERT INTO ${sql.table(tableName)} (event_id, user_id)
            SELECT ${event.id}, user_id FROM ${sql.table(tableName)}
            WHERE event_id = ${previous.id} AND is_recurring`.execute(tx.db);
    }
    await copyDroppedRemovals(tx, previous, event);
    await saveTeams(tx, event.id, teams);
    await runHooks(tx, 'event.created', { eventId: event.id, format: event.format });
    if (creatorId && creatorId === series.goingHostId) {
        await setRsvp(tx, { eventId: event.id, user: await findUser(tx, creatorId), answer: 'going' });
    }
    await invalidateEvent(tx, event, await listHostIds(tx, event.id));
    return event;
}

/** Adds occurrences until the series has its full number of upcoming ones. Dates already past are skipped. */
export async function extendSeries(tx, seriesId) {
    const series = await lockSeries(tx, seriesId);
    if (series.isEnded) {
        return;
    }
    const now = tx.clock.getNow();
    const latestOccurrences = await tx.db
        .selectFrom('events')
        .selectAll()
        .where('seriesId', '=', seriesId)
        .where(sql`NOT ${IS_DROPPED_OCCURRENCE}`)
        .orderBy('seriesIndex', 'desc')
        .limit(UPCOMING_OCCURRENCE_COUNT)
        .execute();
    let [latest] = latestOccurrences;
    let upcomingCount = latestOccurrences.filter((event) => event.startsAt > now).length;

    for (let seriesIndex = latest.seriesIndex + 1; upcomingCount < UPCOMING_OCCURRENCE_COUNT; seriesIndex += 1) {
        if (isPastLastDate(getOccurrenceDate(series, seriesIndex), series.untilDate)) {
            await tx.db.updateTable('eventSeries').set({ isEnded: true }).where('id', '=', seriesId).execute();
            return;
        }
        const times = getOccurrenceTimes(series, seriesIndex);
        if (times.startsAt > now) {
            latest = await insertOccurrence(tx, series, latest, { seriesIndex, times });
            upcomingCount += 1;
        }
    }
}

export async function endSeriesBefore(tx, event) {
    const untilDate = sql`least(until_date, ${addDays(getStartDate(event), -1)})`;
    await tx.db.updateTable('eventSeries').set({ isEnded: true, untilDate }).where('id', '=', event.seriesId).execute();
}

export async function extendAllSeries(context) {
    const upcomingCount = sql`(
        SELECT count(*) FROM events
        WHERE series_id = event_series.id AND starts_at > ${context.clock.getNow()} AND NOT ${IS_DROPPED_OCCURRENCE}
    )`;
    const incompleteSeries = await context.db
        .selectFrom('eventSeries')
        .select('id')
        .where('isEnded', '=', false)
        .where(upcomingCount, '<', UPCOMING_OCCURRENCE_COUNT)
        .execute();
    await processRows(context, incompleteSeries, (tx, { id }) => extendSeries(tx, id));
}
