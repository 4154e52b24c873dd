import { idSchema } from '@sevenish/core/common/schemas';
import { proposalSchema } from '@sevenish/core/proposals/schemas';
import { z } from 'zod';
import { runInTransaction } from '../platform/database/transactions.js';
import { loadPresentedProposal } from './presentProposals.js';

export const proposalParamsSchema = z.object({ proposalId: idSchema });

/** Returns the options of a route under /proposals/:proposalId that responds with the proposal. */
export const buildProposalRouteOptions = (summary, schema) => ({
    schema: { summary, params: proposalParamsSchema, response: { 200: proposalSchema }, ...schema },
});

/** Returns a handler that runs `write(tx, request)` in a transaction and responds with the proposal. */
export const createWriteHandler = (write) => async (request) => {
    await runInTransaction(request.context, (tx) => write(tx, request));
    return loadPresentedProposal(request.context, request.user.id, request.params.proposalId);
};
