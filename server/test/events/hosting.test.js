import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    answerEvent,
    answerEventForAll,
    cancelEvent,
    countEventNotices,
    createEvent,
    editEvent,
    getEvent,
    listAttendeeNames,
} from '@sevenish/test/scenarios/events';
import { createGroupWithMembers } from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { sql } from 'kysely';
import { loadEvent } from '../../src/events/access.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { runHooks } from '../../src/platform/registry.js';

const server = await startSuiteServer();
const { group, leader: host, members } = await createGroupWithMembers(server, 3);
const [ana, ben, cleo] = members;

const createGroupEvent = (overrides) => createEvent(host, { groupId: group.id, ...overrides });

const createMatch = (overrides) =>
    createEvent(host, { format: 'team_match', teams: [{ name: 'Bibs' }, { name: 'Shirts' }], ...overrides });

const setTeam = (actor, event, player, team) =>
    actor.put(`/events/${event.id}/players/${player.id}/team`, { teamId: team.id });

const countPlayers = async (event) => (await getEvent(host, event)).teams.map((team) => team.playerCount);

const recordResult = (event, scores) =>
    host.put(`/events/${event.id}/result`, {
        scores: event.teams.map((team, index) => ({ teamId: team.id, score: scores[index] })),
    });

const removeAttendee = (event, member, body) => host.post(`/events/${event.id}/attendees/${member.id}/remove`, body);

const checkInAttendee = (event, member) =>
    host.put(`/events/${event.id}/attendees/${member.id}/check-in`, { isCheckedIn: true });

const requestDeletion = (member) =>
    runInTransaction(server.context, (tx) =>
        runHooks(tx, 'user.deletionRequested', { userId: member.id, successorIdsByGroupId: {} }),
    );

test('a nudge reaches only those who have not answered', async () => {
    const event = await createGroupEvent();
    await answerEvent(ana, event, 'no');
    await host.post(`/events/${event.id}/nudge`);
    assert.deepEqual(await countEventNotices(members, event, 'event.nudged'), [0, 1, 1]);
});

test('a third nudge in a day is refused', async () => {
    const event = await createGroupEvent();
    await host.post(`/events/${event.id}/nudge`);
    await host.post(`/events/${event.id}/nudge`);
    await assert.rejects(host.post(`/events/${event.id}/nudge`), { status: 429 });
});

test('only a host lists those who have not answered', async () => {
    const event = await createGroupEvent({ isHostGoing: true });
    await answerEventForAll([ana, ben], event, 'maybe');
    assert.deepEqual(await listAttendeeNames(host, event, 'none'), ['Member 3']);
    await assert.rejects(listAttendeeNames(ana, event, 'none'), { status: 403 });
});

test('attendees are paged in the order they answered', async () => {
    const event = await createGroupEvent();
    await answerEventForAll([cleo, ana, ben], event, 'going');
    const first = await host.get(`/events/${event.id}/attendees`, { limit: 2 });
    const second = await host.get(`/events/${event.id}/attendees`, { limit: 2, cursor: first.nextCursor });
    const userIds = [...first.items, ...second.items].map(({ person }) => person.id);
    assert.deepEqual(userIds, [cleo.id, ana.id, ben.id]);
});

test('a removed attendee loses the place to the next in line and cannot answer again', async () => {
    const event = await createGroupEvent({ capacity: 1 });
    await answerEventForAll([ana, ben], event, 'waiting');
    await removeAttendee(event, ana);
    assert.deepEqual(await listAttendeeNames(host, event), ['Member 2']);
    await assert.rejects(answerEvent(ana, event, 'waiting'), { status: 404 });
});

test('an invitation undoes a removal', async () => {
    const event = await createGroupEvent();
    await removeAttendee(event, ana);
    await host.post(`/events/${event.id}/invitees`, { userIds: [ana.id] });
    assert.equal((await answerEvent(ana, event)).myAnswer, 'going');
});

test("removal from all later dates ends access to the series' thread", async () => {
    const event = await createEvent(host, { frequency: 'weekly' });
    const secondWeek = event.series.occurrences[1];
    await answerEvent(ana, event);
    await answerEvent(ana, secondWeek);
    server.clock.setNow(event.endsAt);
    await removeAttendee(secondWeek, ana, { scope: 'following' });
    await assert.rejects(ana.get(`/threads/${event.threadId}`), { status: 404 });
});

test('a host checks in someone who is going', async () => {
    const event = await createGroupEvent();
    await answerEvent(ana, event);
    await checkInAttendee(event, ana);
    assert.equal((await host.get(`/events/${event.id}/attendees`)).items[0].isCheckedIn, true);
});

test('someone who is not going cannot be checked in', async () => {
    await assert.rejects(checkInAttendee(await createGroupEvent(), ana), { code: 'not_going' });
});

test('a co-host can edit the event', async () => {
    const event = await createGroupEvent({ coHostIds: [ana.id] });
    assert.equal((await editEvent(ana, event, { title: 'Late doubles' })).title, 'Late doubles');
});

test('a co-host of one date cannot cancel the rest of the series', async () => {
    const event = await createGroupEvent({ frequency: 'weekly' });
    await editEvent(host, event, { coHostIds: [ana.id] });
    await assert.rejects(cancelEvent(ana, event, { scope: 'following' }), { status: 403 });
});

test('simultaneous departures from a group and a cancellation all succeed', async () => {
    const club = await createGroupWithMembers(server, 4);
    const event = await createEvent(club.leader, { groupId: club.group.id, frequency: 'weekly' });
    await answerEventForAll(club.members, event, 'going');
    const departures = club.members.map((member) => member.post(`/groups/${club.group.id}/leave`));
    await Promise.all([...departures, cancelEvent(club.leader, event, { scope: 'following' })]);
    const { status, goingCount } = await getEvent(club.leader, event);
    assert.deepEqual({ status, goingCount }, { status: 'cancelled', goingCount: 0 });
});

test('a team match needs two teams', async () => {
    await assert.rejects(createMatch({ teams: [{ name: 'Bibs' }] }), {
        message: 'A team match needs at least 2 teams.',
    });
});

test('leaving Going frees the team place that a player chose', async () => {
    const event = await createMatch();
    await answerEvent(ana, event);
    await setTeam(ana, event, ana, event.teams[1]);
    assert.deepEqual(await countPlayers(event), [0, 1]);
    await answerEvent(ana, event, 'maybe');
    assert.deepEqual(await countPlayers(event), [0, 0]);
});

test('where the host picks the teams, only the host assigns', async () => {
    const event = await createMatch({ playersChooseTeams: false });
    await answerEvent(ana, event);
    await assert.rejects(setTeam(ana, event, ana, event.teams[1]), { status: 403 });
    await setTeam(host, event, ana, event.teams[0]);
    assert.deepEqual(await countPlayers(event), [1, 0]);
});

test("a player cannot join another event's team", async () => {
    const [event, otherEvent] = [await createMatch(), await createMatch()];
    await answerEvent(ana, event);
    await assert.rejects(setTeam(ana, event, ana, otherEvent.teams[0]), { code: 'teams_changed' });
});

test('renaming a team keeps its players', async () => {
    const event = await createMatch();
    await answerEvent(ana, event);
    await setTeam(ana, event, ana, event.teams[1]);
    await editEvent(host, event, { teams: [{ ...event.teams[1], name: 'Whites' }, { name: 'Reds' }] });
    assert.deepEqual(await countPlayers(event), [1, 0]);
});

test('balancing separates the two advanced players', async () => {
    const event = await createMatch();
    for (const level of ['advanced', 'beginner', 'advanced', 'beginner']) {
        await answerEvent(await createMember(server, { hobbies: [{ name: 'Tennis', level }] }), event);
    }
    await host.post(`/events/${event.id}/balance`);
    const { items: players } = await host.get(`/events/${event.id}/players`);
    assert.notEqual(players[0].teamId, players[2].teamId);
    assert.deepEqual(await countPlayers(event), [2, 2]);
});

test('the host records the result once the match has started', async () => {
    const event = await createMatch();
    await assert.rejects(recordResult(event, [3, 2]), { code: 'event_not_started' });
    server.clock.setNow(event.endsAt);
    const scores = (await recordResult(event, [3, 2])).teams.map((team) => team.score);
    assert.deepEqual(scores, [3, 2]);
});

test('a deletion request frees the place for the next in line', async () => {
    const leaver = await createMember(server);
    const event = await createEvent(host, { capacity: 1 });
    await answerEventForAll([leaver, ana], event, 'waiting');
    await requestDeletion(leaver);
    assert.deepEqual(await listAttendeeNames(host, event), ['Member 1']);
});

test('a deletion request passes a hosted series to the co-host', async () => {
    const leaver = await createMember(server);
    await createBond(leaver, ana);
    const event = await createEvent(leaver, { frequency: 'weekly', coHostIds: [ana.id] });
    await requestDeletion(leaver);
    const { creatorId, status } = await getEvent(ana, event.series.occurrences.at(-1));
    assert.deepEqual({ creatorId, status }, { creatorId: ana.id, status: 'scheduled' });
});

test('a deletion request cancels an event without a co-host', async () => {
    const leaver = await createMember(server);
    const event = await createEvent(leaver);
    await answerEvent(ana, event);
    await requestDeletion(leaver);
    assert.deepEqual(await countEventNotices([ana], event, 'event.cancelled'), [1]);
});

test('a finished event outlives its erased host', async () => {
    const leaver = await createMember(server);
    const event = await createEvent(leaver, { isHostGoing: true });
    server.clock.setNow(event.endsAt);
    await server.context.db.deleteFrom('users').where('id', '=', leaver.id).execute();
    const { hosts, status } = await getEvent(ana, event);
    assert.deepEqual({ hosts, status }, { hosts: [], status: 'finished' });
});

test('a loaded event has every column of the table', async () => {
    const { id } = await createGroupEvent();
    const row = await server.context.db.selectFrom('events').selectAll().executeTakeFirstOrThrow();
    const event = await loadEvent(server.context, host.user, id);
    assert.deepEqual(
        Object.keys(row).filter((name) => !(name in event)),
        [],
    );
});

test('the prepared event query still runs after a migration adds a column', async () => {
    const { id } = await createGroupEvent();
    await runInTransaction(server.context, async (tx) => {
        const expectedEvent = await loadEvent(tx, host.user, id);
        await sql`ALTER TABLE events ADD COLUMN added_column text`.execute(tx.db);
        assert.deepEqual(await loadEvent(tx, host.user, id), expectedEvent);
        await sql`ALTER TABLE events DROP COLUMN added_column`.execute(tx.db);
    });
});
