import { DAY_MS } from '@sevenish/core/common/durations';
import { canRepeatEvent } from '@sevenish/core/events/rules';
import { getEventStatus } from '@sevenish/core/events/status';
import { updateThread } from '../../chat/threads.js';
import { processRows } from '../../platform/database/processRows.js';
import { selectEventRows } from '../access.js';
import { invalidateEvent, listHostIds, selectGoingUsers } from '../audience.js';
import { announceEvent } from '../hosting/createEvent.js';
import { lockOccurrences } from '../series/occurrenceLocks.js';
import { isPrivateMeetup } from '../thread/ownThread.js';
import { postEventCard } from '../thread/threadPosts.js';
import { sendEventNotice } from './eventNotices.js';
import { getNextNoticeAt } from './noticeSchedule.js';

// After a long outage, a follow-up would be about an event that nobody remembers.
const MAX_FOLLOW_UP_DELAY_MS = 2 * DAY_MS;

/** Reminds those going or maybe going, and the hosts who have not answered. */
async function sendReminder(tx, event) {
    const rsvps = await tx.db
        .selectFrom('rsvps')
        .select(['userId', 'answer'])
        .where('eventId', '=', event.id)
        .execute();
    const attendeeIds = rsvps.filter(({ answer }) => ['going', 'maybe'].includes(answer)).map(({ userId }) => userId);
    const hostIds = await listHostIds(tx, event.id);
    const unansweredHostIds = hostIds.filter((hostId) => rsvps.every(({ userId }) => userId !== hostId));
    await sendEventNotice(tx, event, { kind: 'event.reminder', userIds: [...attendeeIds, ...unansweredHostIds] });
}

async function sendFollowUp(tx, event) {
    const attendeeIds = (await selectGoingUsers(tx, event.id).execute()).map((user) => user.id);
    const hostIds = await listHostIds(tx, event.id);
    // Customers cannot see one another, and the two at a private meetup already have a bond.
    if (attendeeIds.length > 1 && event.groupType !== 'business' && !isPrivateMeetup(event)) {
        await sendEventNotice(tx, event, {
            kind: 'event.bondsSuggested',
            userIds: attendeeIds,
            collapseKey: `event.bondsSuggested:${event.seriesId ?? event.id}`,
        });
    }
    if (canRepeatEvent({ ...event, status: 'finished' })) {
        await sendEventNotice(tx, event, { kind: 'event.repeatSuggested', userIds: hostIds });
    }
    await invalidateEvent(tx, event, [...attendeeIds, ...hostIds]);
}

/** Each occurrence of a series asks for answers when the one before it ends. */
async function announceNextOccurrence(tx, { seriesId, seriesIndex }) {
    const next = await selectEventRows(tx)
        .where((eb) => eb.and({ seriesId, seriesIndex: seriesIndex + 1 }))
        .executeTakeFirst();
    if (!next || getEventStatus(next, tx.clock.getNow()) !== 'scheduled') {
        return;
    }
    if (next.hasOwnThread) {
        await updateThread(tx, { threadId: next.threadId, eventId: next.id });
    }
    await postEventCard(tx, next);
    await announceEvent(tx, next, []);
}

async function sendDueNotice(tx, dueEvent) {
    const [event] = await lockOccurrences(tx, dueEvent, 'single');
    const now = tx.clock.getNow();
    // Another process may have sent it, or a host may have moved the event.
    if (!event.nextNoticeAt || event.nextNoticeAt > now) {
        return;
    }
    const hasEnded = now >= event.endsAt;
    const nextNoticeAt = hasEnded ? null : getNextNoticeAt(event, now);
    await tx.db.updateTable('events').set({ nextNoticeAt }).where('id', '=', event.id).execute();

    const status = getEventStatus(event, now);
    if (status === 'scheduled') {
        await sendReminder(tx, event);
    }
    if (status === 'finished' && now - event.endsAt < MAX_FOLLOW_UP_DELAY_MS) {
        await sendFollowUp(tx, event);
    }
    if (hasEnded && event.seriesIndex !== null) {
        await announceNextOccurrence(tx, event);
    }
}

export async function sendDueEventNotices(context) {
    const dueEvents = await context.db
        .selectFrom('events')
        .select(['id', 'groupId', 'seriesId'])
        .where('nextNoticeAt', '<=', context.clock.getNow())
        .orderBy('nextNoticeAt')
        .execute();
    await processRows(context, dueEvents, sendDueNotice);
}
