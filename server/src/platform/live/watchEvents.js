import { commonRefusals } from '@sevenish/core/common/refusals';
import { idSchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';

const MAX_WATCHED_PATH_COUNT = 100;

const watchSchema = z.object({ resource: z.string().max(40), id: idSchema });

async function watchResource(context, connection, { resource, id }) {
    const canWatch = context.registry.getEntries('watchableResources')[resource];
    if (!canWatch || !(await canWatch(context, connection.userId, id))) {
        throw commonRefusals.notFound();
    }
    if (connection.watchedPaths.size >= MAX_WATCHED_PATH_COUNT) {
        throw commonRefusals.rateLimited(`A socket can watch at most ${MAX_WATCHED_PATH_COUNT} resources.`);
    }
    context.connections.watchPath(connection, `/${resource}/${id}`);
    connection.sendEvent({ type: 'resource.watching', resource, id });
}

function unwatchResource(context, connection, { resource, id }) {
    context.connections.unwatchPath(connection, `/${resource}/${id}`);
}

export const watchSocketEvents = {
    'resource.watch': { schema: watchSchema, handle: watchResource },
    'resource.unwatch': { schema: watchSchema, handle: unwatchResource },
};
