import { emptySchema } from '@sevenish/core/common/schemas';
import { registerAppLinkRoutes } from './appLinkRoutes.js';
import { liveBusTopics } from './live/liveUpdates.js';
import { registerSocketRoutes } from './live/socketRoutes.js';
import { watchSocketEvents } from './live/watchEvents.js';
import { registerSystemRoutes } from './systemRoutes.js';

async function deleteExpiredRows(context) {
    for (const tableName of context.registry.listSections('expiringTables').flat()) {
        await context.db.deleteFrom(tableName).where('expiresAt', '<=', context.clock.getNow()).execute();
    }
}

export const platformFeature = {
    routes: [registerSystemRoutes, registerAppLinkRoutes, registerSocketRoutes],
    socketEvents: {
        ping: { schema: emptySchema, handle: (context, connection) => connection.sendEvent({ type: 'pong' }) },
        ...watchSocketEvents,
    },
    busTopics: liveBusTopics,
    jobs: { deleteExpiredRows: { run: deleteExpiredRows, cron: '*/15 * * * *' } },
    expiringTables: ['quotaUses', 'idempotencyKeys'],
};
