import { createPageSchema } from '@sevenish/core/common/schemas';
import { resultInputSchema, teamChoiceSchema } from '@sevenish/core/events/inputSchemas';
import { attendeeSchema } from '@sevenish/core/events/schemas';
import { listPlayers } from '../attendance/attendees.js';
import { attendeeParamsSchema, buildEventRouteOptions, createWriteHandler } from '../routeHandlers.js';
import { balanceMatch, recordResult, setPlayerTeam } from './teamMatches.js';

export function registerTeamRoutes(app) {
    app.get(
        '/events/:id/players',
        buildEventRouteOptions('List the players of a team match', {
            response: { 200: createPageSchema(attendeeSchema) },
        }),
        ({ context, user, params }) => listPlayers(context, user, params.id),
    );

    app.put(
        '/events/:id/players/:userId/team',
        buildEventRouteOptions("Set a player's team", { params: attendeeParamsSchema, body: teamChoiceSchema }),
        createWriteHandler((tx, { user, params, body }) =>
            setPlayerTeam(tx, user, { ...body, eventId: params.id, userId: params.userId }),
        ),
    );

    app.post(
        '/events/:id/balance',
        buildEventRouteOptions('Balance the teams by size and level'),
        createWriteHandler((tx, { user, params }) => balanceMatch(tx, user, params.id)),
    );

    app.put(
        '/events/:id/result',
        buildEventRouteOptions('Record the result of a team match', { body: resultInputSchema }),
        createWriteHandler((tx, { user, params, body }) => recordResult(tx, user, params.id, body.scores)),
    );
}
