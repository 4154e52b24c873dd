import { idParamsSchema } from '@sevenish/core/common/schemas';
import { bondSchema } from '@sevenish/core/people/schemas';
import {
    bondProposalInputSchema,
    optionChoiceSchema,
    suggestionQuerySchema,
} from '@sevenish/core/proposals/inputSchemas';
import { bondProposalSchema, suggestionsSchema } from '@sevenish/core/proposals/schemas';
import { presentBonds } from '../people/bonds/bondLists.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { acceptBondProposal, loadBondProposal, requestBondWithProposal } from './bondProposals.js';
import { loadMemberSuggestions } from './suggestions.js';

/** Returns a handler that runs `write(tx, request)` in a transaction and responds with the bond that it returns. */
const createBondHandler = (write) => async (request) => {
    const row = await runInTransaction(request.context, (tx) => write(tx, request));
    const [bond] = await presentBonds(request.context, request.user.id, [row]);
    return bond;
};

export function registerBondProposalRoutes(app) {
    app.get(
        '/members/:id/meetup-suggestions',
        {
            schema: {
                summary: 'Suggest times and places for a proposal on a bond request',
                params: idParamsSchema,
                querystring: suggestionQuerySchema,
                response: { 200: suggestionsSchema },
            },
        },
        ({ context, user, params, query }) => loadMemberSuggestions(context, user, params.id, query.hobby),
    );

    app.post(
        '/bond-proposals',
        {
            schema: {
                summary: 'Send a bond request that carries a proposal',
                body: bondProposalInputSchema,
                response: { 200: bondSchema },
            },
        },
        createBondHandler((tx, { user, body }) => requestBondWithProposal(tx, user, body)),
    );

    app.get(
        '/bonds/:id/proposal',
        {
            schema: {
                summary: 'Get the proposal of a pending bond request',
                params: idParamsSchema,
                response: { 200: bondProposalSchema },
            },
        },
        async ({ context, user, params }) => ({ proposal: await loadBondProposal(context, user.id, params.id) }),
    );

    app.post(
        '/bonds/:id/proposal/accept',
        {
            schema: {
                summary: 'Accept a bond request together with one option of its proposal',
                params: idParamsSchema,
                body: optionChoiceSchema,
                response: { 200: bondSchema },
            },
        },
        createBondHandler((tx, { user, params, body }) => acceptBondProposal(tx, user, params.id, body.optionId)),
    );
}
