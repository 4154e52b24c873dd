import { sql } from 'kysely';
import { z } from 'zod';
import { loadPersonLookup } from '../../accounts/users.js';
import { fetchPage } from '../../platform/database/pagination.js';

// Dated tasks come first, soonest first. Undated and then finished tasks follow, newest first.
const SORT_RANK = sql`CASE WHEN status = 'done' THEN 2 WHEN due_at IS NULL THEN 1 ELSE 0 END`;
const SORT_VALUE = sql`CASE WHEN ${SORT_RANK} = 0 THEN date_part('epoch', due_at)::bigint ELSE -seq END`;
const TASK_ORDER = {
    columns: [SORT_RANK, SORT_VALUE, 'seq'],
    getPosition: (task) => [task.sortRank, task.sortValue, task.seq],
    positionSchemas: [z.int32(), z.int(), z.int()],
};

const isOverdue = (context) => sql`((status <> 'done' AND due_at < ${context.clock.getNow()}) IS TRUE)`;

const getFilterConditions = (context, viewerId) => ({
    all: sql`true`,
    unfinished: sql`status <> 'done'`,
    mine: sql`status <> 'done' AND assignee_id = ${viewerId}`,
    overdue: isOverdue(context),
    done: sql`status = 'done'`,
});

export const selectTasks = (context) =>
    context.db.selectFrom('tasks').selectAll().select(isOverdue(context).as('isOverdue'));

export async function presentTasks(context, tasks) {
    const assigneeIds = tasks.map((task) => task.assigneeId);
    const getPerson = await loadPersonLookup(context, assigneeIds);
    return tasks.map((task) => ({ ...task, assignee: task.assigneeId ? getPerson(task.assigneeId) : null }));
}

export async function listTasks(context, viewerId, groupId, { filter, ...pageQuery }) {
    const tasks = selectTasks(context)
        .select([SORT_RANK.as('sortRank'), SORT_VALUE.as('sortValue')])
        .where('groupId', '=', groupId)
        .where(getFilterConditions(context, viewerId)[filter]);
    const page = await fetchPage(tasks, TASK_ORDER, pageQuery);
    return { ...page, items: await presentTasks(context, page.items) };
}

export async function countOverdueTasks(context, groupId) {
    const { count } = await context.db
        .selectFrom('tasks')
        .select((eb) => eb.fn.countAll().as('count'))
        .where('groupId', '=', groupId)
        .where(isOverdue(context))
        .executeTakeFirstOrThrow();
    return count;
}
