import { idSchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';
import { loadMemberThread } from '../chat/threadAccess.js';
import { selectEvents } from '../events/access.js';

/** Returns the id of the earliest event agreed in the thread, or null if there is none or it has ended. */
async function findFirstMeetingId(context, user, threadId) {
    await loadMemberThread(context, user.id, threadId);
    const event = await selectEvents(context, user)
        .where('events.threadId', '=', threadId)
        .where('events.cancelledAt', 'is', null)
        .orderBy('events.startsAt')
        .limit(1)
        .executeTakeFirst();
    return event && event.endsAt > context.clock.getNow() ? event.id : null;
}

export function registerFirstMeetingRoutes(app) {
    // The path is below /plans, so the app refetches it whenever the member's events change.
    app.get(
        '/plans/first-meeting',
        {
            schema: {
                summary: "Get a thread's first meetup, while it is still ahead",
                querystring: z.object({ threadId: idSchema }),
                response: { 200: z.object({ eventId: idSchema.nullable() }) },
            },
        },
        async ({ context, user, query }) => ({ eventId: await findFirstMeetingId(context, user, query.threadId) }),
    );
}
