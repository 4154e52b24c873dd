import { createPageSchema } from '@sevenish/core/common/schemas';
import {
    delayInputSchema,
    matchesQuerySchema,
    matchNumberSchema,
    resultInputSchema,
    slotInputSchema,
    slotSchema,
} from '@sevenish/core/tournaments/inputSchemas';
import { clashSchema, matchSchema } from '@sevenish/core/tournaments/responseSchemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { listSchedule, loadPresentedMatch, presentClashes, presentMatches } from '../play/presentMatches.js';
import { previewResult, submitResult } from '../play/results.js';
import { delayPlay, moveMatch, previewMove } from '../play/scheduling.js';
import { addReadRoute, addWriteRoute } from './routeBuilders.js';

const matchParams = { number: matchNumberSchema };

/** Adds a route that runs `change(tx, tournament, user, number, body)` and responds with the match. */
function addMatchWriteRoute(app, { change, ...options }) {
    addWriteRoute(app, {
        ...options,
        params: matchParams,
        response: matchSchema,
        async write(tx, tournament, { user, params, body }) {
            await change(tx, tournament, user, params.number, body);
            return loadPresentedMatch(tx, tournament, user, params.number);
        },
    });
}

export function registerMatchRoutes(app) {
    addReadRoute(app, {
        path: '/matches',
        summary: 'List the schedule by time, court or entrant',
        querystring: matchesQuerySchema,
        response: createPageSchema(matchSchema),
        read: (context, tournament, { user, query }) => listSchedule(context, tournament, user, query),
    });

    addReadRoute(app, {
        path: '/matches/:number',
        summary: 'Get a match',
        params: matchParams,
        response: matchSchema,
        read: (context, tournament, { user, params }) => loadPresentedMatch(context, tournament, user, params.number),
    });

    addMatchWriteRoute(app, {
        path: '/matches/:number/result',
        summary: 'Enter, correct, clear, report or confirm a result',
        body: resultInputSchema,
        change: submitResult,
    });

    addReadRoute(app, {
        method: 'POST',
        path: '/matches/:number/result-preview',
        summary: 'List the later results that a correction would clear',
        params: matchParams,
        body: resultInputSchema,
        response: createPageSchema(matchSchema),
        async read(context, tournament, { user, params, body }) {
            const clearedMatches = await previewResult(context, tournament, params.number, body);
            return createSinglePage(await presentMatches(context, tournament, user, clearedMatches));
        },
    });

    addReadRoute(app, {
        path: '/matches/:number/clashes',
        summary: 'List the clashes of moving a match to a slot',
        isHostOnly: true,
        params: matchParams,
        querystring: slotSchema,
        response: createPageSchema(clashSchema),
        async read(context, tournament, { user, params, query }) {
            const preview = await previewMove(context, tournament, params.number, query);
            return createSinglePage(await presentClashes(context, tournament, user, preview));
        },
    });

    addMatchWriteRoute(app, {
        method: 'PUT',
        path: '/matches/:number/slot',
        summary: 'Move a match',
        isHostOnly: true,
        body: slotInputSchema,
        change: moveMatch,
    });

    addWriteRoute(app, {
        path: '/delay',
        summary: "Move the day's unplayed matches later",
        isHostOnly: true,
        body: delayInputSchema,
        write: (tx, tournament, { user, body }) => delayPlay(tx, tournament, user, body),
    });
}
