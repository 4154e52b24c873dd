import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    addHours,
    answerEvent,
    cancelEvent,
    createEvent,
    editEvent,
    getEvent,
    listEventNoticeTexts,
} from '@sevenish/test/scenarios/events';
import { acceptInvite } from '@sevenish/test/scenarios/groups';
import { createMembers } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const NOW = '2027-05-01T12:00:00.000Z';
const FIRST_START = '2027-05-04T18:00:00.000Z';

const server = await startSuiteServer();
const [host, ana] = await createMembers(server, 2);

beforeEach(() => server.clock.setNow(NOW));

const createSeries = (overrides) => createEvent(host, { startsAt: FIRST_START, frequency: 'weekly', ...overrides });

const editSeries = (event, changes) => editEvent(host, event, { scope: 'following', ...changes });

const listDates = ({ series }) => series.occurrences.map(({ startsAt }) => startsAt.slice(5, 10));

for (const [previousFrequency, frequency, expectedDates] of [
    ['weekly', 'fortnightly', ['05-04', '05-18', '06-01', '06-15', '06-29', '07-13']],
    ['weekly', 'monthly', ['05-04', '06-01', '07-06', '08-03', '09-07', '10-05']],
    ['fortnightly', 'weekly', ['05-04', '05-11', '05-18', '05-25', '06-01', '06-08']],
]) {
    test(`a ${previousFrequency} series becomes ${frequency}`, async () => {
        const event = await editSeries(await createSeries({ frequency: previousFrequency }), { frequency });
        assert.deepEqual(listDates(event).slice(0, 6), expectedDates);
    });
}

test('a date that fits the new frequency keeps its answers', async () => {
    const event = await createSeries();
    await answerEvent(ana, event.series.occurrences[2]);
    const { series } = await editSeries(event, { frequency: 'fortnightly' });
    assert.equal((await getEvent(ana, series.occurrences[1])).myAnswer, 'going');
});

test('those going to a date that the new frequency drops are told', async () => {
    const event = await createSeries();
    const droppedDate = await answerEvent(ana, event.series.occurrences[1]);
    await editSeries(event, { frequency: 'fortnightly' });
    assert.deepEqual(await listEventNoticeTexts(ana, droppedDate, 'event.cancelled'), [
        'Evening doubles (Tue 11 May, 19:00) is cancelled: The series is now fortnightly',
    ]);
});

test('the frequency and the weekday change in one edit', async () => {
    const startsAt = addHours(FIRST_START, 48);
    const changes = { frequency: 'fortnightly', startsAt, endsAt: addHours(startsAt, 2) };
    assert.deepEqual(listDates(await editSeries(await createSeries(), changes)), [
        '05-06',
        '05-20',
        '06-03',
        '06-17',
        '07-01',
        '07-15',
    ]);
});

test('dropped dates do not stop the series from being extended', async () => {
    const event = await editSeries(await createSeries(), { frequency: 'fortnightly' });
    server.clock.advanceBy(5 * DAY_MS);
    await server.runJob('extendEventSeries');
    assert.equal(listDates(await getEvent(host, event)).at(-1), '07-27');
});

test('an invite link to a dropped date still admits to the series', async () => {
    const event = await createSeries({ visibility: 'invited' });
    const invite = await host.post('/invites', { targetKind: 'event', targetId: event.series.occurrences[1].id });
    const { series } = await editSeries(event, { frequency: 'fortnightly' });
    await acceptInvite(ana, invite);
    assert.equal((await answerEvent(ana, series.occurrences[1])).myAnswer, 'going');
});

test('a dropped date does not keep a removed member in the thread', async () => {
    const event = await createSeries();
    await answerEvent(ana, event.series.occurrences[1]);
    await answerEvent(ana, event);
    await editSeries(event, { frequency: 'fortnightly' });
    await host.post(`/events/${event.id}/attendees/${ana.id}/remove`, { scope: 'following' });
    await assert.rejects(ana.get(`/threads/${event.threadId}`), { status: 404 });
});

/** Returns a series that Ana was removed from at its last weekly date, which is then dropped. */
async function dropDateOfRemoval(changes) {
    const event = await createSeries();
    await answerEvent(ana, event.series.occurrences[5]);
    await host.post(`/events/${event.series.occurrences[5].id}/attendees/${ana.id}/remove`, { scope: 'following' });
    return editSeries(event, changes);
}

test('a removal that began on a dropped date holds for the new dates after it', async () => {
    const { series } = await dropDateOfRemoval({ frequency: 'fortnightly' });
    await assert.rejects(getEvent(ana, series.occurrences.at(-1)), { status: 404 });
});

test('an invitation undoes a removal that began on a dropped date', async () => {
    const event = await dropDateOfRemoval({ untilDate: '2027-05-11' });
    await createBond(host, ana);
    await host.post(`/events/${event.id}/invitees`, { userIds: [ana.id] });
    const { series } = await editSeries(event, { untilDate: null });
    await assert.doesNotReject(getEvent(ana, series.occurrences.at(-1)));
});

test('an earlier last date cancels the dates after it', async () => {
    const event = await createSeries();
    assert.deepEqual(listDates(await editSeries(event, { untilDate: '2027-05-11' })), ['05-04', '05-11']);
    assert.equal((await getEvent(host, event.series.occurrences[2])).status, 'cancelled');
});

test('removing the last date adds dates', async () => {
    const event = await createSeries({ untilDate: '2027-05-11' });
    assert.equal(listDates(await editSeries(event, { untilDate: null })).length, 6);
});

test('a new frequency does not revive dates that were cancelled with all later ones', async () => {
    const event = await createSeries();
    await cancelEvent(host, event.series.occurrences[3], { scope: 'following' });
    assert.deepEqual(listDates(await editSeries(event, { frequency: 'fortnightly' })), ['05-04', '05-18']);
});

test('a later last date resumes a series that was cancelled from a date on', async () => {
    const event = await createSeries();
    await cancelEvent(host, event.series.occurrences[1], { scope: 'following' });
    const { series } = await editSeries(event, { untilDate: '2027-05-18' });
    assert.deepEqual(
        series.occurrences.map(({ isCancelled }) => isCancelled),
        [false, false, false],
    );
});

test('a last date before the edited date is refused', async () => {
    await assert.rejects(editSeries(await createSeries(), { untilDate: '2027-05-03' }), {
        code: 'last_date_too_early',
    });
});

test('a new frequency for a single date is refused', async () => {
    await assert.rejects(editEvent(host, await createSeries(), { frequency: 'monthly' }), {
        code: 'recurrence_needs_series',
    });
});
