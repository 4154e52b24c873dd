import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { formatDistance, getDistanceKm } from '@sevenish/core/places/distance';
import { sql } from 'kysely';
import { presentHobby } from '../accounts/hobbies.js';
import { getHomePoint, PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { loadGroup } from './groupAccess.js';
import { selectInvitesTo } from './invites/openInvites.js';
import { isBanInForce } from './joining.js';
import { isMemberVisibleTo } from './memberVisibility.js';

const PREVIEW_MEMBER_COUNT = 6;

// The leader and the longest-serving members, so the cost is the same for a group of any size.
const PREVIEW_MEMBERSHIPS = sql`(
    (SELECT user_id, is_listed, joined_at FROM memberships
        WHERE group_id = groups.id AND status = 'active' AND role = 'leader')
    UNION
    (SELECT user_id, is_listed, joined_at FROM memberships
        WHERE group_id = groups.id AND status = 'active' ORDER BY joined_at LIMIT ${PREVIEW_MEMBER_COUNT})
)`.as('memberships');

// LIMIT keeps this an index lookup. With a plain join, the planner hashes all of `users` for one page.
const PREVIEW_USER = sql`(SELECT * FROM users WHERE id = memberships.user_id LIMIT 1)`.as('users');

const listPreviewMembers = (context, viewerId, groupIds) =>
    context.db
        .selectFrom('groups')
        .crossJoinLateral(PREVIEW_MEMBERSHIPS)
        .crossJoinLateral(PREVIEW_USER)
        .select(['groups.id as groupId', ...PERSON_COLUMNS])
        .where(isAnyOf('groups.id', groupIds))
        .where(isMemberVisibleTo(context, viewerId))
        .orderBy('memberships.joinedAt')
        .execute();

async function countRequestsByGroupId(context, groups) {
    const managedGroupIds = groups.filter((group) => hasPermission(group.role, 'manageMembers')).map(({ id }) => id);
    if (managedGroupIds.length === 0) {
        return new Map();
    }
    const rows = await context.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select((eb) => ['groupId', eb.fn.countAll().as('requestCount')])
        .where(isAnyOf('groupId', managedGroupIds))
        .where((eb) => eb.and({ status: 'requested', isActive: true }))
        .groupBy('groupId')
        .execute();
    return new Map(rows.map((row) => [row.groupId, row.requestCount]));
}

function presentGroup(user, group, { previewMembers, invite, requestCount }) {
    const point = { lat: group.lat, lng: group.lng };
    const leader = previewMembers.find((person) => person.id === group.leaderId) ?? null;
    const isBanned = isBanInForce(group, invite);
    const isInvited = Boolean(invite) && !group.role && !isBanned;
    return {
        ...group,
        point,
        hobby: presentHobby(group),
        distanceLabel: formatDistance(getDistanceKm(getHomePoint(user), point)),
        coverUrl: getFileUrl(group.coverFileId),
        leader,
        leaderId: leader?.id ?? null,
        previewMembers,
        isBanned,
        membershipStatus: isInvited ? 'invited' : group.membershipStatus,
        threadId: group.role ? group.threadId : null,
        requestCount,
    };
}

/** Converts rows of selectGroups to groupSchema for the viewer `user`, in a fixed number of queries. */
export async function presentGroups(context, user, groups) {
    const groupIds = groups.map((group) => group.id);
    const members = await listPreviewMembers(context, user.id, groupIds);
    const invites = await selectInvitesTo(context, user.id).selectAll().orderBy('createdAt', 'desc').execute();
    const requestCounts = await countRequestsByGroupId(context, groups);
    return groups.map((group) =>
        presentGroup(user, group, {
            previewMembers: members.filter((member) => member.groupId === group.id).map(presentPerson),
            invite: invites.find((invite) => invite.groupId === group.id),
            requestCount: requestCounts.get(group.id) ?? 0,
        }),
    );
}

export async function loadPresentedGroup(context, user, groupId) {
    const [group] = await presentGroups(context, user, [await loadGroup(context, user.id, groupId)]);
    return group;
}
