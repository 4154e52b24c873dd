import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { toMentionToken } from '@sevenish/core/chat/mentions';
import { HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { payCharge, sendPosition, setLocationSharing } from '@sevenish/dev/client/business';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { addCustomer, addStaff, createCharge, createSchool, startEventWith } from '@sevenish/test/scenarios/business';
import { answerEvent, answerEventForAll, createEvent } from '@sevenish/test/scenarios/events';
import { CITY_CENTER } from '@sevenish/test/scenarios/members';
import { castVote, createProposal } from '@sevenish/test/scenarios/proposals';
import { createTournament, enterTournament } from '@sevenish/test/scenarios/tournaments';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

const school = await createSchool(server);
const { owner, group, customer: viewer } = school;
const { threadId } = group;
const staff = await addStaff(server, school);
const viewerSocket = await viewer.openSocket();
after(() => viewerSocket.close());

/** Makes `customer` do everything in the thread except post. Returns the owner's message, which mentions them. */
async function useThreadSilently(customer) {
    const message = await sendMessageAs(owner, threadId, `Welcome ${toMentionToken(customer.id)}`);
    const socket = await customer.openSocket();
    socket.send({ type: 'thread.typing', threadId });
    socket.send({ type: 'thread.read', threadId });
    await socket.waitForEvent('thread.read');
    await socket.close();
    await customer.put(`/messages/${message.id}/reaction`, { emoji: '👍' });
    return message;
}

const hiddenCustomer = await addCustomer(server, school, { displayName: 'Hattie Hidden' });
const message = await useThreadSilently(hiddenCustomer);
const lesson = await startEventWith(server, school, [viewer, hiddenCustomer]);
const charge = await createCharge({ ...school, customer: hiddenCustomer });
await payCharge(hiddenCustomer, charge);
const [balance] = (await hiddenCustomer.get('/credits')).items;

const mentionsMember = (text, member) => text.includes(member.id) || text.includes(member.user.displayName);
const fetchText = async (member, path) => JSON.stringify(await member.get(path));

async function assertShownOnlyToOwner(path) {
    const [ownerText, viewerText] = await Promise.all([fetchText(owner, path), fetchText(viewer, path)]);
    assert.ok(mentionsMember(ownerText, hiddenCustomer), ownerText);
    assert.ok(!mentionsMember(viewerText, hiddenCustomer), viewerText);
}

describe('an unlisted customer', () => {
    const PATHS_BY_NAME = {
        'the group': `/groups/${group.id}`,
        'the group list': '/groups',
        'group members': `/groups/${group.id}/members`,
        'a member search': `/groups/${group.id}/members?query=Hattie`,
        'the thread list': '/threads',
        'thread members': `/threads/${threadId}/members`,
        'join lines, mentions and reactions': `/threads/${threadId}/messages`,
        'thread changes': `/threads/${threadId}/changes?since=0`,
        'a message search': `/threads/${threadId}/search?query=Welcome`,
        'the event': `/events/${lesson.id}`,
        "the group's events": `/groups/${group.id}/events`,
        attendees: `/events/${lesson.id}/attendees?answer=going`,
        notices: '/notices',
    };
    for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
        test(`is absent from ${name}`, async () => {
            const text = await fetchText(viewer, path);
            assert.ok(!mentionsMember(text, hiddenCustomer), text);
        });
    }

    test('is absent from read marks', async () => {
        await assertShownOnlyToOwner(`/messages/${message.id}/readers`);
    });

    test('is absent from bond suggestions after the event', async () => {
        server.clock.advanceBy(3 * HOUR_MS);
        assert.ok(!mentionsMember(await fetchText(viewer, `/events/${lesson.id}/bond-suggestions`), hiddenCustomer));
    });

    test('is absent from the votes on a proposal', async () => {
        const proposal = await createProposal(owner, threadId);
        await castVote(hiddenCustomer, proposal);
        await assertShownOnlyToOwner(`/proposals/${proposal.id}`);
    });

    test('is absent from the players of a team match', async () => {
        const teams = [{ name: 'Reds' }, { name: 'Blues' }];
        const match = await createEvent(owner, { groupId: group.id, format: 'team_match', teams });
        await answerEventForAll([viewer, hiddenCustomer], match);
        await assertShownOnlyToOwner(`/events/${match.id}/players`);
    });

    test("is absent from an event's own thread", async () => {
        const event = await createEvent(owner, { groupId: group.id, visibility: 'public' });
        await answerEventForAll([viewer, hiddenCustomer], event);
        await assertShownOnlyToOwner(`/threads/${event.threadId}/members`);
    });

    test('is absent from the entrants of a tournament', async () => {
        const tournament = await createTournament(owner, { groupId: group.id });
        await enterTournament(tournament, hiddenCustomer);
        await assertShownOnlyToOwner(`/events/${tournament.event.id}/tournament/entrants`);
    });

    test('is absent from socket events', async () => {
        const lastMessage = await sendMessageAs(owner, threadId, 'See you on court');
        await viewerSocket.waitForEvent('message.new', (event) => event.message.id === lastMessage.id);
        const text = JSON.stringify(viewerSocket.events);
        assert.ok(!mentionsMember(text, hiddenCustomer), text);
    });

    test('is listed to staff, with the setting', async () => {
        const { items } = await staff.get(`/groups/${group.id}/customers`, { query: 'hattie' });
        assert.deepEqual([items[0].id, items[0].isListed], [hiddenCustomer.id, false]);
    });

    test('appears to other customers after choosing to', async () => {
        const customer = await addCustomer(server, school, { displayName: 'Opal Open' });
        await customer.put(`/groups/${group.id}/privacy`, { isListed: true });
        assert.ok(mentionsMember(await fetchText(viewer, PATHS_BY_NAME['group members']), customer));
        assert.ok(mentionsMember(await fetchText(viewer, PATHS_BY_NAME['thread members']), customer));
    });
});

describe('money', () => {
    const listStatuses = (member, paths) =>
        Promise.all(paths.map(async (path) => (await member.fetchResponse(path)).status));

    for (const [roleName, member] of Object.entries({ staff, 'another customer': viewer })) {
        test(`of a customer is hidden from ${roleName}`, async () => {
            const paths = [`/charges/${charge.id}`, `/charges/${charge.id}/receipt`, `/credits/${balance.id}/entries`];
            assert.deepEqual(new Set(await listStatuses(member, paths)), new Set([404]));
        });

        test(`of the group is refused to ${roleName}`, async () => {
            const names = ['charges', 'charge-totals', 'charges.csv', 'credits', 'credit-totals', 'credits.csv'];
            const paths = names.map((name) => `/groups/${group.id}/${name}`);
            assert.deepEqual(new Set(await listStatuses(member, paths)), new Set([403]));
        });
    }

    test("is left out of the staff's customer list", async () => {
        const { items } = await staff.get(`/groups/${group.id}/customers`);
        assert.deepEqual(
            items.flatMap((item) => item.balances),
            [],
        );
    });
});

describe('live positions', () => {
    async function attendLesson(profile) {
        const customer = await addCustomer(server, school, profile);
        return { customer, event: await startEventWith(server, school, [customer]) };
    }

    async function sharePosition() {
        const { customer, event } = await attendLesson();
        await setLocationSharing(customer, event, true);
        assert.equal(await sendPosition(customer, event, CITY_CENTER), true);
        return { customer, event };
    }

    async function listPositions(event) {
        const { items } = await staff.get(`/groups/${group.id}/positions`);
        return items.find((item) => item.id === event.id)?.positions ?? [];
    }

    const listStoredPositions = (event) =>
        server.context.db.selectFrom('livePositions').selectAll().where('eventId', '=', event.id).execute();

    test('staff see the latest position', async () => {
        const { customer, event } = await sharePosition();
        server.clock.advanceBy(MINUTE_MS);
        await sendPosition(customer, event, { lat: 51.5, lng: -2.6 });
        const positions = (await listPositions(event)).map(({ person, lat, lng }) => [person.id, lat, lng]);
        assert.deepEqual(positions, [[customer.id, 51.5, -2.6]]);
    });

    test('a customer cannot see positions', async () => {
        await assert.rejects(viewer.get(`/groups/${group.id}/positions`), { status: 403 });
    });

    test('a position is refused while sharing is off', async () => {
        assert.equal(await sendPosition(viewer, lesson, CITY_CENTER), false);
    });

    test('a position is refused and hidden once the member is not Going', async () => {
        const { customer, event } = await sharePosition();
        await answerEvent(customer, event, 'maybe');
        assert.equal(await sendPosition(customer, event, CITY_CENTER), false);
        assert.deepEqual(await listPositions(event), []);
    });

    test('a position is refused once the event has ended', async () => {
        const { customer, event } = await sharePosition();
        server.clock.setNow(event.endsAt);
        assert.equal(await sendPosition(customer, event, CITY_CENTER), false);
    });

    test('sharing for one event does not cover another', async () => {
        const { customer } = await sharePosition();
        await answerEvent(customer, lesson, 'going');
        assert.equal(await sendPosition(customer, lesson, CITY_CENTER), false);
    });

    test('sharing switches itself off when the event ends', async () => {
        const { customer, event } = await sharePosition();
        server.clock.setNow(event.endsAt);
        await server.runJob('endExpiredShares');
        const { items } = await owner.get(`/groups/${group.id}/customers`, { limit: 100 });
        assert.equal(items.find((item) => item.id === customer.id).shareLocation, false);
    });

    test('stopping deletes the position', async () => {
        const { customer, event } = await sharePosition();
        await setLocationSharing(customer, event, false);
        assert.deepEqual(await listStoredPositions(event), []);
    });

    test('an under-18 cannot share', async () => {
        const { customer, event } = await attendLesson({ age: 17 });
        await assert.rejects(setLocationSharing(customer, event, true), { code: 'sharing_underage' });
    });

    test('positions are deleted 24 hours after the event ends', async () => {
        const { event } = await sharePosition();
        server.clock.setNow(Date.parse(event.endsAt) + 24 * HOUR_MS);
        await server.runJob('deleteExpiredPositions');
        assert.deepEqual(await listStoredPositions(event), []);
    });
});
