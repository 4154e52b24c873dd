import { createPageSchema, idParamsSchema } from '@sevenish/core/common/schemas';
import {
    proposalInputSchema,
    proposalSettingsSchema,
    suggestionQuerySchema,
} from '@sevenish/core/proposals/inputSchemas';
import { proposalSchema, suggestionsSchema } from '@sevenish/core/proposals/schemas';
import { runInTransaction } from '../platform/database/transactions.js';
import { declineProposal, withdrawProposal } from './closing.js';
import { createProposal } from './createProposal.js';
import { updateSettings } from './editing.js';
import { listOpenProposals, loadPresentedProposal } from './presentProposals.js';
import { buildProposalRouteOptions, createWriteHandler } from './routeHandlers.js';
import { loadThreadSuggestions } from './suggestions.js';

export function registerProposalRoutes(app) {
    app.get(
        '/threads/:id/meetup-suggestions',
        {
            schema: {
                summary: 'Suggest times and places for a proposal in a thread',
                params: idParamsSchema,
                querystring: suggestionQuerySchema,
                response: { 200: suggestionsSchema },
            },
        },
        ({ context, user, params, query }) => loadThreadSuggestions(context, user, params.id, query.hobby),
    );

    app.get(
        '/threads/:id/proposals',
        {
            schema: {
                summary: "List a thread's open proposals",
                params: idParamsSchema,
                response: { 200: createPageSchema(proposalSchema) },
            },
        },
        ({ context, user, params }) => listOpenProposals(context, user.id, params.id),
    );

    app.post(
        '/threads/:id/proposals',
        buildProposalRouteOptions('Propose a meetup', { params: idParamsSchema, body: proposalInputSchema }),
        async ({ context, user, params, body }) => {
            const proposalId = await runInTransaction(context, (tx) => createProposal(tx, user, params.id, body));
            return loadPresentedProposal(context, user.id, proposalId);
        },
    );

    app.get('/proposals/:proposalId', buildProposalRouteOptions('Get a proposal'), ({ context, user, params }) =>
        loadPresentedProposal(context, user.id, params.proposalId),
    );

    app.patch(
        '/proposals/:proposalId',
        buildProposalRouteOptions("Change a proposal's title, length, capacity or threshold", {
            body: proposalSettingsSchema,
        }),
        createWriteHandler((tx, { user, params, body }) => updateSettings(tx, user, params.proposalId, body)),
    );

    app.post(
        '/proposals/:proposalId/decline',
        buildProposalRouteOptions('Decline a proposal in a private thread'),
        createWriteHandler((tx, { user, params }) => declineProposal(tx, user, params.proposalId)),
    );

    app.post(
        '/proposals/:proposalId/withdraw',
        buildProposalRouteOptions('Withdraw a proposal'),
        createWriteHandler((tx, { user, params }) => withdrawProposal(tx, user, params.proposalId)),
    );
}
