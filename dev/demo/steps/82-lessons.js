import { HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { getDestinationPoint } from '@sevenish/core/places/distance';
import { sendPosition, setLocationSharing } from '../../client/business.js';
import { sendMessageAs } from '../../client/messages.js';
import { getDemoTime } from '../city.js';
import { TASKS } from '../content/business.js';

async function seedTasks(school) {
    for (const { assigneeKey, dueDayOffset, ...fields } of TASKS) {
        const dueAt = dueDayOffset ? getDemoTime(dueDayOffset, '18:00') : null;
        await school.owner.post(`/groups/${school.group.id}/tasks`, {
            ...fields,
            dueAt,
            assigneeId: school[assigneeKey]?.id,
        });
    }
}

async function createLesson({ owner, group }, attendees, { title, startMs, durationMs }) {
    const lesson = await owner.post('/events', {
        title,
        groupId: group.id,
        hobby: { name: group.hobby.name },
        format: 'gathering',
        visibility: 'group',
        startsAt: new Date(startMs).toISOString(),
        endsAt: new Date(startMs + durationMs).toISOString(),
        point: group.point,
        venueLabel: group.areaLabel,
        capacity: 12,
    });
    await Promise.all(attendees.map((attendee) => attendee.post(`/events/${lesson.id}/rsvp`, { answer: 'going' })));
    return lesson;
}

/** Its customers are checked in, and their credit is still to be spent. */
async function seedPastLesson({ server, school }) {
    const attendees = school.customers.slice(1, 7);
    const startMs = Date.parse(getDemoTime(-2, '19:00'));
    const lesson = await createLesson(school, attendees, { title: 'Improvers: volleys', startMs, durationMs: HOUR_MS });
    server.clock.setNow(startMs);
    for (const attendee of attendees) {
        await school.owner.put(`/events/${lesson.id}/attendees/${attendee.id}/check-in`, { isCheckedIn: true });
    }
}

async function seedLiveLesson({ server, school, random }) {
    const sharers = [school.staff, ...school.customers.slice(-4)];
    const startMs = (Math.floor(Date.now() / HOUR_MS) - 1) * HOUR_MS;
    const lesson = await createLesson(school, sharers, {
        title: 'Fitness day on the Downs',
        startMs,
        durationMs: 5 * HOUR_MS,
    });
    await sendMessageAs(
        school.owner,
        school.group.threadId,
        'Good work on the volleys! Bring running shoes to the fitness day.',
    );
    for (const [index, sharer] of sharers.entries()) {
        server.clock.setNow(Date.now() - (sharers.length - 1 - index) * MINUTE_MS);
        await setLocationSharing(sharer, lesson, true);
        await sendPosition(
            sharer,
            lesson,
            getDestinationPoint(lesson.point, 0.26 + 0.12 * random.nextFraction(), 20 + index * 72),
        );
    }
    return lesson;
}

/** Returns `liveLesson`, at which the staff member and the last four customers share their location. */
export async function seed(demo) {
    const { server, school } = demo;
    server.clock.setNow(getDemoTime(-2, '08:40'));
    await seedTasks(school);
    await school.applicant.post(`/groups/${school.group.id}/join`, { note: 'Complete beginner. Is that all right?' });
    await seedPastLesson(demo);
    server.clock.advanceBy(2 * HOUR_MS);
    return { liveLesson: await seedLiveLesson(demo) };
}
