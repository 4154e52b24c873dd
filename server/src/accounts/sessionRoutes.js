import { sessionSchema } from '@sevenish/core/accounts/schemas';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { createPageSchema, emptySchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { createSinglePage } from '../platform/database/pagination.js';
import { endSessions, listSessions } from './sessions.js';

export function registerSessionRoutes(app) {
    app.get(
        '/sessions',
        { schema: { summary: 'List signed-in devices', response: { 200: createPageSchema(sessionSchema) } } },
        async ({ context, user, sessionId }) => createSinglePage(await listSessions(context, user.id, sessionId)),
    );

    app.delete(
        '/sessions/:id',
        { schema: { summary: 'Sign a device out', params: idParamsSchema, response: { 200: emptySchema } } },
        async ({ context, user, sessionId, params }) => {
            const sessions = await listSessions(context, user.id, sessionId);
            if (!sessions.some((session) => session.id === params.id)) {
                throw commonRefusals.notFound('That device is already signed out.');
            }
            await endSessions(context, { userId: user.id, sessionId: params.id });
            return {};
        },
    );
}
