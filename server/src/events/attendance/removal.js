import { commonRefusals } from '@sevenish/core/common/refusals';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { sql } from 'kysely';
import { assertEventOpen } from '../access.js';
import { listHostIds } from '../audience.js';
import { hasAnswerFrom, hasGroupMember, hasInvitee, isHostedBy } from '../conditions.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { lockHostedOccurrences } from '../series/occurrenceLocks.js';
import { deleteAttendance } from './rsvps.js';

const loadRelation = (tx, eventId, userId) =>
    tx.db
        .selectFrom('events')
        .select([
            isHostedBy(userId).as('isHost'),
            hasAnswerFrom(userId).as('hasAnswered'),
            sql`(${hasInvitee(userId)} OR ${hasGroupMember(userId)})`.as('isInAudience'),
        ])
        .where('id', '=', eventId)
        .executeTakeFirstOrThrow();

/** Takes `userId` off an event and hides it from them until a host invites them again. */
export async function removeAttendee(tx, host, { eventId, userId, scope }) {
    const occurrences = await lockHostedOccurrences(tx, host, eventId, scope);
    assertEventOpen(tx, occurrences[0]);
    const { isHost, hasAnswered, isInAudience } = await loadRelation(tx, eventId, userId);
    if (isHost) {
        throw eventRefusals.cannotRemoveHost();
    }
    if (!hasAnswered && !isInAudience) {
        throw commonRefusals.notFound();
    }

    const isRecurring = scope === 'following';
    for (const event of occurrences) {
        const hostIds = await listHostIds(tx, event.id);
        if (!hostIds.includes(userId)) {
            await tx.db
                .insertInto('eventRemovals')
                .values({ eventId: event.id, userId, isRecurring })
                .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet({ isRecurring }))
                .execute();
            await deleteAttendance(tx, event, userId);
        }
    }
    if (hasAnswered) {
        await sendEventNotice(tx, occurrences[0], { kind: 'event.removed', userIds: [userId] });
    }
}
