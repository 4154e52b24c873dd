import { emptySchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { runInTransaction } from '../../platform/database/transactions.js';
import { leaveOwnThread } from './ownThread.js';

export function registerEventThreadRoutes(app) {
    app.post(
        '/event-threads/:id/leave',
        {
            schema: {
                summary: 'Leave the thread of an event or a series',
                params: idParamsSchema,
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, params }) => {
            await runInTransaction(context, (tx) => leaveOwnThread(tx, user, params.id));
            return {};
        },
    );
}
