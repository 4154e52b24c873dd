import { createPageSchema, idSchema } from '@sevenish/core/common/schemas';
import {
    checkInInputSchema,
    entrantChangeSchema,
    entryInputSchema,
    pastedEntrantsInputSchema,
    seedingInputSchema,
    teamInvitesInputSchema,
} from '@sevenish/core/tournaments/inputSchemas';
import { entrantDetailSchema, entrantSchema } from '@sevenish/core/tournaments/responseSchemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { addPastedEntrants, enterTournament } from '../entries/entering.js';
import { changeEntrant, openCheckIn } from '../entries/entrantChanges.js';
import { loadEntrant, loadManagedEntrant } from '../entries/entrantStore.js';
import { addPlayer, assertRosterOpen, deleteInvite, invitePlayers, removePlayer } from '../entries/players.js';
import { listPresentedEntrants, loadEntrantDetail } from '../entries/presentEntrants.js';
import { seedEntrants } from '../entries/seeding.js';
import { reinstateEntrant, withdrawEntrant } from '../entries/withdrawal.js';
import { addReadRoute, addWriteRoute } from './routeBuilders.js';

const entrantParams = { entrantId: idSchema };
const playerRoute = { path: '/entrants/:entrantId/players/:userId', params: { ...entrantParams, userId: idSchema } };

export function registerEntrantRoutes(app) {
    addReadRoute(app, {
        path: '/entrants',
        summary: 'List the entrants and the waitlist by seed',
        response: createPageSchema(entrantSchema),
        read: async (context, tournament, { user }) =>
            createSinglePage(await listPresentedEntrants(context, tournament, user)),
    });

    addWriteRoute(app, {
        path: '/entrants',
        summary: 'Enter as a player or as the captain of a team',
        body: entryInputSchema,
        response: entrantDetailSchema,
        write: async (tx, tournament, { user, body }) =>
            loadEntrantDetail(tx, tournament, user, await enterTournament(tx, tournament, user, body)),
    });

    addWriteRoute(app, {
        path: '/pasted-entrants',
        summary: 'Add entrants who are not in the app',
        isHostOnly: true,
        body: pastedEntrantsInputSchema,
        write: (tx, tournament, { user, body }) => addPastedEntrants(tx, tournament, user, body),
    });

    addWriteRoute(app, {
        path: '/seeding',
        summary: 'Seed the entrants by level or by lot',
        isHostOnly: true,
        body: seedingInputSchema,
        write: (tx, tournament, { body }) => seedEntrants(tx, tournament, body.method),
    });

    addWriteRoute(app, {
        path: '/check-in',
        summary: 'Open check-in, or check everyone in',
        isHostOnly: true,
        body: checkInInputSchema,
        write: (tx, tournament, { user, body }) => openCheckIn(tx, tournament, user, body),
    });

    addReadRoute(app, {
        path: '/entrants/:entrantId',
        summary: 'Get an entrant and its players',
        params: entrantParams,
        response: entrantDetailSchema,
        read: (context, tournament, { user, params }) => loadEntrantDetail(context, tournament, user, params.entrantId),
    });

    addWriteRoute(app, {
        method: 'PATCH',
        path: '/entrants/:entrantId',
        summary: "Change an entrant's name, venue, captain, seed or check-in",
        params: entrantParams,
        body: entrantChangeSchema,
        async write(tx, tournament, { user, params, body }) {
            const entrant = await loadManagedEntrant(tx, tournament, user, params.entrantId);
            await changeEntrant(tx, tournament, user, entrant, body);
        },
    });

    addWriteRoute(app, {
        path: '/entrants/:entrantId/withdraw',
        summary: 'Withdraw an entrant',
        params: entrantParams,
        async write(tx, tournament, { user, params }) {
            const entrant = await loadManagedEntrant(tx, tournament, user, params.entrantId);
            await withdrawEntrant(tx, tournament, entrant, user.id);
        },
    });

    addWriteRoute(app, {
        path: '/entrants/:entrantId/reinstate',
        summary: 'Undo a withdrawal',
        isHostOnly: true,
        params: entrantParams,
        async write(tx, tournament, { user, params }) {
            await reinstateEntrant(tx, tournament, user, await loadEntrant(tx, tournament, params.entrantId));
        },
    });

    addWriteRoute(app, {
        path: '/entrants/:entrantId/invites',
        summary: 'Invite players to a team',
        params: entrantParams,
        body: teamInvitesInputSchema,
        async write(tx, tournament, { user, params, body }) {
            const entrant = await loadManagedEntrant(tx, tournament, user, params.entrantId);
            await invitePlayers(tx, tournament, user, entrant, body.userIds);
        },
    });

    addWriteRoute(app, {
        ...playerRoute,
        method: 'PUT',
        summary: 'Accept a team invite, or place an attendee in a team',
        async write(tx, tournament, { user, params }) {
            await addPlayer(tx, tournament, user, await loadEntrant(tx, tournament, params.entrantId), params.userId);
        },
    });

    addWriteRoute(app, {
        ...playerRoute,
        method: 'DELETE',
        summary: 'Remove a player or an invite from a team',
        async write(tx, tournament, { user, params: { entrantId, userId } }) {
            const entrant =
                userId === user.id
                    ? await loadEntrant(tx, tournament, entrantId)
                    : await loadManagedEntrant(tx, tournament, user, entrantId);
            assertRosterOpen(tournament, entrant);
            await deleteInvite(tx, entrant, userId);
            await removePlayer(tx, tournament, entrant, userId);
        },
    });
}
