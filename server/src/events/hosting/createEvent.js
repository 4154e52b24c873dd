import { DAY_MS } from '@sevenish/core/common/durations';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { canCreateEvents } from '@sevenish/core/groups/permissions';
import { lockGroup } from '../../groups/groupAccess.js';
import { consumeQuota } from '../../platform/quotas.js';
import { runHooks } from '../../platform/registry.js';
import { lockEvent } from '../access.js';
import { setRsvp } from '../attendance/rsvps.js';
import { invalidateEvent, listUnansweredIds } from '../audience.js';
import { inviteUsers } from '../invitations/invitees.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { getNextNoticeAt } from '../notifications/noticeSchedule.js';
import { createSeries, extendSeries } from '../series/series.js';
import { getStartDate, isPastLastDate } from '../series/seriesSchedule.js';
import { resolveTeams, saveTeams } from '../teams/teams.js';
import { ensureOwnThread } from '../thread/ownThread.js';
import { postEventCard } from '../thread/threadPosts.js';
import { assertCanHostAgeRange, buildSettings } from './eventSettings.js';
import { setCoHosts } from './hosts.js';

const CREATION_QUOTA = {
    name: 'eventCreation',
    limit: 500,
    windowMs: DAY_MS,
    message: "You've created a lot of events today. Try again tomorrow.",
};

async function lockHostGroup(tx, user, groupId) {
    const group = await lockGroup(tx, user.id, groupId, 'participate');
    if (!canCreateEvents(group)) {
        throw eventRefusals.organisersOnly();
    }
    return group;
}

async function buildSeriesColumns(tx, user, { frequency, untilDate, isHostGoing }, times, template) {
    if (!frequency) {
        return {};
    }
    if (isPastLastDate(getStartDate({ ...template, ...times }), untilDate)) {
        throw eventRefusals.lastDateTooEarly();
    }
    const goingHostId = isHostGoing ? user.id : null;
    const seriesId = await createSeries(tx, { frequency, untilDate, goingHostId, ...times, template });
    return { seriesId, seriesIndex: 0 };
}

async function insertEvent(tx, user, input, privateThreadId) {
    const now = tx.clock.getNow();
    const times = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
    if (times.startsAt <= now) {
        throw eventRefusals.startInPast();
    }
    const group = input.groupId ? await lockHostGroup(tx, user, input.groupId) : null;
    const settings = await buildSettings(tx, user, input, group);
    assertCanHostAgeRange(tx, user, settings, group?.type);
    const teams = resolveTeams(input);

    const { id: eventId } = await tx.db
        .insertInto('events')
        .values({
            ...settings,
            ...times,
            ...(await buildSeriesColumns(tx, user, input, times, { ...settings, teams })),
            groupId: group?.id,
            creatorId: user.id,
            threadId: privateThreadId ?? group?.threadId,
            nextNoticeAt: getNextNoticeAt(times, now),
            createdAt: now,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    await tx.db.insertInto('eventHosts').values({ eventId, userId: user.id }).execute();
    await saveTeams(tx, eventId, teams);
    return lockEvent(tx, eventId);
}

/** Notifies the invitees and group members who have not answered, except `exceptIds`. */
export async function announceEvent(tx, event, exceptIds) {
    const unansweredIds = await listUnansweredIds(tx, event);
    const userIds = unansweredIds.filter((userId) => !exceptIds.includes(userId));
    await sendEventNotice(tx, event, { kind: 'event.announced', userIds });
    await invalidateEvent(tx, event, [...userIds, ...exceptIds]);
}

/**
 * Creates an event that `user` hosts from an eventInputSchema value, and returns its row. `options` may hold
 * `skipCard`, `skipAnnouncement` and `skipHostRsvp`, which apply to the first date of a series.
 * With `privateThreadId`, the event uses that thread and gets none of its own.
 */
export async function createEvent(tx, user, input, options = {}) {
    const { skipCard = false, skipAnnouncement = false, skipHostRsvp = false, privateThreadId } = options;
    const { coHostIds = [], inviteeIds = [] } = input;
    await consumeQuota(tx, CREATION_QUOTA, user.id);
    const insertedEvent = await insertEvent(tx, user, input, privateThreadId);
    const eventId = insertedEvent.id;
    await setCoHosts(tx, [insertedEvent], { actorId: user.id, coHostIds, isRecurring: true });
    if (insertedEvent.visibility !== 'group' && !privateThreadId) {
        await ensureOwnThread(tx, [insertedEvent]);
    }
    if (inviteeIds.length > 0) {
        await inviteUsers(tx, user, eventId, inviteeIds);
    }
    await runHooks(tx, 'event.created', { eventId, format: insertedEvent.format });
    if (input.isHostGoing && !skipHostRsvp) {
        await setRsvp(tx, { eventId, user, answer: 'going' });
    }

    const event = await lockEvent(tx, eventId);
    if (event.seriesId) {
        await extendSeries(tx, event.seriesId);
    }
    if (!skipCard) {
        await postEventCard(tx, event);
    }
    if (!skipAnnouncement) {
        await announceEvent(tx, event, [user.id, ...coHostIds, ...inviteeIds]);
    }
    return event;
}
