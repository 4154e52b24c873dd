import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { isAnyOf } from '../../platform/database/expressions.js';
import { createSinglePage } from '../../platform/database/pagination.js';
import { loadMemberPresenter } from '../members.js';
import { decryptCursor, encryptCursor } from './cursor.js';
import { findTopMatches } from './findTopMatches.js';

const listHobbiesRarestFirst = (context, userId) =>
    context.db
        .selectFrom('userHobbies')
        .innerJoin('hobbies', 'hobbies.id', 'userHobbies.hobbyId')
        .leftJoin('hobbyMemberCounts', 'hobbyMemberCounts.hobbyNumber', 'hobbies.number')
        .select(['hobbies.number', 'hobbies.key'])
        .where('userHobbies.userId', '=', userId)
        .orderBy('hobbyMemberCounts.memberCount', (order) => order.asc().nullsFirst())
        .execute();

async function loadMembers(context, viewer, userIds) {
    const [users, presentMember] = await Promise.all([
        context.db.selectFrom('users').selectAll().where(isAnyOf('id', userIds)).where('isActive', '=', true).execute(),
        loadMemberPresenter(context, viewer, userIds),
    ]);
    return users.sort((left, right) => userIds.indexOf(left.id) - userIds.indexOf(right.id)).map(presentMember);
}

/** `hobby` must be one of the viewer's own. `levels` apply to that hobby, or without one to any shared hobby. */
export async function discoverMembers(context, viewer, { radiusKm, hobby, levels, freeTimes, cursor, limit }) {
    const position = cursor ? decryptCursor(context, viewer.id, cursor) : null;
    const hobbies = await listHobbiesRarestFirst(context, viewer.id);
    const requiredHobby = hobby && hobbies.find(({ key }) => key === describeHobby(hobby).key);
    if (hobby && !requiredHobby) {
        return createSinglePage([]);
    }
    const matches = await findTopMatches(context, {
        viewer,
        now: context.clock.getNow(),
        hobbyNumbers: hobbies.map(({ number }) => number),
        requiredHobbyNumber: requiredHobby?.number,
        radiusMeters: radiusKm * 1000,
        levels,
        freeTimes,
        position,
        limit: limit + 1,
    });
    const userIds = matches.slice(0, limit).map((match) => match.userId);
    return {
        items: await loadMembers(context, viewer, userIds),
        nextCursor: matches.length > limit ? encryptCursor(context, viewer.id, matches[limit - 1]) : null,
    };
}
