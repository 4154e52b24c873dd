/** Appends to a group's log in the caller's transaction. `data` holds ids and figures, never a member's name. */
export async function writeLogEntry(tx, { groupId, actorId, action, targetId = null, data = {} }) {
    await tx.db
        .insertInto('logEntries')
        .values({ groupId, actorId, action, targetId, data: JSON.stringify(data), at: tx.clock.getNow() })
        .execute();
}
