import { eventRefusals } from '@sevenish/core/events/refusals';
import { getEventStatus } from '@sevenish/core/events/status';
import { balanceTeams } from '@sevenish/core/events/teamBalance';
import { isAnyOf } from '../../platform/database/expressions.js';
import { assertEventOpen, loadEvent, lockEvent, lockHostedEvent } from '../access.js';
import { invalidateEvent } from '../audience.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { lockHostedOccurrences } from '../series/occurrenceLocks.js';
import { postEventLine } from '../thread/threadPosts.js';
import { listTeams } from './teams.js';

function loadMatchTeams(tx, event) {
    if (event.format !== 'team_match') {
        throw eventRefusals.notTeamMatch();
    }
    if (event.cancelledAt) {
        throw eventRefusals.cancelled();
    }
    return listTeams(tx, event.id);
}

const listGoingPlayers = (tx, event) =>
    tx.db
        .selectFrom('rsvps')
        .leftJoin('userHobbies', (join) =>
            join.onRef('userHobbies.userId', '=', 'rsvps.userId').on('userHobbies.hobbyId', '=', event.hobbyId),
        )
        .select(['rsvps.userId', 'rsvps.partySize', 'userHobbies.level'])
        .where((eb) => eb.and({ eventId: event.id, answer: 'going' }))
        .orderBy('answerNumber')
        .execute();

/** Moves `userIds` to `team` (null for none) and notifies those whose team changed. */
async function assignPlayers(tx, event, { actorId, team, userIds }) {
    const teamId = team?.id ?? null;
    const movedRows = await tx.db
        .updateTable('rsvps')
        .set({ teamId })
        .where('eventId', '=', event.id)
        .where(isAnyOf('userId', userIds))
        .where('teamId', 'is distinct from', teamId)
        .returning('userId')
        .execute();
    if (team) {
        await sendEventNotice(tx, event, {
            kind: 'event.teamAssigned',
            actorId,
            userIds: movedRows.map((row) => row.userId),
            data: { teamName: team.name },
        });
    }
    await invalidateEvent(tx, event);
}

function assertCanChooseOwnTeam(tx, event, isOwnChoice) {
    if (!isOwnChoice) {
        throw eventRefusals.hostsOnly();
    }
    if (!event.playersChooseTeams) {
        throw eventRefusals.hostPicksTeams();
    }
    assertEventOpen(tx, event);
}

/** A host moves anyone, also after the match. A player moves only themselves, where the host allows it. */
export async function setPlayerTeam(tx, user, { eventId, userId, teamId }) {
    await lockEvent(tx, eventId);
    const event = await loadEvent(tx, user, eventId);
    const teams = await loadMatchTeams(tx, event);
    if (!event.isHost) {
        assertCanChooseOwnTeam(tx, event, userId === user.id);
    }
    const team = teams.find(({ id }) => id === teamId) ?? null;
    if (teamId && !team) {
        throw eventRefusals.teamsChanged();
    }
    const players = await listGoingPlayers(tx, event);
    if (players.every((player) => player.userId !== userId)) {
        throw eventRefusals.notGoing();
    }
    await assignPlayers(tx, event, { actorId: user.id, team, userIds: [userId] });
}

export async function balanceMatch(tx, host, eventId) {
    const event = await lockHostedEvent(tx, host, eventId);
    assertEventOpen(tx, event);
    const teams = await loadMatchTeams(tx, event);
    const lineUps = balanceTeams(await listGoingPlayers(tx, event), teams.length);
    for (const [index, team] of teams.entries()) {
        await assignPlayers(tx, event, { actorId: host.id, team, userIds: lineUps[index] });
    }
}

/** Records or corrects the result. `scores` must cover exactly the event's teams. */
export async function recordResult(tx, host, eventId, scores) {
    const [event] = await lockHostedOccurrences(tx, host, eventId, 'single');
    const teams = await loadMatchTeams(tx, event);
    if (getEventStatus(event, tx.clock.getNow()) === 'scheduled') {
        throw eventRefusals.notStarted();
    }
    const scoresByTeamId = new Map(scores.map(({ teamId, score }) => [teamId, score]));
    if (scores.length !== teams.length || teams.some((team) => !scoresByTeamId.has(team.id))) {
        throw eventRefusals.teamsChanged();
    }
    if (teams.every((team) => team.score === scoresByTeamId.get(team.id))) {
        return;
    }
    for (const { teamId, score } of scores) {
        await tx.db.updateTable('teams').set({ score }).where('id', '=', teamId).execute();
    }

    const data = { teams: teams.map(({ id, name }) => ({ name, score: scoresByTeamId.get(id) })) };
    const userIds = (await listGoingPlayers(tx, event)).map((player) => player.userId);
    await sendEventNotice(tx, event, { kind: 'event.result', actorId: host.id, userIds, data });
    await postEventLine(tx, event, 'event.result', data);
    await invalidateEvent(tx, event);
}
