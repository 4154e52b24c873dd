import { listHobbiesOfUsers } from '../accounts/hobbies.js';

/** Loads the hobbies of `userIds` in one query. Returns a function that splits one user's hobbies by the viewer's. */
export async function loadHobbyComparison(context, viewerId, userIds) {
    const hobbies = await listHobbiesOfUsers(context, [viewerId, ...userIds]);
    const listHobbies = (userId) => hobbies.filter((hobby) => hobby.userId === userId);
    const viewerHobbyIds = new Set(listHobbies(viewerId).map((hobby) => hobby.id));
    return (userId) => ({
        sharedHobbies: listHobbies(userId).filter((hobby) => viewerHobbyIds.has(hobby.id)),
        otherHobbies: listHobbies(userId).filter((hobby) => !viewerHobbyIds.has(hobby.id)),
    });
}
