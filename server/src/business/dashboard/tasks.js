import { businessRefusals } from '@sevenish/core/business/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { hasPermission, ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { writeLogEntry } from '../../groups/logEntries.js';
import { listMemberIds, selectActiveMembers } from '../../groups/memberships.js';
import { sendNotice, withdrawNotices } from '../../notices/sendNotice.js';
import { invalidateForUsers } from '../../platform/live/liveUpdates.js';
import { loadBusinessGroup, lockBusinessGroup } from '../access.js';
import { presentTasks, selectTasks } from './taskLists.js';

const getCollapseKey = (task) => `task:${task.id}`;

async function loadTaskRow(context, taskId) {
    const task = await selectTasks(context).where('id', '=', taskId).executeTakeFirst();
    if (!task) {
        throw commonRefusals.notFound();
    }
    return task;
}

const presentTask = async (context, task) => (await presentTasks(context, [task]))[0];

export async function loadTask(context, userId, taskId) {
    const task = await loadTaskRow(context, taskId);
    await loadBusinessGroup(context, userId, task.groupId, 'manageTasks');
    return presentTask(context, task);
}

/** Takes the group's lock, which serialises changes to its tasks, and then reads the task. */
async function lockTask(tx, userId, taskId) {
    const { groupId } = await loadTaskRow(tx, taskId);
    await lockBusinessGroup(tx, userId, groupId, 'manageTasks');
    return loadTaskRow(tx, taskId);
}

async function logTaskAction(tx, task, actorId, action) {
    const { groupId, title, status, assigneeId } = task;
    const data = { subjectId: assigneeId, title, status };
    await writeLogEntry(tx, { groupId, actorId, action, targetId: task.id, data });
    await invalidateForUsers(tx, await listMemberIds(tx, groupId, 'manageTasks'), [`/groups/${groupId}`]);
}

async function assertAssignable(tx, groupId, assigneeId) {
    const team = selectActiveMembers(tx, groupId, ROLES_BY_PERMISSION.manageTasks);
    if (assigneeId && !(await team.where('users.id', '=', assigneeId).executeTakeFirst())) {
        throw businessRefusals.notAssignable();
    }
}

/** Logs and announces the new `assigneeId` of `task`. */
async function recordAssignment(tx, task, actorId) {
    const { groupId, title, assigneeId } = task;
    const collapseKey = getCollapseKey(task);
    await withdrawNotices(tx, { collapseKey });
    if (!assigneeId) {
        await logTaskAction(tx, task, actorId, 'task.unassigned');
        return;
    }
    await logTaskAction(tx, task, actorId, 'task.assigned');
    await sendNotice(tx, {
        userIds: [assigneeId],
        kind: 'task.assigned',
        actorId,
        data: { groupId, title },
        collapseKey,
    });
}

export async function createTask(tx, actorId, groupId, input) {
    await lockBusinessGroup(tx, actorId, groupId, 'manageTasks');
    await assertAssignable(tx, groupId, input.assigneeId);
    const { id } = await tx.db
        .insertInto('tasks')
        .values({ ...input, groupId })
        .returning('id')
        .executeTakeFirstOrThrow();
    const task = await loadTaskRow(tx, id);
    await logTaskAction(tx, task, actorId, 'task.created');
    if (task.assigneeId) {
        await recordAssignment(tx, task, actorId);
    }
    return presentTask(tx, task);
}

export async function updateTask(tx, actorId, taskId, changes) {
    const previous = await lockTask(tx, actorId, taskId);
    if (changes.assigneeId !== previous.assigneeId) {
        await assertAssignable(tx, previous.groupId, changes.assigneeId);
    }
    if (Object.keys(changes).length > 0) {
        await tx.db.updateTable('tasks').set(changes).where('id', '=', taskId).execute();
    }
    const task = await loadTaskRow(tx, taskId);
    if (task.title !== previous.title || task.dueAt?.getTime() !== previous.dueAt?.getTime()) {
        await logTaskAction(tx, task, actorId, 'task.edited');
    }
    if (task.assigneeId !== previous.assigneeId) {
        await recordAssignment(tx, task, actorId);
    }
    if (task.status !== previous.status) {
        await logTaskAction(tx, task, actorId, 'task.statusChanged');
    }
    return presentTask(tx, task);
}

export async function deleteTask(tx, actorId, taskId) {
    const task = await lockTask(tx, actorId, taskId);
    await tx.db.deleteFrom('tasks').where('id', '=', taskId).execute();
    await withdrawNotices(tx, { collapseKey: getCollapseKey(task) });
    await logTaskAction(tx, task, actorId, 'task.deleted');
}

/** Unassigns the unfinished tasks of a member who has left the staff. */
export async function releaseTasks(tx, { groupId, userId, role, status }) {
    if (status === 'active' && hasPermission(role, 'manageTasks')) {
        return;
    }
    const tasks = await tx.db
        .updateTable('tasks')
        .set({ assigneeId: null })
        .where((eb) => eb.and({ groupId, assigneeId: userId }))
        .where('status', '<>', 'done')
        .returningAll()
        .execute();
    for (const task of tasks) {
        await recordAssignment(tx, task, null);
    }
}
