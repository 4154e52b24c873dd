import { DAY_MS, HOUR_MS } from '@sevenish/core/common/durations';
import { CITY_CENTER } from './members.js';
import { listNotices } from './notices.js';

// Read once, so that equal arguments give equal instants even when the hour changes during a test.
const BASE_TIME_MS = (Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS;

/** Returns the ISO instant `dayCount` days and `hourCount` hours after a full hour that is one to two hours away. */
export const getFutureTime = (dayCount, hourCount = 0) =>
    new Date(BASE_TIME_MS + dayCount * DAY_MS + hourCount * HOUR_MS).toISOString();

export const addHours = (instant, hourCount) => new Date(Date.parse(instant) + hourCount * HOUR_MS).toISOString();

/** Returns a valid body for POST /events: two hours long, and public unless it has a `groupId`. `hobby` is a name. */
export const buildEventInput = ({ hobby = 'Tennis', startsAt = getFutureTime(3), ...overrides } = {}) => ({
    title: 'Evening doubles',
    hobby: { name: hobby },
    format: 'gathering',
    visibility: overrides.groupId ? 'group' : 'public',
    startsAt,
    endsAt: addHours(startsAt, 2),
    point: CITY_CENTER,
    venueLabel: 'Harbour courts',
    capacity: 10,
    ...overrides,
});

/** Returns the new event as its host sees it. The host has not answered unless `isHostGoing` is set. */
export const createEvent = (host, overrides) => host.post('/events', buildEventInput(overrides));

export const getEvent = (member, event) => member.get(`/events/${event.id}`);

/** `answer` is going, maybe, no or waiting. Returns the event as `member` sees it. */
export const answerEvent = (member, event, answer = 'going', guestNames = undefined) =>
    member.post(`/events/${event.id}/rsvp`, { answer, guestNames });

/** Answers for each of `members`, in order. */
export async function answerEventForAll(members, event, answer) {
    for (const member of members) {
        await answerEvent(member, event, answer);
    }
}

export const editEvent = (host, event, changes) => host.patch(`/events/${event.id}`, changes);

export const cancelEvent = (host, event, body) => host.post(`/events/${event.id}/cancel`, body);

export async function listAttendeeNames(member, event, answer = 'going') {
    const { items } = await member.get(`/events/${event.id}/attendees`, { answer });
    return items.map(({ person }) => person.displayName);
}

/** Returns the texts of the member's notices of `kind` about `event`. */
export async function listEventNoticeTexts(member, event, kind) {
    const notices = await listNotices(member, kind);
    return notices.filter((notice) => notice.path.includes(event.id)).map((notice) => notice.text);
}

/** Returns how many notices of `kind` about `event` each of `members` has. */
export const countEventNotices = (members, event, kind) =>
    Promise.all(members.map(async (member) => (await listEventNoticeTexts(member, event, kind)).length));
