import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import {
    historyQuerySchema,
    peopleQuerySchema,
    settingsInputSchema,
    timetableSchema,
} from '@sevenish/core/tournaments/inputSchemas';
import {
    attendeeSchema,
    historyEntrySchema,
    nationalTournamentSchema,
    tournamentSchema,
} from '@sevenish/core/tournaments/responseSchemas';
import { listAttendees } from '../entries/attendees.js';
import { listHistory } from '../history.js';
import { listNationalTournaments } from '../national.js';
import { saveTimetable } from '../play/scheduling.js';
import { addScorer, removeScorer } from '../play/scorers.js';
import { loadPresentedTournament } from '../presentTournament.js';
import { changeSettings } from '../settings.js';
import { addReadRoute, addWriteRoute } from './routeBuilders.js';

export function registerTournamentRoutes(app) {
    app.get(
        '/tournaments',
        {
            schema: {
                summary: "List the open national tournaments in the member's country",
                querystring: pageQuerySchema,
                response: { 200: createPageSchema(nationalTournamentSchema) },
            },
        },
        ({ context, user, query }) => listNationalTournaments(context, user, query),
    );

    app.get(
        '/events/:id/tournament',
        { schema: { summary: 'Get a tournament', params: idParamsSchema, response: { 200: tournamentSchema } } },
        ({ context, user, params }) => loadPresentedTournament(context, user, params.id),
    );

    addWriteRoute(app, {
        method: 'PATCH',
        path: '',
        summary: "Change a tournament's settings",
        isHostOnly: true,
        body: settingsInputSchema,
        write: (tx, tournament, { user, body }) => changeSettings(tx, tournament, user, body),
    });

    addWriteRoute(app, {
        method: 'PUT',
        path: '/timetable',
        summary: 'Set the venues, playing hours, match length and rest',
        isHostOnly: true,
        body: timetableSchema,
        write: (tx, tournament, { user, body }) => saveTimetable(tx, tournament, body, user.id),
    });

    addReadRoute(app, {
        path: '/attendees',
        summary: 'List the attendees who can be chosen as players or scorers',
        isHostOnly: true,
        querystring: peopleQuerySchema,
        response: createPageSchema(attendeeSchema),
        read: (context, tournament, { user, query }) => listAttendees(context, tournament, user, query),
    });

    const scorerRoute = { path: '/scorers/:userId', params: { userId: idSchema }, isHostOnly: true };

    addWriteRoute(app, {
        ...scorerRoute,
        method: 'PUT',
        summary: 'Let an attendee enter results',
        write: (tx, tournament, { user, params }) => addScorer(tx, tournament, user, params.userId),
    });

    addWriteRoute(app, {
        ...scorerRoute,
        method: 'DELETE',
        summary: 'Remove a scorer',
        write: (tx, tournament, { params }) => removeScorer(tx, tournament, params.userId),
    });

    addReadRoute(app, {
        path: '/history',
        summary: 'List who changed what in a tournament',
        querystring: historyQuerySchema,
        response: createPageSchema(historyEntrySchema),
        read: (context, tournament, { user, query }) => listHistory(context, tournament, user, query),
    });
}
