import { taskChangeSchema, taskFilterSchema, taskInputSchema, taskSchema } from '@sevenish/core/business/taskSchemas';
import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { runInTransaction } from '../../platform/database/transactions.js';
import { loadBusinessGroup } from '../access.js';
import { listTasks } from './taskLists.js';
import { createTask, deleteTask, loadTask, updateTask } from './tasks.js';

export function registerTaskRoutes(app) {
    app.get(
        '/groups/:id/tasks',
        {
            schema: {
                summary: "List a business group's tasks",
                params: idParamsSchema,
                querystring: pageQuerySchema.extend({ filter: taskFilterSchema.default('all') }),
                response: { 200: createPageSchema(taskSchema) },
            },
        },
        async ({ context, user, params, query }) => {
            const group = await loadBusinessGroup(context, user.id, params.id, 'manageTasks');
            return listTasks(context, user.id, group.id, query);
        },
    );

    app.post(
        '/groups/:id/tasks',
        {
            schema: {
                summary: 'Create a task',
                params: idParamsSchema,
                body: taskInputSchema,
                response: { 200: taskSchema },
            },
        },
        ({ context, user, params, body }) =>
            runInTransaction(context, (tx) => createTask(tx, user.id, params.id, body)),
    );

    app.get(
        '/tasks/:id',
        { schema: { summary: 'Get a task', params: idParamsSchema, response: { 200: taskSchema } } },
        ({ context, user, params }) => loadTask(context, user.id, params.id),
    );

    app.patch(
        '/tasks/:id',
        {
            schema: {
                summary: 'Edit, assign or complete a task',
                params: idParamsSchema,
                body: taskChangeSchema,
                response: { 200: taskSchema },
            },
        },
        ({ context, user, params, body }) =>
            runInTransaction(context, (tx) => updateTask(tx, user.id, params.id, body)),
    );

    app.delete(
        '/tasks/:id',
        { schema: { summary: 'Delete a task', params: idParamsSchema, response: { 200: emptySchema } } },
        async ({ context, user, params }) => {
            await runInTransaction(context, (tx) => deleteTask(tx, user.id, params.id));
            return {};
        },
    );
}
