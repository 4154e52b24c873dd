import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { formatDayTime } from '@sevenish/core/time/format';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    addHours,
    answerEvent,
    cancelEvent,
    countEventNotices,
    createEvent,
    editEvent,
    getEvent,
    listEventNoticeTexts,
} from '@sevenish/test/scenarios/events';
import { createMember } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import ICAL from 'ical.js';

const NOW = '2027-03-20T12:00:00.000Z';
const FIRST_START = '2027-03-23T19:00:00.000Z';
const CHICAGO = { lat: 41.88, lng: -87.63 };

const server = await startSuiteServer({ variables: { WEB_APP_URL: 'https://app.sevenish.example/app' } });
const host = await createMember(server);

beforeEach(() => server.clock.setNow(NOW));

const createSingleEvent = (overrides) => createEvent(host, { startsAt: FIRST_START, ...overrides });

const createSeries = (overrides) => createSingleEvent({ frequency: 'weekly', ...overrides });

const listOccurrences = async (event) => (await getEvent(host, event)).series.occurrences;

const listStarts = async (event) => (await listOccurrences(event)).map(({ startsAt }) => startsAt.slice(5, 16));

const moveEvent = (event, startsAt, scope) =>
    editEvent(host, event, { startsAt, endsAt: addHours(startsAt, 2), scope });

async function extendSeriesAfterDays(dayCount) {
    server.clock.advanceBy(dayCount * DAY_MS);
    await server.runJob('extendEventSeries');
}

async function parseCalendar(responsePromise) {
    const response = await responsePromise;
    const components = new ICAL.Component(ICAL.parse(await response.text())).getAllSubcomponents('vevent');
    return components.map((component) =>
        Object.fromEntries(component.getAllProperties().map((property) => [property.name, property.getFirstValue()])),
    );
}

const exportEvent = async (event) => (await parseCalendar(host.fetchResponse(`/events/${event.id}/calendar.ics`)))[0];

test('a start in the past is refused', async () => {
    await assert.rejects(createSingleEvent({ startsAt: addHours(NOW, -1) }), { status: 422, code: 'start_in_past' });
});

test('an end before the start is refused', async () => {
    await assert.rejects(createSingleEvent({ endsAt: NOW }), {
        status: 422,
        message: 'The end must be after the start.',
    });
});

test("a Chicago event seen from Los Angeles shows the venue's time with a label", async () => {
    const { startsAt, timeZone } = await createSingleEvent({ point: CHICAGO, startsAt: '2028-02-04T06:30:00Z' });
    const viewer = { viewerTimeZone: 'America/Los_Angeles', now: new Date('2028-01-10') };
    assert.equal(formatDayTime(startsAt, { timeZone, ...viewer }), 'Fri 4 Feb, 00:30 (Chicago time)');
});

for (const [frequency, expectedStarts] of [
    ['weekly', ['03-23T19:00', '03-30T18:00', '04-06T18:00']],
    ['fortnightly', ['03-23T19:00', '04-06T18:00', '04-20T18:00']],
    ['monthly', ['03-23T19:00', '04-27T18:00', '05-25T18:00']],
]) {
    test(`a ${frequency} series stays on Tuesdays at 19:00 London time across the clock change`, async () => {
        const starts = await listStarts(await createSeries({ frequency }));
        assert.deepEqual(starts.slice(0, 3), expectedStarts);
    });
}

test('a monthly series on a fifth weekday continues on the last one', async () => {
    const event = await createSeries({ frequency: 'monthly', startsAt: '2027-03-30T18:00:00Z' });
    assert.deepEqual((await listStarts(event)).slice(1, 4), ['04-27T18:00', '05-25T18:00', '06-29T18:00']);
});

test('a series stops at its last date', async () => {
    assert.equal((await listStarts(await createSeries({ untilDate: '2027-04-06' }))).length, 3);
});

test('after a clock jump, two runs of the job fill in each date once', async () => {
    const event = await createSeries();
    server.clock.advanceBy(10 * DAY_MS);
    await Promise.all([server.runJob('extendEventSeries'), server.runJob('extendEventSeries')]);
    const dates = (await listStarts(event)).map((start) => start.slice(0, 5));
    assert.deepEqual(dates, ['03-30', '04-06', '04-13', '04-20', '04-27', '05-04']);
});

test('a moved date keeps its time when the series is renamed, and is not duplicated', async () => {
    const event = await createSeries();
    const thirdWeek = event.series.occurrences[2];
    await moveEvent(thirdWeek, '2027-04-06T19:00:00Z');
    await editEvent(host, event, { title: 'Tuesday club night', scope: 'following' });
    await extendSeriesAfterDays(0);
    assert.deepEqual((await listStarts(event)).slice(1, 4), ['03-30T18:00', '04-06T19:00', '04-13T18:00']);
    assert.equal((await getEvent(host, thirdWeek)).title, 'Tuesday club night');
});

test('moving a date and all later ones also moves dates created afterwards', async () => {
    const event = await createSeries();
    await moveEvent(event.series.occurrences[4], '2027-04-21T19:00:00Z', 'following');
    await extendSeriesAfterDays(7);
    assert.deepEqual((await listStarts(event)).slice(2), ['04-13T18:00', '04-21T19:00', '04-28T19:00', '05-05T19:00']);
});

test('an edit of only the last date does not carry over to new dates', async () => {
    const event = await createSeries();
    await editEvent(host, event.series.occurrences.at(-1), { venueLabel: 'Indoor hall' });
    await extendSeriesAfterDays(7);
    const newest = (await listOccurrences(event)).at(-1);
    assert.equal((await getEvent(host, newest)).venueLabel, 'Harbour courts');
});

test('a host who is going too has a place at each new date', async () => {
    const event = await createSeries({ isHostGoing: true });
    await extendSeriesAfterDays(7);
    const newest = (await listOccurrences(event)).at(-1);
    assert.equal((await getEvent(host, newest)).myAnswer, 'going');
});

test('cancelling one date leaves the others', async () => {
    const event = await createSeries();
    await cancelEvent(host, event.series.occurrences[1]);
    const cancellations = (await listOccurrences(event)).map(({ isCancelled }) => isCancelled);
    assert.deepEqual(cancellations, [false, true, false, false, false, false]);
});

test('cancelling a date and all later ones ends the series', async () => {
    const event = await createSeries();
    await cancelEvent(host, event.series.occurrences[2], { scope: 'following' });
    await extendSeriesAfterDays(7);
    const cancellations = (await listOccurrences(event)).map(({ isCancelled }) => isCancelled);
    assert.deepEqual(cancellations, [false, true, true, true, true]);
});

test('someone going to several cancelled dates is told once', async () => {
    const member = await createMember(server);
    const event = await createSeries();
    await answerEvent(member, event.series.occurrences[1]);
    await answerEvent(member, event.series.occurrences[2]);
    await cancelEvent(host, event, { scope: 'following', reason: 'Courts closed' });
    const texts = (await listNotices(member, 'event.cancelled')).map(({ text }) => text);
    assert.deepEqual(texts, ['Evening doubles (Tue 30 Mar, 19:00) and all later dates are cancelled: Courts closed']);
});

test('a move says what changed', async () => {
    const member = await createMember(server);
    const event = await createSingleEvent();
    await answerEvent(member, event);
    const times = { startsAt: addHours(event.startsAt, 1), endsAt: addHours(event.endsAt, 1) };
    await editEvent(host, event, { ...times, venueLabel: 'Court 2' });
    assert.deepEqual(await listEventNoticeTexts(member, event, 'event.moved'), [
        'Evening doubles (Tue 23 Mar, 19:00) now starts Tue 23 Mar, 20:00 and is now at Court 2',
    ]);
});

test('an invitee of a series is asked about each date when the previous one ends', async () => {
    const invitee = await createMember(server);
    await createBond(host, invitee);
    const event = await createSeries({ visibility: 'invited', inviteeIds: [invitee.id] });
    server.clock.setNow(event.endsAt);
    await server.runJob('sendDueEventNotices');
    assert.deepEqual(await countEventNotices([invitee], event.series.occurrences[1], 'event.announced'), [1]);
});

test('an exported event keeps its UID and raises its SEQUENCE through a move and a cancellation', async () => {
    const event = await createSingleEvent();
    const original = await exportEvent(event);
    await moveEvent(event, '2027-03-24T19:00:00Z');
    const moved = await exportEvent(event);
    await cancelEvent(host, event);
    const versions = [original, moved, await exportEvent(event)];
    assert.deepEqual(
        versions.map(({ uid, sequence, status, dtstart }) => [uid, sequence, status, dtstart.toString()]),
        [
            [original.uid, 0, 'CONFIRMED', '2027-03-23T19:00:00Z'],
            [original.uid, 1, 'CONFIRMED', '2027-03-24T19:00:00Z'],
            [original.uid, 2, 'CANCELLED', '2027-03-24T19:00:00Z'],
        ],
    );
});

test("a member's text stays text in a calendar", async () => {
    const title = 'Café; "tennis", \\n and 🎾'.repeat(3);
    const description = 'Bring water\nEND:VEVENT\nBEGIN:VEVENT';
    const venueLabel = 'Court: 1; "north", east';
    const exported = await exportEvent(await createSingleEvent({ title, description, venueLabel }));
    assert.deepEqual([exported.summary, exported.description, exported.location], [title, description, venueLabel]);
});

test("the feed holds a member's plans and needs no session", async () => {
    const member = await createMember(server);
    for (const answer of ['going', 'maybe', 'no']) {
        await answerEvent(member, await createSingleEvent({ title: answer }), answer);
    }
    const { url } = await member.post('/calendar-feed');
    const entries = (await parseCalendar(fetch(url))).map(({ summary, status }) => `${summary} ${status}`);
    assert.deepEqual(entries.toSorted(), ['going CONFIRMED', 'maybe TENTATIVE']);
});

test('a revoked feed address stays invalid after a new one is made', async () => {
    const { url } = await host.post('/calendar-feed');
    await host.delete('/calendar-feed');
    await host.post('/calendar-feed');
    assert.equal((await fetch(url)).status, 404);
});

test('a calendar entry links to the event at WEB_APP_URL', async () => {
    const event = await createSingleEvent();

    assert.equal((await exportEvent(event)).url, `https://app.sevenish.example/app/events/${event.id}`);
});
