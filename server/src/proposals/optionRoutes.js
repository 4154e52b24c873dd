import { createPageSchema, idSchema } from '@sevenish/core/common/schemas';
import { eventInputSchema } from '@sevenish/core/events/inputSchemas';
import { eventSchema } from '@sevenish/core/events/schemas';
import { optionInputSchema, voteInputSchema, voteQuerySchema } from '@sevenish/core/proposals/inputSchemas';
import { proposalDraftSchema, voteSchema } from '@sevenish/core/proposals/schemas';
import { loadPresentedEvent } from '../events/presentEvents.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { loadProposal } from './access.js';
import { addOption, editOption, removeOption } from './editing.js';
import { getOption, listOptions } from './options.js';
import { loadEventDraft, pickOption } from './picking.js';
import { buildProposalRouteOptions, createWriteHandler, proposalParamsSchema } from './routeHandlers.js';
import { listVotes } from './tallies.js';
import { castVote } from './voting.js';

const OPTION_PATH = '/proposals/:proposalId/options/:optionId';

const optionParamsSchema = proposalParamsSchema.extend({ optionId: idSchema });

const buildRouteOptions = (summary, schema) =>
    buildProposalRouteOptions(summary, { params: optionParamsSchema, ...schema });

export function registerOptionRoutes(app) {
    app.post(
        '/proposals/:proposalId/options',
        buildProposalRouteOptions('Add a counter-option', { body: optionInputSchema }),
        createWriteHandler((tx, { user, params, body }) => addOption(tx, user, params.proposalId, body)),
    );

    app.put(
        OPTION_PATH,
        buildRouteOptions('Replace an option, which clears its votes and changes its id', { body: optionInputSchema }),
        createWriteHandler((tx, { user, params, body }) => editOption(tx, user, params, body)),
    );

    app.delete(
        OPTION_PATH,
        buildRouteOptions('Remove an option'),
        createWriteHandler((tx, { user, params }) => removeOption(tx, user, params)),
    );

    app.put(
        `${OPTION_PATH}/vote`,
        buildRouteOptions('Answer an option; in a private thread, yes accepts it', { body: voteInputSchema }),
        createWriteHandler((tx, { user, params, body }) => castVote(tx, user, params, body.answer)),
    );

    app.get(
        `${OPTION_PATH}/votes`,
        buildRouteOptions("List an option's voters", {
            querystring: voteQuerySchema,
            response: { 200: createPageSchema(voteSchema) },
        }),
        async ({ context, user, params, query }) => {
            const proposal = await loadProposal(context, user.id, params.proposalId);
            const option = getOption(await listOptions(context, [proposal.id]), params.optionId);
            return listVotes(context, proposal.thread, option.id, query);
        },
    );

    app.get(
        `${OPTION_PATH}/draft`,
        buildRouteOptions('Get the event draft for an option', { response: { 200: proposalDraftSchema } }),
        ({ context, user, params }) => loadEventDraft(context, user, params),
    );

    app.post(
        `${OPTION_PATH}/event`,
        buildRouteOptions('Pick an option and publish its event', {
            body: eventInputSchema,
            response: { 200: eventSchema },
        }),
        async ({ context, user, params, body }) => {
            const event = await runInTransaction(context, (tx) => pickOption(tx, user, params, body));
            return loadPresentedEvent(context, user, event.id);
        },
    );
}
