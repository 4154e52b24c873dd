import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addHours,
    answerEvent,
    answerEventForAll,
    cancelEvent,
    countEventNotices,
    createEvent,
    editEvent,
    getEvent,
} from '@sevenish/test/scenarios/events';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { waitUntil } from '@sevenish/test/support/waitUntil';
import { sql } from 'kysely';
import { lockEvent } from '../../src/events/access.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';

const server = await startSuiteServer();
const host = await createMember(server, { displayName: 'Hana Host' });
const members = await createMembers(server, 200);
const [ana, ben, cleo, dev, eli] = members;

async function createFullEvent(overrides) {
    const event = await createEvent(host, { capacity: 2, ...overrides });
    await answerEventForAll([ana, ben], event, 'going');
    return event;
}

/** Returns the refusal messages of simultaneous Going answers. */
async function answerConcurrently(racers, event) {
    const results = await Promise.allSettled(racers.map((racer) => answerEvent(racer, event)));
    return results.filter((result) => result.status === 'rejected').map((result) => result.reason.message);
}

async function isBlockingAnotherSession(tx) {
    const { rows } = await sql`
        SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`.execute(tx.db);
    return rows.length > 0;
}

test('of five simultaneous answers for the last place, four read "Event full"', async () => {
    const event = await createEvent(host, { capacity: 10 });
    await answerEventForAll(members.slice(0, 9), event, 'going');
    const messages = await answerConcurrently(members.slice(9, 14), event);
    assert.deepEqual(messages, Array(4).fill('Event full'));
});

test('200 simultaneous answers for 10 places give exactly 10', async () => {
    const event = await createEvent(host, { capacity: 10 });
    const messages = await answerConcurrently(members, event);
    assert.deepEqual(messages, Array(190).fill('Event full'));
    assert.equal((await getEvent(host, event)).goingCount, 10);
});

test('answers that wait for a locked event leave connections for other requests', async () => {
    const event = await createEvent(host, { capacity: 30 });
    let answers;
    await runInTransaction(server.context, async (tx) => {
        await lockEvent(tx, event.id);
        answers = answerConcurrently(members.slice(0, 30), event);
        await waitUntil(() => isBlockingAnotherSession(tx));
        // Several reads in turn, so that every answer has reached the server before the last one.
        for (let readCount = 0; readCount < 5; readCount += 1) {
            assert.equal((await getEvent(host, event)).goingCount, 0);
        }
    });
    assert.deepEqual(await answers, []);
});

test('a full event accepts Maybe, a repeated Going and Not going', async () => {
    const event = await createFullEvent();
    await answerEvent(cleo, event, 'maybe');
    await answerEvent(ana, event, 'going');
    const { goingCount, maybeCount } = await answerEvent(ben, event, 'no');
    assert.deepEqual({ goingCount, maybeCount }, { goingCount: 1, maybeCount: 1 });
});

test('a repeated waitlist answer keeps its position', async () => {
    const event = await createFullEvent();
    await answerEventForAll([cleo, dev, cleo], event, 'waiting');
    assert.equal((await getEvent(cleo, event)).waitlistPosition, 1);
    assert.equal((await getEvent(dev, event)).waitlistPosition, 2);
});

test('joining the waitlist of an event with room takes a place', async () => {
    const event = await createEvent(host);
    assert.equal((await answerEvent(ana, event, 'waiting')).myAnswer, 'going');
});

test('a freed place goes to the next in line, who is mailed', async () => {
    const event = await createFullEvent();
    const waiter = await createMember(server);
    await answerEventForAll([waiter, dev], event, 'waiting');
    await answerEvent(ana, event, 'maybe');
    await server.runDueJobs();
    assert.equal((await getEvent(waiter, event)).myAnswer, 'going');
    assert.match(server.mailbox.listMailsTo(waiter.email).at(-1).text, /A place came free/);
});

test('the host hears of a drop-out that nobody replaces', async () => {
    const event = await createFullEvent();
    await answerEvent(ana, event, 'no');
    assert.deepEqual(await countEventNotices([host], event, 'event.droppedOut'), [1]);
});

test('raising the capacity admits the first in line and tells each once', async () => {
    const event = await createFullEvent();
    await answerEventForAll([cleo, dev, eli], event, 'waiting');
    await editEvent(host, event, { capacity: 4 });
    const noticeCounts = await countEventNotices([cleo, dev, eli], event, 'event.promoted');
    assert.deepEqual(noticeCounts, [1, 1, 0]);
    assert.equal((await getEvent(eli, event)).waitlistPosition, 1);
});

test('a capacity below the number going is refused and drops nobody', async () => {
    const event = await createEvent(host);
    await answerEventForAll(members.slice(0, 8), event, 'going');
    await assert.rejects(editEvent(host, event, { capacity: 6 }), { status: 409, code: 'capacity_below_going' });
    assert.equal((await getEvent(host, event)).goingCount, 8);
});

test('guests count toward the capacity', async () => {
    const event = await createEvent(host, { capacity: 3, maxGuests: 2 });
    await answerEvent(ana, event, 'going', ['Kim', 'Lou']);
    await assert.rejects(answerEvent(ben, event), { code: 'event_full' });
});

test("guests beyond the host's limit are refused", async () => {
    const event = await createEvent(host, { maxGuests: 1 });
    await assert.rejects(answerEvent(ana, event, 'going', ['Kim', 'Lou']), { code: 'too_many_guests' });
});

test('a member whose guest does not fit keeps their own place', async () => {
    const event = await createFullEvent({ maxGuests: 1 });
    await assert.rejects(answerEvent(ana, event, 'waiting', ['Kim']), { code: 'event_full' });
    assert.equal((await getEvent(ana, event)).myAnswer, 'going');
});

test('a waiting party that does not fit stays first while a smaller one takes the place', async () => {
    const event = await createFullEvent({ maxGuests: 1 });
    await answerEvent(cleo, event, 'waiting', ['Kim']);
    await answerEvent(dev, event, 'waiting');
    await answerEvent(ana, event, 'no');
    assert.equal((await getEvent(dev, event)).myAnswer, 'going');
    assert.equal((await getEvent(cleo, event)).waitlistPosition, 1);
});

test('an overlapping plan is reported as a clash, and an adjacent one is not', async () => {
    const member = await createMember(server);
    const plan = await createEvent(host, { title: 'Chess night' });
    await answerEvent(member, plan);
    const overlapping = await createEvent(host, { startsAt: addHours(plan.startsAt, 1) });
    const adjacent = await createEvent(host, { startsAt: plan.endsAt });
    assert.deepEqual((await getEvent(member, adjacent)).clashes, []);
    assert.equal((await answerEvent(member, overlapping)).clashes[0].title, 'Chess night');
});

test('an answer reaches a watching socket', async () => {
    const event = await createEvent(host);
    const socket = await ben.openSocket();
    socket.send({ type: 'resource.watch', resource: 'events', id: event.id });
    await socket.waitForEvent('resource.watching');
    await answerEvent(ana, event);
    const change = await socket.waitForEvent('resource.changed', ({ paths }) => paths[0].startsWith('/events'));
    assert.deepEqual(change.paths, [`/events/${event.id}`]);
    await socket.close();
});

test('the status follows the clock', async () => {
    const event = await createEvent(host);
    const statuses = [event.status];
    for (const instant of [event.startsAt, event.endsAt]) {
        server.clock.setNow(instant);
        statuses.push((await getEvent(host, event)).status);
    }
    assert.deepEqual(statuses, ['scheduled', 'live', 'finished']);
});

test('a finished event takes no answers', async () => {
    const event = await createEvent(host);
    server.clock.setNow(event.endsAt);
    await assert.rejects(answerEvent(ana, event), { code: 'event_finished' });
});

test('a cancelled event takes no answers', async () => {
    const event = await createEvent(host);
    await cancelEvent(host, event);
    await assert.rejects(answerEvent(ana, event), { code: 'event_cancelled' });
});

for (const [kind, changeEvent] of [
    ['event.moved', (event) => editEvent(host, event, { venueLabel: 'Court 2' })],
    ['event.cancelled', (event) => cancelEvent(host, event)],
]) {
    test(`${kind} reaches those going, maybe and waiting, but not those who declined`, async () => {
        const event = await createFullEvent();
        await answerEvent(cleo, event, 'maybe');
        await answerEvent(dev, event, 'waiting');
        await answerEvent(eli, event, 'no');
        await changeEvent(event);
        const noticeCounts = await countEventNotices([ana, cleo, dev, eli], event, kind);
        assert.deepEqual(noticeCounts, [1, 1, 1, 0]);
    });
}
