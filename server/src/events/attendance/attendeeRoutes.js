import { personSchema } from '@sevenish/core/accounts/schemas';
import { createPageSchema } from '@sevenish/core/common/schemas';
import { attendeeQuerySchema, checkInSchema, removalSchema, walkInSchema } from '@sevenish/core/events/inputSchemas';
import { attendeePageSchema, notifiedCountSchema } from '@sevenish/core/events/schemas';
import { runInTransaction } from '../../platform/database/transactions.js';
import { nudgeUnanswered } from '../invitations/nudges.js';
import { attendeeParamsSchema, buildEventRouteOptions, createWriteHandler } from '../routeHandlers.js';
import { listAttendees } from './attendees.js';
import { listBondSuggestions } from './bondSuggestions.js';
import { checkInWalkIn, setCheckIn } from './checkIns.js';
import { offerFreePlaces } from './offers.js';
import { removeAttendee } from './removal.js';

export function registerAttendeeRoutes(app) {
    app.get(
        '/events/:id/attendees',
        buildEventRouteOptions('List the people who gave one answer, or none', {
            querystring: attendeeQuerySchema,
            response: { 200: attendeePageSchema },
        }),
        ({ context, user, params, query }) => listAttendees(context, user, params.id, query),
    );

    app.put(
        '/events/:id/attendees/:userId/check-in',
        buildEventRouteOptions('Check someone in, or undo it', { params: attendeeParamsSchema, body: checkInSchema }),
        createWriteHandler((tx, { user, params, body }) =>
            setCheckIn(tx, user, { ...body, eventId: params.id, userId: params.userId }),
        ),
    );

    app.post(
        '/events/:id/attendees/:userId/walk-in',
        buildEventRouteOptions('Check in someone who has not answered Going', {
            params: attendeeParamsSchema,
            body: walkInSchema,
        }),
        createWriteHandler((tx, { user, params, body }) =>
            checkInWalkIn(tx, user, { ...body, eventId: params.id, userId: params.userId }),
        ),
    );

    app.post(
        '/events/:id/attendees/:userId/remove',
        buildEventRouteOptions('Remove someone from an event', { params: attendeeParamsSchema, body: removalSchema }),
        createWriteHandler((tx, { user, params, body }) =>
            removeAttendee(tx, user, { ...body, eventId: params.id, userId: params.userId }),
        ),
    );

    app.post(
        '/events/:id/nudge',
        buildEventRouteOptions('Nudge those who have not answered', { response: { 200: notifiedCountSchema } }),
        ({ context, user, params }) => runInTransaction(context, (tx) => nudgeUnanswered(tx, user, params.id)),
    );

    app.post(
        '/events/:id/offers',
        buildEventRouteOptions('Offer the free places to nearby members', { response: { 200: notifiedCountSchema } }),
        ({ context, user, params }) => runInTransaction(context, (tx) => offerFreePlaces(tx, user, params.id)),
    );

    app.get(
        '/events/:id/bond-suggestions',
        buildEventRouteOptions('List the people met at a finished event who are not bonds yet', {
            response: { 200: createPageSchema(personSchema) },
        }),
        ({ context, user, params }) => listBondSuggestions(context, user, params.id),
    );
}
