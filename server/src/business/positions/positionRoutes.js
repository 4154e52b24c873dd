import {
    liveEventSchema,
    locationShareSchema,
    positionInputSchema,
    sharingSwitchSchema,
} from '@sevenish/core/business/positionSchemas';
import { createPageSchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { runInTransaction } from '../../platform/database/transactions.js';
import { loadBusinessGroup } from '../access.js';
import { listLiveEvents, savePosition } from './positions.js';
import { listOwnShares } from './shares.js';
import { startSharing, stopSharing } from './sharing.js';

async function handlePosition(context, connection, position) {
    await savePosition(context, connection.userId, position);
    connection.sendEvent({ type: 'live.ack', eventId: position.eventId });
}

export const positionSocketEvents = { 'live.position': { schema: positionInputSchema, handle: handlePosition } };

export function registerPositionRoutes(app) {
    app.get(
        '/location-shares',
        {
            schema: {
                summary: 'List the live events at which the caller is sharing their location',
                response: { 200: createPageSchema(locationShareSchema) },
            },
        },
        async ({ context, user }) => createSinglePage(await listOwnShares(context, user.id)),
    );

    app.put(
        '/events/:id/location-sharing',
        {
            schema: {
                summary: "Switch the caller's location sharing on or off for a business group's live event",
                params: idParamsSchema,
                body: sharingSwitchSchema,
                response: { 200: sharingSwitchSchema },
            },
        },
        async ({ context, user, params, body }) => {
            const applySwitch = body.shareLocation ? startSharing : stopSharing;
            await runInTransaction(context, (tx) => applySwitch(tx, user, params.id));
            return body;
        },
    );

    app.get(
        '/groups/:id/positions',
        {
            schema: {
                summary: "List a business group's live events with the positions shared at each",
                params: idParamsSchema,
                response: { 200: createPageSchema(liveEventSchema) },
            },
        },
        async ({ context, user, params }) => {
            const group = await loadBusinessGroup(context, user.id, params.id, 'viewPositions');
            return createSinglePage(await listLiveEvents(context, group.id));
        },
    );
}
