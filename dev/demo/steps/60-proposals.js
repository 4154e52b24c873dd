import { castVote, castVotes } from '../../client/proposals.js';
import { getDemoTime } from '../city.js';
import { buildDemoOption } from '../content/meetupOptions.js';

const createProposal = (proposer, { threadId }, input) => proposer.post(`/threads/${threadId}/proposals`, input);

/** The main member's own proposal, with a counter-option and a clear leader to pick. */
async function seedPoll(group) {
    const { leader, members } = group;
    const { id } = await createProposal(leader, group, {
        title: 'Club doubles',
        capacity: 8,
        options: [buildDemoOption('redland', 6, '19:00'), buildDemoOption('redland', 7, '19:00')],
    });
    const proposal = await members[1].post(`/proposals/${id}/options`, buildDemoOption('canford', 8, '10:00'));
    await castVotes(members.slice(2, 4), proposal, 'yes', 0);
    await castVotes(members.slice(4, 6), proposal, 'no', 0);
    await castVotes(members.slice(4, 9), proposal, 'yes', 1);
    await castVote(members[1], proposal, 'maybe', 1);
    await castVote(members[9], proposal, 'yes', 2);
    return proposal;
}

/** One yes short of its threshold, so that the main member's vote publishes it. */
async function seedThreshold(group) {
    const proposal = await createProposal(group.leader, group, {
        title: 'Extra game',
        durationMinutes: 60,
        capacity: 10,
        options: [buildDemoOption('ashtonGate', 9, '18:00')],
        threshold: { yesCount: 8, deadlineAt: getDemoTime(7, '18:00') },
    });
    await castVotes(group.members.slice(2, 8), proposal);
    await castVotes(group.members.slice(8, 10), proposal, 'maybe');
    return proposal;
}

async function seedAgreedMeetup(member, friend) {
    const proposal = await createProposal(member, friend.bond, {
        title: 'Chess rematch',
        hobby: { name: 'Chess' },
        options: [buildDemoOption('watershed', 3, '12:30')],
    });
    return castVote(friend.member, proposal);
}

async function seedBondRequest(member, adults) {
    const { items } = await member.get('/discover', { hobby: 'Tennis' });
    const strangerIds = items.filter(({ bond }) => bond === null).map(({ id }) => id);
    const requester = adults.findLast(({ id }) => strangerIds.includes(id));
    return requester.post('/bond-proposals', {
        addresseeId: member.id,
        note: "I'm new to Bristol and a bit rusty. I can book the court.",
        hobby: { name: 'Tennis' },
        options: [buildDemoOption('canford', 11, '19:00'), buildDemoOption('canford', 13, '19:00')],
    });
}

/** Returns `proposals`: poll, threshold, pair and agreed. */
export async function seed({ accounts, adults, bonds, groups }) {
    const chessFriend = bonds.friends.find(({ hobbyName }) => hobbyName === 'Chess');
    const [poll, threshold, pair, agreed] = await Promise.all([
        seedPoll(groups.tennis),
        seedThreshold(groups.fiveASide),
        createProposal(accounts.partner, bonds.partner, {
            title: 'The rematch',
            hobby: { name: 'Tennis' },
            options: [buildDemoOption('redland', 1, '17:00'), buildDemoOption('redland', 5, '17:00')],
        }),
        seedAgreedMeetup(accounts.member, chessFriend),
        seedBondRequest(accounts.member, adults),
    ]);
    return { proposals: { poll, threshold, pair, agreed } };
}
