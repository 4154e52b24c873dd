import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS } from '@sevenish/core/common/durations';
import {
    answerEvent,
    answerEventForAll,
    countEventNotices,
    createEvent,
    getEvent,
} from '@sevenish/test/scenarios/events';
import { createGroupWithMembers } from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const { group, leader: host, members } = await createGroupWithMembers(server, 2);
const [ana, ben] = members;

const createGroupEvent = (overrides) => createEvent(host, { groupId: group.id, ...overrides });

describe('walk-ins', () => {
    const createImminentEvent = (overrides) =>
        createGroupEvent({ startsAt: server.clock.getNowPlus(HOUR_MS).toISOString(), ...overrides });

    const checkInWalkIn = (event, member, body) =>
        host.post(`/events/${event.id}/attendees/${member.id}/walk-in`, body);

    test('a member who never answered becomes Going and checked in', async () => {
        const event = await createImminentEvent();
        await checkInWalkIn(event, ana);
        const [{ person, isCheckedIn }] = (await host.get(`/events/${event.id}/attendees`)).items;
        assert.deepEqual([person.id, isCheckedIn], [ana.id, true]);
    });

    test('the member is told', async () => {
        const event = await createImminentEvent();
        await checkInWalkIn(event, ana);
        assert.deepEqual(await countEventNotices(members, event, 'event.walkedIn'), [1, 0]);
    });

    test('a full event gets another place only if the host asks for it', async () => {
        const event = await createImminentEvent({ capacity: 1, isHostGoing: true });
        await answerEventForAll([ben, ana], event, 'waiting');
        await assert.rejects(checkInWalkIn(event, ana), { code: 'event_full' });
        const { capacity, goingCount, waitingCount } = await checkInWalkIn(event, ana, { raisesCapacity: true });
        assert.deepEqual({ capacity, goingCount, waitingCount }, { capacity: 2, goingCount: 2, waitingCount: 1 });
    });

    test('they are refused days before the event', async () => {
        await assert.rejects(checkInWalkIn(await createGroupEvent(), ana), { code: 'walk_ins_closed' });
    });

    test('a stranger to a public event is refused', async () => {
        const event = await createImminentEvent({ visibility: 'public' });
        await assert.rejects(checkInWalkIn(event, await createMember(server)), { status: 404 });
    });
});

describe("leaving a series' thread", () => {
    const leaveThread = (member, threadId) => member.post(`/event-threads/${threadId}/leave`);

    async function createSeriesThatAnaLeft() {
        const event = await createEvent(host, { frequency: 'weekly' });
        await answerEvent(ana, event);
        await answerEvent(ana, event.series.occurrences[1]);
        await leaveThread(ana, event.threadId);
        return event;
    }

    test('the member loses the thread and keeps their answer', async () => {
        const { threadId, myAnswer } = await getEvent(ana, await createSeriesThatAnaLeft());
        assert.deepEqual({ threadId, myAnswer }, { threadId: null, myAnswer: 'going' });
    });

    test('declining a date does not bring them back', async () => {
        assert.equal((await answerEvent(ana, await createSeriesThatAnaLeft(), 'no')).threadId, null);
    });

    test('answering Going again brings them back', async () => {
        const event = await createSeriesThatAnaLeft();
        assert.equal((await answerEvent(ana, event)).threadId, event.threadId);
    });

    test('a host cannot leave', async () => {
        const event = await createEvent(host, { frequency: 'weekly' });
        await assert.rejects(leaveThread(host, event.threadId), { code: 'cannot_leave_thread' });
    });

    test("a group's thread cannot be left this way", async () => {
        await assert.rejects(leaveThread(ana, group.threadId), { status: 404 });
    });
});
