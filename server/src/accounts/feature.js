import { registerEmailChangeRoutes } from './emailChangeRoutes.js';
import { registerProfileRoutes } from './profileRoutes.js';
import { registerSessionRoutes } from './sessionRoutes.js';
import { closeEndedConnections } from './sessions.js';
import { registerSignInRoutes } from './signInRoutes.js';

export const accountsFeature = {
    routes: [registerSignInRoutes, registerProfileRoutes, registerEmailChangeRoutes, registerSessionRoutes],
    busTopics: {
        'sessions.ended': (context, { userId }) =>
            closeEndedConnections(context, [...context.connections.getByUserId(userId)]),
    },
    hooks: {
        'bus.reconnected': (context) => closeEndedConnections(context, context.connections.listAll()),
    },
    expiringTables: ['oneTimeCodes', 'socketTickets'],
};
