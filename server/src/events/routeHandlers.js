import { idParamsSchema, idSchema } from '@sevenish/core/common/schemas';
import { eventSchema } from '@sevenish/core/events/schemas';
import { runInTransaction } from '../platform/database/transactions.js';
import { loadPresentedEvent } from './presentEvents.js';

export const attendeeParamsSchema = idParamsSchema.extend({ userId: idSchema });

/** The route config of a write under /events/:id that many members may send at the same moment. */
export const EVENT_QUEUE_CONFIG = { getQueueKey: ({ params }) => `events/${params.id}` };

/** Returns the options of a route under /events/:id that responds with the event. */
export const buildEventRouteOptions = (summary, schema) => ({
    schema: { summary, params: idParamsSchema, response: { 200: eventSchema }, ...schema },
});

/** Returns a handler that runs `write(tx, request)` in a transaction and responds with the event. */
export const createWriteHandler = (write) => async (request) => {
    await runInTransaction(request.context, (tx) => write(tx, request));
    return loadPresentedEvent(request.context, request.user, request.params.id);
};
