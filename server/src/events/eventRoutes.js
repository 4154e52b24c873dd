import {
    cancellationSchema,
    eventChangesSchema,
    eventInputSchema,
    inviteesInputSchema,
    rsvpInputSchema,
} from '@sevenish/core/events/inputSchemas';
import { eventSchema } from '@sevenish/core/events/schemas';
import { lockActiveUser } from '../groups/groupAccess.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { assertEventOpen, lockEventGroup } from './access.js';
import { setRsvp } from './attendance/rsvps.js';
import { cancelEvent } from './hosting/cancelEvent.js';
import { createEvent } from './hosting/createEvent.js';
import { repeatEvent } from './hosting/repeatEvent.js';
import { updateEvent } from './hosting/updateEvent.js';
import { inviteUsers } from './invitations/invitees.js';
import { loadPresentedEvent } from './presentEvents.js';
import { buildEventRouteOptions, createWriteHandler, EVENT_QUEUE_CONFIG } from './routeHandlers.js';
import { lockHostedOccurrences } from './series/occurrenceLocks.js';

export function registerEventRoutes(app) {
    app.post(
        '/events',
        { schema: { summary: 'Create an event or a series', body: eventInputSchema, response: { 200: eventSchema } } },
        async ({ context, user, body }) => {
            const event = await runInTransaction(context, async (tx) => {
                await lockActiveUser(tx, user.id);
                return createEvent(tx, user, body);
            });
            return loadPresentedEvent(context, user, event.id);
        },
    );

    app.get('/events/:id', buildEventRouteOptions('Get an event'), ({ context, user, params }) =>
        loadPresentedEvent(context, user, params.id),
    );

    app.patch(
        '/events/:id',
        buildEventRouteOptions('Edit an event, or it and all later dates', { body: eventChangesSchema }),
        createWriteHandler((tx, { user, params, body }) => updateEvent(tx, user, params.id, body)),
    );

    app.post(
        '/events/:id/cancel',
        buildEventRouteOptions('Cancel an event, or it and all later dates', { body: cancellationSchema }),
        createWriteHandler(async (tx, { user, params, body }) => {
            const [event] = await lockHostedOccurrences(tx, user, params.id, body.scope);
            assertEventOpen(tx, event);
            await cancelEvent(tx, event, { ...body, actorId: user.id });
        }),
    );

    app.post(
        '/events/:id/repeat',
        buildEventRouteOptions('Copy a finished event to the same time next week'),
        async ({ context, user, params }) => {
            const eventId = await runInTransaction(context, (tx) => repeatEvent(tx, user, params.id));
            return loadPresentedEvent(context, user, eventId);
        },
    );

    app.post(
        '/events/:id/rsvp',
        {
            ...buildEventRouteOptions('Answer an event or join its waitlist', { body: rsvpInputSchema }),
            config: EVENT_QUEUE_CONFIG,
        },
        createWriteHandler(async (tx, { user, params, body }) => {
            // A concurrent deletion request or removal from the group would otherwise miss the new RSVP.
            await lockActiveUser(tx, user.id);
            await lockEventGroup(tx, params.id);
            await setRsvp(tx, { ...body, eventId: params.id, user });
        }),
    );

    app.post(
        '/events/:id/invitees',
        buildEventRouteOptions('Invite bonds and group members to an event', { body: inviteesInputSchema }),
        createWriteHandler((tx, { user, params, body }) => inviteUsers(tx, user, params.id, body.userIds)),
    );
}
