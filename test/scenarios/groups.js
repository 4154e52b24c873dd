import { CITY_CENTER, createMember, createMembers } from './members.js';

/** Returns a valid body for POST /groups. `hobby` is a name. */
const buildGroupInput = ({ hobby = 'Tennis', ...overrides } = {}) => ({
    name: 'Harbour Tennis',
    description: 'Friendly doubles after work.',
    hobby: { name: hobby },
    type: 'public',
    point: CITY_CENTER,
    areaLabel: 'Harbourside',
    minAge: 18,
    maxAge: 99,
    maxMembers: 100,
    ...overrides,
});

/** Returns the new group as its leader sees it, with `id` and `threadId`. */
export const createGroup = (leader, overrides) => leader.post('/groups', buildGroupInput(overrides));

export const joinGroup = (member, group, body) => member.post(`/groups/${group.id}/join`, body);

/** `action` is approve, decline, remove, ban, unban, uninvite, promote, demote or make-leader. */
export const manageMember = (organiser, group, member, action) =>
    organiser.post(`/groups/${group.id}/members/${member.id}/${action}`);

/** Makes `members` active in a group of any type, in order. */
export async function addMembers(leader, group, members) {
    for (const member of members) {
        const { membershipStatus } = await joinGroup(member, group);
        if (membershipStatus === 'requested') {
            await manageMember(leader, group, member, 'approve');
        }
    }
}

/** Returns `{ group, leader, members }` with `memberCount` members besides the leader. */
export async function createGroupWithMembers(server, memberCount, overrides) {
    const leader = await createMember(server, { displayName: 'Lena Leader' });
    const members = await createMembers(server, memberCount);
    const group = await createGroup(leader, overrides);
    await addMembers(leader, group, members);
    return { group, leader, members };
}

/** Returns a single-use invite: `{ code, url, expiresAt }`. */
export const createGroupInvite = (organiser, group) =>
    organiser.post('/invites', { targetKind: 'group', targetId: group.id });

export const acceptInvite = (member, invite) => member.post(`/invites/${invite.code}/accept`);

export const readGroup = (viewer, group) => viewer.get(`/groups/${group.id}`);

/** Returns the ids on the first page of the member list that `viewer` gets. */
export async function listMemberIds(viewer, group, params) {
    const { items } = await viewer.get(`/groups/${group.id}/members`, params);
    return items.map((member) => member.person.id);
}
