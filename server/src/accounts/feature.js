import { registerProfileRoutes } from './profileRoutes.js';
import { closeEndedConnections } from './sessions.js';
import { registerSignInRoutes } from './signInRoutes.js';

export const accountsFeature = {
    routes: [registerSignInRoutes, registerProfileRoutes],
    busTopics: {
        'sessions.ended': (context, { userId }) =>
            closeEndedConnections(context, [...context.connections.getByUserId(userId)]),
    },
    hooks: {
        'bus.reconnected': (context) => closeEndedConnections(context, context.connections.listAll()),
    },
    expiringTables: ['oneTimeCodes', 'socketTickets'],
};
