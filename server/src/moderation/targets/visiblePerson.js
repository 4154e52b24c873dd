import { loadMember } from '../../people/members.js';

/** Returns the member `userId` if `viewer` may open their profile, and null otherwise. */
export async function findVisiblePerson(context, viewer, userId) {
    try {
        return await loadMember(context, viewer, userId);
    } catch (error) {
        if (error.status === 404) {
            return null;
        }
        throw error;
    }
}
