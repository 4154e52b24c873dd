import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { listUserHobbies } from '../../accounts/hobbies.js';
import { createSinglePage } from '../../platform/database/pagination.js';
import { loadMemberPresenter } from '../members.js';
import { decryptCursor, encryptCursor } from './cursor.js';
import { findTopMatches } from './findTopMatches.js';

const getPosition = ({ id, sharedCount, distanceMeters }) => ({ id, sharedCount, distanceMeters });

async function findOwnHobby(context, userId, hobbyName) {
    const hobbies = await listUserHobbies(context, userId);
    return hobbies.find(({ key }) => key === describeHobby(hobbyName).key);
}

/** `query` is discoverQuerySchema. Its `hobby` matches only if it is one of the viewer's own. */
export async function discoverMembers(context, viewer, { hobby, cursor, limit, ...filters }) {
    const position = cursor ? decryptCursor(context, viewer.id, cursor) : null;
    const requiredHobby = hobby ? await findOwnHobby(context, viewer.id, hobby) : null;
    if (hobby && !requiredHobby) {
        return createSinglePage([]);
    }
    const search = { ...filters, hobbyNumber: requiredHobby?.number, position, limit: limit + 1 };
    const matches = await findTopMatches(context, viewer, search);
    const users = matches.slice(0, limit).filter((user) => user.isActive);
    const userIds = users.map((user) => user.id);
    return {
        items: users.map(await loadMemberPresenter(context, viewer, userIds)),
        nextCursor: matches.length > limit ? encryptCursor(context, viewer.id, getPosition(matches[limit - 1])) : null,
    };
}
