import { DAY_MS } from '@sevenish/core/common/durations';
import { sendDueEventNotices } from '@sevenish/server/events/notifications/reminders';
import { getDemoTime, getDemoWeekday } from '../city.js';
import { CHESS_AND_COFFEE, DOUBLES, FIVE_A_SIDE, GAMES_NIGHT, GROUP_EVENTS } from '../content/events.js';

const TUESDAY = 2;
const GROUP_EVENT_ANSWER_COUNT = 3;

function createEvent(host, [dayOffset, startTime, endTime], fields) {
    const times = { startsAt: getDemoTime(dayOffset, startTime), endsAt: getDemoTime(dayOffset, endTime) };
    return host.post('/events', { isHostGoing: true, ...times, ...fields });
}

async function answerForAll(members, event, answer = 'going') {
    for (const member of members) {
        await member.post(`/events/${event.id}/rsvp`, { answer });
    }
}

function getLastTuesdayOffset() {
    return -(((getDemoWeekday() - TUESDAY + 6) % 7) + 1);
}

async function seedPlayedMatch({ leader, members, id: groupId }) {
    const match = await createEvent(leader, [getLastTuesdayOffset(), '19:00', '20:00'], { ...FIVE_A_SIDE, groupId });
    await answerForAll(members.slice(1, 10), match);
    return leader.post(`/events/${match.id}/balance`);
}

/** Records last week's result, then fills the coming match and its waitlist. */
async function seedNextMatch({ leader, members }, playedMatch) {
    const scores = playedMatch.teams.map((team, index) => ({ teamId: team.id, score: [7, 5][index] }));
    const { series } = await leader.put(`/events/${playedMatch.id}/result`, { scores });
    const match = series.occurrences.find(({ startsAt }) => Date.parse(startsAt) > Date.now());
    await answerForAll([...members.slice(0, 2), ...members.slice(5, 15)], match, 'waiting');
    await answerForAll([members[3]], match, 'maybe');
    return leader.post(`/events/${match.id}/balance`);
}

async function seedGroupEvent({ accounts, groups }, [groupKey, { schedule, ...fields }]) {
    const { id: groupId, leader, members, point, areaLabel: venueLabel } = groups[groupKey];
    const event = await createEvent(leader, schedule, { groupId, point, venueLabel, visibility: 'public', ...fields });
    const others = members.slice(1).filter((member) => member !== accounts.member);
    await answerForAll(others.slice(0, GROUP_EVENT_ANSWER_COUNT), event);
    return [groupKey, event];
}

async function seedHostedEvent(host, schedule, fields, attendees) {
    const event = await createEvent(host, schedule, fields);
    await answerForAll(attendees, event);
    return event;
}

/** Returns `events`: playedMatch, nextMatch, finished, doubles, invitation, and one for each GROUP_EVENTS key. */
export async function seed(demo) {
    const { server, accounts, adults, groups } = demo;
    const listPlayers = ({ hobby }, count) =>
        adults.filter(({ user }) => user.hobbies.some(({ name }) => name === hobby.name)).slice(0, count);

    server.clock.advanceBy(-8 * DAY_MS);
    const [playedMatch, finished] = await Promise.all([
        seedPlayedMatch(groups.fiveASide),
        seedHostedEvent(accounts.member, [-1, '11:00', '13:00'], CHESS_AND_COFFEE, listPlayers(CHESS_AND_COFFEE, 5)),
    ]);

    server.clock.reset();
    await sendDueEventNotices(server.context);
    const [nextMatch, doubles, invitation, ...groupEvents] = await Promise.all([
        seedNextMatch(groups.fiveASide, playedMatch),
        seedHostedEvent(accounts.member, [2, '19:00', '20:30'], DOUBLES, listPlayers(DOUBLES, 2)),
        createEvent(accounts.partner, [2, '20:00', '23:00'], { ...GAMES_NIGHT, inviteeIds: [accounts.member.id] }),
        ...Object.entries(GROUP_EVENTS).map((entry) => seedGroupEvent(demo, entry)),
    ]);
    await Promise.all(
        listPlayers(DOUBLES, 24).map((player) => player.put('/offer-subscription', { isSubscribed: true })),
    );
    return { events: { playedMatch, nextMatch, finished, doubles, invitation, ...Object.fromEntries(groupEvents) } };
}
