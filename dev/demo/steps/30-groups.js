import { DAY_MS, HOUR_MS } from '@sevenish/core/common/durations';
import { isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { DEMO_GROUPS, JOIN_REQUEST_NOTES } from '../content/groups.js';

const HISTORY_MS = 120 * DAY_MS;
const GROUP_DEFAULTS = { type: 'public', minAge: 18, maxAge: 99, maxMembers: 40 };

/** Returns the group's members, leader first. Generated members who list its hobby are preferred. */
function pickMembers({ accounts, adults, minors, random }, definition) {
    const { leaderKey, accountKeys = [], joinerCount, hobbyName } = definition;
    const hasHobby = (member) => member.user.hobbies.some((hobby) => hobby.name === hobbyName);
    const population = leaderKey === 'teen' ? minors : adults;
    const candidates = random
        .pickMany(population, population.length)
        .filter((member) => isWithinAgeRange(definition, member.user.birthDate, new Date()))
        .sort((left, right) => hasHobby(right) - hasHobby(left));
    const leader = leaderKey ? accounts[leaderKey] : candidates.shift();
    return [leader, ...accountKeys.map((key) => accounts[key]), ...candidates.slice(0, joinerCount)];
}

async function seedGroup(definition, members) {
    const [leader, ...joiners] = members;
    const { id } = await leader.post('/groups', { ...definition, hobby: { name: definition.hobbyName } });
    for (const joiner of joiners) {
        await joiner.post(`/groups/${id}/join`);
        if (definition.type !== 'public') {
            await leader.post(`/groups/${id}/members/${joiner.id}/approve`);
        }
    }
    return { ...(await leader.get(`/groups/${id}`)), leader, members };
}

async function seedJoinRequests(group, adults) {
    const requesters = adults.filter((adult) => !group.members.includes(adult));
    for (const [index, note] of JOIN_REQUEST_NOTES.entries()) {
        await requesters[index].post(`/groups/${group.id}/join`, { note });
    }
}

/** Returns `groups` by DEMO_GROUPS key: each is the API's group, with `leader` and `members` (leader first) as ApiClients. */
export async function seed(demo) {
    const { server, accounts, adults } = demo;
    server.clock.advanceBy(-HISTORY_MS);
    const entries = Object.entries(DEMO_GROUPS).map(async ([key, fields]) => {
        const definition = { ...GROUP_DEFAULTS, ...fields };
        return [key, await seedGroup(definition, pickMembers(demo, definition))];
    });
    const groups = Object.fromEntries(await Promise.all(entries));
    await accounts.member.post(`/groups/${groups.tennis.id}/members/${accounts.partner.id}/promote`);

    server.clock.advanceBy(HISTORY_MS - 3 * HOUR_MS);
    await seedJoinRequests(groups.tennis, adults);
    await accounts.partner.post(`/groups/${groups.photography.id}/invites`, { userIds: [accounts.member.id] });
    await accounts.member.put(`/groups/${groups.tennis.id}/link`, { isEnabled: true });
    return { groups };
}
