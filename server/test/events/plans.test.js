import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FREE_TIMES } from '@sevenish/core/accounts/freeTimes';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    addHours,
    answerEvent,
    answerEventForAll,
    cancelEvent,
    countEventNotices,
    createEvent,
    editEvent,
    getFutureTime,
} from '@sevenish/test/scenarios/events';
import { createMember, createMembers, getPointKmAway } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const host = await createMember(server, { displayName: 'Hana Host' });

const listPlanTitles = async (member, view) => (await member.get('/plans', { view })).items.map(({ title }) => title);

const offerPlaces = (event) => host.post(`/events/${event.id}/offers`);

function runNoticeJobAt(instant) {
    server.clock.setNow(instant);
    return server.runJob('sendDueEventNotices');
}

async function createSubscriber(hobbyName, { level = 'casual', ...overrides } = {}) {
    const member = await createMember(server, {
        hobbies: [{ name: hobbyName, level }],
        freeTimes: FREE_TIMES,
        ...overrides,
    });
    await member.put('/offer-subscription', { isSubscribed: true });
    return member;
}

async function createMemberWithPlans() {
    const member = await createMember(server);
    await createBond(host, member);
    await createEvent(host, {
        title: 'Invited',
        startsAt: getFutureTime(1),
        inviteeIds: [member.id],
        frequency: 'weekly',
    });
    await answerEvent(member, await createEvent(host, { title: 'Going', startsAt: getFutureTime(2) }));
    await createEvent(member, { title: 'Hosting', startsAt: getFutureTime(3) });
    await answerEvent(member, await createEvent(host, { title: 'Declined', startsAt: getFutureTime(4) }), 'no');
    return member;
}

const planner = await createMemberWithPlans();

for (const [view, expectedTitles] of [
    ['upcoming', ['Invited', 'Going', 'Hosting']],
    ['invited', ['Invited']],
    ['hosting', ['Hosting']],
]) {
    test(`the ${view} view of plans lists ${expectedTitles.join(', ')}`, async () => {
        assert.deepEqual(await listPlanTitles(planner, view), expectedTitles);
    });
}

test('an invitation from a later date of a series is listed at once', async () => {
    const member = await createMember(server);
    await createBond(host, member);
    const { series } = await createEvent(host, { visibility: 'invited', frequency: 'weekly' });
    await host.post(`/events/${series.occurrences[2].id}/invitees`, { userIds: [member.id] });
    assert.deepEqual(await listPlanTitles(member, 'invited'), ['Evening doubles']);
});

test('past plans are paged latest first', async () => {
    server.clock.setNow(getFutureTime(5));
    const first = await planner.get('/plans', { view: 'past', limit: 1 });
    const second = await planner.get('/plans', { view: 'past', limit: 1, cursor: first.nextCursor });
    assert.deepEqual([first.items[0].title, second.items[0].title, second.nextCursor], ['Hosting', 'Going', null]);
});

test('the next plan skips an unanswered invitation and counts it', async () => {
    const { event, invitationCount } = await planner.get('/plans/next');
    assert.deepEqual([event.title, invitationCount], ['Going', 1]);
});

test('reminders go out a day before and two hours before, once each', async () => {
    const member = await createMember(server);
    const event = await createEvent(host);
    await answerEvent(member, event);
    const reminderIds = new Set();
    const reminderCounts = [];
    for (const hourOffset of [-25, -24, -3, -2, -1]) {
        await runNoticeJobAt(addHours(event.startsAt, hourOffset));
        (await listNotices(member, 'event.reminder')).forEach((notice) => reminderIds.add(notice.id));
        reminderCounts.push(reminderIds.size);
    }
    assert.deepEqual(reminderCounts, [0, 1, 1, 2, 2]);
});

for (const [change, changeEvent] of [
    ['postponed', (event) => editEvent(host, event, { startsAt: getFutureTime(9), endsAt: getFutureTime(9, 1) })],
    ['cancelled', (event) => cancelEvent(host, event)],
]) {
    test(`a ${change} event sends no reminder for its original time`, async () => {
        const event = await createEvent(host, { isHostGoing: true });
        await changeEvent(event);
        await runNoticeJobAt(addHours(event.startsAt, -1));
        assert.deepEqual(await countEventNotices([host], event, 'event.reminder'), [0]);
    });
}

test('an offer reaches only nearby adults who opted in, share the hobby, fit the level and are free', async () => {
    const fitting = await createSubscriber('Padel');
    const unfitting = await Promise.all([
        createMember(server, { hobbies: [{ name: 'Padel', level: 'casual' }], freeTimes: FREE_TIMES }),
        createSubscriber('Chess'),
        createSubscriber('Padel', { level: 'advanced' }),
        createSubscriber('Padel', { freeTimes: [] }),
        createSubscriber('Padel', { homePoint: getPointKmAway(40) }),
        createSubscriber('Padel', { age: 16 }),
    ]);
    const event = await createEvent(host, { hobby: 'Padel', level: 'beginner', minAge: 13 });
    await offerPlaces(event);
    assert.deepEqual(await countEventNotices([fitting, ...unfitting], event, 'event.offered'), [1, 0, 0, 0, 0, 0, 0]);
});

test('an offer is withdrawn from the others once the first accepts', async () => {
    const [first, second] = [await createSubscriber('Squash'), await createSubscriber('Squash')];
    const event = await createEvent(host, { hobby: 'Squash', title: 'Squash', capacity: 1 });
    await offerPlaces(event);
    assert.deepEqual(await listPlanTitles(second, 'invited'), ['Squash']);
    await answerEvent(first, event);
    assert.deepEqual(await listPlanTitles(second, 'invited'), []);
    assert.deepEqual(await countEventNotices([second], event, 'event.offered'), [0]);
});

test('nobody gets more than three offers a week, even from simultaneous requests', async () => {
    const subscriber = await createSubscriber('Futsal');
    const events = await Promise.all(Array.from({ length: 4 }, () => createEvent(host, { hobby: 'Futsal' })));
    await Promise.all(events.map(offerPlaces));
    assert.equal((await listNotices(subscriber, 'event.offered')).length, 3);
});

test('places at an event that is not public cannot be offered', async () => {
    await assert.rejects(offerPlaces(await createEvent(host, { visibility: 'invited' })), {
        code: 'offers_unavailable',
    });
});

test('places cannot be offered while someone is waiting', async () => {
    const event = await createEvent(host, { capacity: 2, maxGuests: 1, isHostGoing: true });
    await answerEvent(await createMember(server), event, 'waiting', ['Kim']);
    await assert.rejects(offerPlaces(event), { code: 'offers_unavailable' });
});

test('afterwards an attendee is offered bonds with those who are not bonds yet', async () => {
    const [member, friend, newcomer] = await createMembers(server, 3);
    await createBond(member, friend);
    const event = await createEvent(host);
    await answerEventForAll([member, friend, newcomer], event, 'going');
    await runNoticeJobAt(event.endsAt);
    const { items } = await member.get(`/events/${event.id}/bond-suggestions`);
    assert.deepEqual(
        items.map((person) => person.id),
        [newcomer.id],
    );
    assert.deepEqual(await countEventNotices([member], event, 'event.bondsSuggested'), [1]);
});

test('"Same time next week?" keeps the local time and invites those who went', async () => {
    const member = await createMember(server);
    server.clock.setNow('2027-03-20T12:00:00Z');
    const event = await createEvent(host, { startsAt: '2027-03-23T19:00:00Z' });
    await answerEvent(member, event);
    server.clock.setNow(event.endsAt);
    const nextWeek = await host.post(`/events/${event.id}/repeat`);
    assert.equal(nextWeek.startsAt, '2027-03-30T18:00:00.000Z');
    assert.deepEqual(await countEventNotices([member], nextWeek, 'event.invited'), [1]);
});

test('repeating an event twice makes one copy', async () => {
    const event = await createEvent(host);
    server.clock.setNow(event.endsAt);
    const first = await host.post(`/events/${event.id}/repeat`);
    const second = await host.post(`/events/${event.id}/repeat`);
    assert.equal(second.id, first.id);
});

test("a notice labels the venue's time only for a member who lives in another zone", async () => {
    const chicago = { lat: 41.88, lng: -87.63 };
    const guests = [await createMember(server), await createMember(server, { homePoint: chicago })];
    const event = await createEvent(host, { point: chicago });
    await answerEventForAll(guests, event, 'going');

    await cancelEvent(host, event);

    const noticeLists = await Promise.all(guests.map((guest) => listNotices(guest, 'event.cancelled')));
    assert.deepEqual(
        noticeLists.map(([{ text }]) => text.includes('Chicago time')),
        [true, false],
    );
});
