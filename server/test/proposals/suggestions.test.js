import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEvent } from '@sevenish/test/scenarios/events';
import { addMembers, createGroup } from '@sevenish/test/scenarios/groups';
import { createMember, getPointKmAway } from '@sevenish/test/scenarios/members';
import { buildOption, createBondedPair, createProposal } from '@sevenish/test/scenarios/proposals';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

const WEEKLY_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'Europe/London',
});

const getSuggestions = (member, threadId) => member.get(`/threads/${threadId}/meetup-suggestions`);

const listPlaceLabels = async (member, threadId) =>
    (await getSuggestions(member, threadId)).places.map(({ label }) => label);

/** Each test uses its own hobby, so that it finds no public event of another test. */
const createPairWithHobby = (hobbyName, partnerProfile) =>
    createBondedPair(server, {
        proposerProfile: { hobbies: ['Yoga', hobbyName] },
        partnerProfile: { hobbies: [hobbyName], ...partnerProfile },
    });

test('suggested times are those at which most of the thread is usually free', async () => {
    const freeTimesByMember = [['tue-evening'], ['tue-evening', 'sat-morning'], ['sun-afternoon']];
    const [leader, ...members] = await Promise.all(
        freeTimesByMember.map((freeTimes) => createMember(server, { freeTimes })),
    );
    const group = await createGroup(leader);
    await addMembers(leader, group, members);
    const { times } = await getSuggestions(leader, group.threadId);
    const labels = times.map(({ at, freeCount }) => `${WEEKLY_TIME_FORMAT.format(new Date(at))}: ${freeCount}`);
    assert.deepEqual([...new Set(labels)], ['Tue 19:00: 2']);
});

test('a plan removes a time from its owner’s suggestions and from nobody else’s', async () => {
    const { proposer, partner, threadId } = await createPairWithHobby('Squash');
    const { at } = (await getSuggestions(proposer, threadId)).times.at(-1);
    await createEvent(partner, { startsAt: at, visibility: 'invited', isHostGoing: true });
    const isSuggestedTo = async (member) =>
        (await getSuggestions(member, threadId)).times.some((time) => time.at === at);
    assert.deepEqual([await isSuggestedTo(proposer), await isSuggestedTo(partner)], [true, false]);
});

test('places that the thread has used precede nearby venues, each listed once', async () => {
    const { proposer, partner, threadId } = await createPairWithHobby('Padel');
    await createEvent(partner, { hobby: 'Padel', venueLabel: 'REDLAND GREEN' });
    await createEvent(partner, { hobby: 'Padel', venueLabel: 'Padel Hub' });
    await createProposal(partner, threadId, { options: [buildOption(3, { label: 'Redland Green' })] });
    assert.deepEqual(await listPlaceLabels(proposer, threadId), ['Redland Green', 'Padel Hub']);
});

test('venues of private events and of other hobbies are not suggested', async () => {
    const { proposer, partner, threadId } = await createPairWithHobby('Chess');
    await createEvent(partner, { hobby: 'Chess', venueLabel: 'My flat', visibility: 'invited' });
    await createEvent(partner, { hobby: 'Football', venueLabel: 'The Downs' });
    assert.deepEqual(await listPlaceLabels(proposer, threadId), []);
});

test('suggested places do not depend on the other member’s home', async () => {
    const homePoint = getPointKmAway(22, 90);
    const { proposer, partner, threadId } = await createPairWithHobby('Badminton', { homePoint });
    await createEvent(partner, { hobby: 'Badminton', venueLabel: 'Village hall', point: homePoint });
    await createEvent(partner, { hobby: 'Badminton', venueLabel: 'City hall' });
    assert.deepEqual(await listPlaceLabels(proposer, threadId), ['City hall']);
});

test('someone outside the thread gets no suggestions', async () => {
    const { threadId } = await createBondedPair(server);
    await assert.rejects(getSuggestions(await createMember(server), threadId), { status: 404 });
});

test('suggestions for a bond request ignore the free times of a member who is not discoverable', async () => {
    const freeTimes = ['tue-evening'];
    const viewer = await createMember(server, { freeTimes });
    const getFreeCount = async (discoverable) => {
        const { id } = await createMember(server, { freeTimes, discoverable });
        return (await viewer.get(`/members/${id}/meetup-suggestions`)).times[0].freeCount;
    };
    assert.deepEqual([await getFreeCount(true), await getFreeCount(false)], [2, 1]);
});
