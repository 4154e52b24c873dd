import { createPageSchema } from '@sevenish/core/common/schemas';
import { drawInputSchema, plansQuerySchema, roundInputSchema } from '@sevenish/core/tournaments/inputSchemas';
import { matchSchema, plansSchema, tableSchema } from '@sevenish/core/tournaments/responseSchemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { loadEntrantLookup } from '../entries/presentEntrants.js';
import { finishSwiss, makeDraw, pairNextRound, undoDraw } from '../play/drawing.js';
import { loadStandingsState } from '../play/matchStore.js';
import { planTournament } from '../play/planning.js';
import { listBracketMatches } from '../play/presentMatches.js';
import { presentTables } from '../play/tables.js';
import { setResultsClosed } from '../settings.js';
import { addReadRoute, addWriteRoute } from './routeBuilders.js';

// Each request draws and schedules every format, and the app sends one for each change of an option.
const MAX_PLAN_REQUESTS_PER_MINUTE = 180;
// The tables and the bracket are not paged, and the app reads the one that it shows after each result.
const MAX_UNPAGED_READS_PER_MINUTE = 180;

export function registerDrawRoutes(app) {
    addReadRoute(app, {
        path: '/plans',
        summary: 'Compare the formats against the timetable',
        isHostOnly: true,
        rateLimit: { max: MAX_PLAN_REQUESTS_PER_MINUTE },
        querystring: plansQuerySchema,
        response: plansSchema,
        read: (context, tournament, { user, query }) => planTournament(context, tournament, user, query),
    });

    addWriteRoute(app, {
        path: '/draw',
        summary: 'Draw and schedule the checked-in entrants',
        isHostOnly: true,
        body: drawInputSchema,
        write: (tx, tournament, { user, body }) => makeDraw(tx, tournament, user, body),
    });

    addWriteRoute(app, {
        method: 'DELETE',
        path: '/draw',
        summary: 'Undo a draw that has no results',
        isHostOnly: true,
        write: (tx, tournament, { user }) => undoDraw(tx, tournament, user),
    });

    addWriteRoute(app, {
        path: '/rounds',
        summary: 'Pair the next Swiss round',
        isHostOnly: true,
        body: roundInputSchema,
        write: (tx, tournament, { user, body }) => pairNextRound(tx, tournament, user, body),
    });

    addWriteRoute(app, {
        path: '/finish',
        summary: 'End a Swiss after the rounds played so far',
        isHostOnly: true,
        write: (tx, tournament, { user }) => finishSwiss(tx, tournament, user),
    });

    addWriteRoute(app, {
        path: '/close',
        summary: 'Close the results',
        isHostOnly: true,
        write: (tx, tournament, { user }) => setResultsClosed(tx, tournament, user, true),
    });

    addWriteRoute(app, {
        path: '/reopen',
        summary: 'Reopen the results',
        isHostOnly: true,
        write: (tx, tournament, { user }) => setResultsClosed(tx, tournament, user, false),
    });

    addReadRoute(app, {
        path: '/tables',
        summary: 'List the pool tables or the Swiss standings',
        rateLimit: { max: MAX_UNPAGED_READS_PER_MINUTE },
        response: createPageSchema(tableSchema),
        async read(context, tournament, { user }) {
            const state = await loadStandingsState(context, tournament);
            return createSinglePage(presentTables(state, await loadEntrantLookup(context, tournament, user)));
        },
    });

    addReadRoute(app, {
        path: '/bracket',
        summary: 'List the matches of the bracket',
        rateLimit: { max: MAX_UNPAGED_READS_PER_MINUTE },
        response: createPageSchema(matchSchema),
        read: async (context, tournament, { user }) =>
            createSinglePage(await listBracketMatches(context, tournament, user)),
    });
}
