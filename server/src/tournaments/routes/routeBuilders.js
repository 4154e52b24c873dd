import { idParamsSchema } from '@sevenish/core/common/schemas';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { tournamentSchema } from '@sevenish/core/tournaments/responseSchemas';
import { lockEvent } from '../../events/access.js';
import { EVENT_QUEUE_CONFIG } from '../../events/routeHandlers.js';
import { runInTransaction } from '../../platform/database/transactions.js';
import { assertHost, invalidateTournament, loadTournament } from '../access.js';
import { loadPresentedTournament } from '../presentTournament.js';

async function loadRequestedTournament(context, { user, params }, isHostOnly) {
    const tournament = await loadTournament(context, user, params.id);
    if (isHostOnly) {
        assertHost(tournament);
    }
    return tournament;
}

const buildRouteOptions = ({ path, params = {}, response, ...schema }) => ({
    url: `/events/:id/tournament${path}`,
    schema: { ...schema, params: idParamsSchema.extend(params), response: { 200: response } },
});

/** Adds a route at `path` below a tournament that responds with `read(context, tournament, request)`. */
export function addReadRoute(app, { method = 'GET', isHostOnly = false, rateLimit, read, ...options }) {
    app.route({
        ...buildRouteOptions(options),
        method,
        config: { idempotency: false, rateLimit },
        handler: async (request) =>
            read(request.context, await loadRequestedTournament(request.context, request, isHostOnly), request),
    });
}

/**
 * Adds a route at `path` below a tournament that runs `write(tx, tournament, request)` under the event's lock.
 * With a `response` schema it responds with the value of `write`, and otherwise with the tournament.
 */
export function addWriteRoute(app, { method = 'POST', isHostOnly = false, write, response, ...options }) {
    async function runWrite(tx, request) {
        await lockEvent(tx, request.params.id);
        const tournament = await loadRequestedTournament(tx, request, isHostOnly);
        if (tournament.event.cancelledAt) {
            throw tournamentRefusals.cancelled();
        }
        await invalidateTournament(tx, tournament);
        return write(tx, tournament, request);
    }

    app.route({
        ...buildRouteOptions({ ...options, response: response ?? tournamentSchema }),
        method,
        config: EVENT_QUEUE_CONFIG,
        async handler(request) {
            const value = await runInTransaction(request.context, (tx) => runWrite(tx, request));
            return response ? value : loadPresentedTournament(request.context, request.user, request.params.id);
        },
    });
}
