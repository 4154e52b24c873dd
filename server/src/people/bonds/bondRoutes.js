import { createPageSchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { bondCountsSchema, bondRequestSchema, bondSchema, bondsQuerySchema } from '@sevenish/core/people/schemas';
import { runInTransaction } from '../../platform/database/transactions.js';
import { acceptRequest, cancelRequest, declineRequest, removeBond, requestBond } from './bondActions.js';
import { countBonds, listBonds, presentBonds } from './bondLists.js';

const response = { 200: bondSchema };

/** Runs one of bondActions in a transaction and returns its bond as the caller sees it. */
const runBondAction = ({ context, user }, action, input) =>
    runInTransaction(context, async (tx) => {
        const [bond] = await presentBonds(tx, user.id, [await action(tx, user, input)]);
        return bond;
    });

export function registerBondRoutes(app) {
    app.get(
        '/bonds',
        {
            schema: {
                summary: 'List bonds and pending requests',
                querystring: bondsQuerySchema,
                response: { 200: createPageSchema(bondSchema) },
            },
        },
        ({ context, user, query }) => listBonds(context, user.id, query),
    );

    app.get(
        '/bonds/counts',
        { schema: { summary: 'Count bonds and pending requests', response: { 200: bondCountsSchema } } },
        ({ context, user }) => countBonds(context, user.id),
    );

    app.post('/bonds', { schema: { summary: 'Send a bond request', body: bondRequestSchema, response } }, (request) =>
        runBondAction(request, requestBond, request.body),
    );

    app.post(
        '/bonds/:id/accept',
        { schema: { summary: 'Accept a bond request', params: idParamsSchema, response } },
        (request) => runBondAction(request, acceptRequest, request.params.id),
    );

    app.post(
        '/bonds/:id/decline',
        { schema: { summary: 'Decline a bond request', params: idParamsSchema, response } },
        (request) => runBondAction(request, declineRequest, request.params.id),
    );

    app.post(
        '/bonds/:id/cancel',
        { schema: { summary: 'Cancel a sent bond request', params: idParamsSchema, response } },
        (request) => runBondAction(request, cancelRequest, request.params.id),
    );

    app.delete(
        '/bonds/:id',
        { schema: { summary: 'Remove a bond and close its thread', params: idParamsSchema, response } },
        (request) => runBondAction(request, removeBond, request.params.id),
    );
}
