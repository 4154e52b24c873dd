import { mapQuerySchema, mapResultSchema } from '@sevenish/core/map/schemas';
import { listMapItems } from './mapItems.js';

export function registerMapRoutes(app) {
    app.get(
        '/map',
        {
            schema: {
                summary: 'List the nearest groups and events, around home by default',
                querystring: mapQuerySchema,
                response: { 200: mapResultSchema },
            },
        },
        ({ context, user, query }) => listMapItems(context, user, query),
    );
}
