import { getPostingRefusal } from '@sevenish/core/chat/permissions';
import { PERSON_COLUMNS, presentPerson } from '../../accounts/users.js';
import { selectActiveThreadMembers } from '../threadAccess.js';

/**
 * Returns a thread's `{ version, membersById }`: who receives its events and who may post. A closed thread has
 * no members. `cachedAudience` (or null) is returned as it is while its version is current.
 */
export async function loadAudience(context, threadId, cachedAudience) {
    const thread = await context.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst();
    if (!thread || thread.closedAt) {
        return { version: null, membersById: new Map() };
    }
    if (thread.audienceVersion === cachedAudience?.version) {
        return cachedAudience;
    }
    const rows = await selectActiveThreadMembers(context, threadId)
        .select([...PERSON_COLUMNS, 'threadMembers.isModerator', 'isListed', 'isSilenced'])
        .orderBy('users.id')
        .execute();
    const hasPartner = rows.length > 1;
    const toMember = (row) => ({
        userId: row.id,
        person: presentPerson(row),
        isModerator: row.isModerator,
        isListed: row.isListed,
        canPost: getPostingRefusal(thread, row, hasPartner) === null,
    });
    return { version: thread.audienceVersion, membersById: new Map(rows.map((row) => [row.id, toMember(row)])) };
}
