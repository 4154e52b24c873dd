import { DAY_MS } from '@sevenish/core/common/durations';
import { consumeQuota } from '../../platform/quotas.js';
import { assertEventOpen, lockHostedEvent } from '../access.js';
import { listHostIds, listUnansweredIds } from '../audience.js';
import { sendEventNotice } from '../notifications/eventNotices.js';

const NUDGE_QUOTA = {
    name: 'eventNudges',
    limit: 2,
    windowMs: DAY_MS,
    message: "They've had two nudges today. Try again tomorrow.",
};

export async function nudgeUnanswered(tx, host, eventId) {
    const event = await lockHostedEvent(tx, host, eventId);
    assertEventOpen(tx, event);
    const hostIds = await listHostIds(tx, eventId);
    const userIds = (await listUnansweredIds(tx, event)).filter((userId) => !hostIds.includes(userId));
    if (userIds.length > 0) {
        await consumeQuota(tx, NUDGE_QUOTA, eventId);
        await sendEventNotice(tx, event, { kind: 'event.nudged', actorId: host.id, userIds });
    }
    return { notifiedCount: userIds.length };
}
