import { DAY_MS } from '@sevenish/core/common/durations';
import { getDemoTime, getDemoWeekday } from '../city.js';
import { JUNIOR_GROUP, JUNIOR_PLAYERS, JUNIOR_SESSIONS } from '../content/juniorTennis.js';
import { signUpResident } from '../signUpResident.js';

const HISTORY_MS = 60 * DAY_MS;
const SESSION_CAPACITY = 8;

/** Returns the number of days, from 1 to 7, until the next `weekday`. */
const countDaysUntil = (weekday) => ((weekday - getDemoWeekday() + 6) % 7) + 1;

async function seedSession(group, [host, ...players], { weekday, ...fields }) {
    const dayOffset = countDaysUntil(weekday);
    const event = await host.post('/events', {
        ...fields,
        groupId: group.id,
        point: group.point,
        venueLabel: `${group.areaLabel} courts`,
        startsAt: getDemoTime(dayOffset, '18:00'),
        endsAt: getDemoTime(dayOffset, '19:30'),
        frequency: 'weekly',
        visibility: 'public',
        capacity: SESSION_CAPACITY,
        isHostGoing: true,
    });
    const attendees = players.filter(({ user }) => user.hobbies.some(({ level }) => level === fields.level));
    for (const attendee of attendees) {
        await attendee.post(`/events/${event.id}/rsvp`, { answer: 'going' });
    }
}

/** Gives an under-18 partners of every level in Discover, and a group with games on weekday evenings. */
export async function seed(demo) {
    const { clock } = demo.server;
    clock.advanceBy(-HISTORY_MS);
    const players = await Promise.all(
        JUNIOR_PLAYERS.map((profile, index) =>
            signUpResident(demo, { ...profile, email: `junior${index}@demo.sevenish.example` }),
        ),
    );
    const [leader, ...joiners] = players;
    const group = await leader.post('/groups', JUNIOR_GROUP);
    for (const joiner of joiners) {
        await joiner.post(`/groups/${group.id}/join`);
    }

    clock.reset();
    for (const session of JUNIOR_SESSIONS) {
        await seedSession(group, players, session);
    }
}
