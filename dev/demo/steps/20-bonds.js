import { DAY_MS, HOUR_MS } from '@sevenish/core/common/durations';
import { createBond } from '../../client/bonds.js';

const BOND_HISTORY_MS = 120 * DAY_MS;

const INCOMING_REQUESTS = [
    { hobbyName: 'Hiking', hoursAgo: 50, note: '' },
    { hobbyName: 'Chess', hoursAgo: 20, note: 'I play most Sundays at the harbourside café. Loser buys the coffee?' },
    { hobbyName: 'Tennis', hoursAgo: 2, note: 'My usual partner has moved away. Up for a set one evening?' },
];

/**
 * Returns `bonds`: the main member's bonds with `partner`, `organiser` and `coach`, and their `friends` as
 * `{ member, bond, hobbyName }`. Also `requesters`, whose requests to the main member are pending.
 */
export async function seed({ server, accounts, adults, minors }) {
    const { member, partner, organiser, coach, teen } = accounts;
    // Later steps fill groups from the start of `adults`, so these are taken from its end.
    const strangers = [...adults];
    const takeStranger = (hobbyName) => {
        const index = strangers.findLastIndex(({ user }) => user.hobbies.some((hobby) => hobby.name === hobbyName));
        return strangers.splice(index, 1)[0];
    };
    const createDatedBond = (requester, addressee) => {
        server.clock.advanceBy(2 * DAY_MS);
        return createBond(requester, addressee);
    };

    server.clock.advanceBy(-BOND_HISTORY_MS);
    await member.post('/blocks', { blockedId: strangers.pop().id });
    const friends = [];
    for (const hobbyName of ['Chess', 'Hiking', 'Football', 'Tennis']) {
        const friend = takeStranger(hobbyName);
        friends.push({ member: friend, hobbyName, bond: await createDatedBond(friend, member) });
    }
    const bonds = {
        friends,
        coach: await createDatedBond(coach, member),
        organiser: await createDatedBond(organiser, member),
        partner: await createDatedBond(partner, member),
    };
    await createDatedBond(takeStranger('Running'), partner);
    await createDatedBond(takeStranger('Football'), organiser);
    await createDatedBond(takeStranger('Padel'), coach);
    await createDatedBond(minors[0], teen);

    const requesters = [];
    for (const { hobbyName, hoursAgo, note } of INCOMING_REQUESTS) {
        server.clock.setNow(Date.now() - hoursAgo * HOUR_MS);
        const requester = takeStranger(hobbyName);
        await requester.post('/bonds', { addresseeId: member.id, note });
        requesters.push(requester);
    }
    await member.post('/bonds', { addresseeId: takeStranger('Football').id, note: 'We are one short on Tuesdays.' });
    await minors[1].post('/bonds', { addresseeId: teen.id });
    return { bonds, requesters };
}
