import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { canWatchEvent } from '../../events/access.js';
import { setRsvp } from '../../events/attendance/rsvps.js';
import { listReachableUsers } from '../../events/invitations/invitees.js';
import { withdrawNotices } from '../../notices/sendNotice.js';
import { consumeQuota } from '../../platform/quotas.js';
import { assertHost } from '../access.js';
import { sendTournamentNotice } from '../notices.js';
import { assertAttendee } from './attendees.js';
import { updateEntrants } from './entrantStore.js';
import { withdrawEntrant } from './withdrawal.js';

const INVITE_QUOTA = {
    name: 'teamInvites',
    limit: 500,
    windowMs: DAY_MS,
    message: "You've invited a lot of players today. Try again tomorrow.",
};

const getInviteCollapseKey = (entrant) => `tournament.teamInvite:${entrant.id}`;

export const isOver = (tournament) => tournament.status === 'finished' || tournament.isClosed;

export async function listPlayerIds(context, entrant) {
    const players = await context.db
        .selectFrom('entrantPlayers')
        .select('userId')
        .where('entrantId', '=', entrant.id)
        .orderBy('joinedAt')
        .execute();
    return players.map((player) => player.userId);
}

export function assertRosterOpen(tournament, entrant) {
    if (tournament.entrantKind !== 'team') {
        throw commonRefusals.invalidInput('This tournament has no teams.');
    }
    if (isOver(tournament) || entrant.status === 'withdrawn') {
        throw tournamentRefusals.entriesClosed();
    }
}

export async function insertPlayer(tx, tournament, entrant, userId) {
    const insertedRow = await tx.db
        .insertInto('entrantPlayers')
        .values({ eventId: tournament.eventId, userId, entrantId: entrant.id, joinedAt: tx.clock.getNow() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirst();
    if (!insertedRow) {
        throw tournamentRefusals.alreadyEntered();
    }
    if ((await listPlayerIds(tx, entrant)).length > tournament.maxTeamSize) {
        throw tournamentRefusals.teamFull(tournament.maxTeamSize);
    }
}

/** Deletes the invite of `userId` to `entrant`, and returns whether there was one. */
export async function deleteInvite(tx, entrant, userId) {
    const deletedRow = await tx.db
        .deleteFrom('entrantInvites')
        .where((eb) => eb.and({ entrantId: entrant.id, userId }))
        .returning('userId')
        .executeTakeFirst();
    await withdrawNotices(tx, { userIds: [userId], collapseKey: getInviteCollapseKey(entrant) });
    return deletedRow !== undefined;
}

/** A team invite never widens the event's audience, so each invitee must already be able to see the event. */
async function assertInvitable(tx, { event }, inviter, userIds) {
    const users = await listReachableUsers(tx, { hostId: inviter.id, groupId: event.groupId, userIds });
    for (const userId of userIds) {
        const user = users.find(({ id }) => id === userId);
        const isEligible = user && isWithinAgeRange(event, user.birthDate, tx.clock.getNow());
        if (!isEligible || !(await canWatchEvent(tx, userId, event.id))) {
            throw tournamentRefusals.cannotInvite();
        }
    }
}

export async function invitePlayers(tx, tournament, inviter, entrant, requestedIds) {
    assertRosterOpen(tournament, entrant);
    const playerIds = await listPlayerIds(tx, entrant);
    const userIds = [...new Set(requestedIds)].filter((userId) => !playerIds.includes(userId));
    if (userIds.length === 0) {
        return;
    }
    await assertInvitable(tx, tournament, inviter, userIds);
    await consumeQuota(tx, INVITE_QUOTA, inviter.id, userIds.length);
    const invites = await tx.db
        .insertInto('entrantInvites')
        .values(userIds.map((userId) => ({ entrantId: entrant.id, userId })))
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .execute();
    await sendTournamentNotice(tx, tournament, {
        kind: 'tournament.teamInvite',
        userIds: invites.map((invite) => invite.userId),
        actorId: inviter.id,
        data: { teamName: entrant.name },
        collapseKey: getInviteCollapseKey(entrant),
    });
}

/** Adds `userId` to a team: `user` accepts their own invite, or as a host places an attendee. */
export async function addPlayer(tx, tournament, user, entrant, userId) {
    assertRosterOpen(tournament, entrant);
    const wasInvited = await deleteInvite(tx, entrant, userId);
    if (userId !== user.id || !wasInvited) {
        assertHost(tournament);
    }
    if (userId === user.id) {
        await setRsvp(tx, { eventId: tournament.eventId, user, answer: 'going' });
    } else {
        await assertAttendee(tx, tournament, user, userId);
    }
    await insertPlayer(tx, tournament, entrant, userId);
    await updateEntrants(tx, [entrant.id], { captainId: entrant.captainId ?? userId });
    await sendTournamentNotice(tx, tournament, {
        kind: 'tournament.placed',
        userIds: [userId],
        actorId: user.id,
        data: { teamName: entrant.name },
    });
}

/**
 * Takes `userId` out of a team. The longest-serving player replaces a captain. A team without players is
 * withdrawn, unless it was pasted or drawn, as it can have players outside the app.
 */
export async function removePlayer(tx, tournament, entrant, userId) {
    await tx.db
        .deleteFrom('entrantPlayers')
        .where((eb) => eb.and({ entrantId: entrant.id, userId }))
        .execute();
    if (entrant.captainId !== userId) {
        return;
    }
    const [successorId = null] = await listPlayerIds(tx, entrant);
    await updateEntrants(tx, [entrant.id], { captainId: successorId });
    if (successorId === null && !entrant.isPasted && !tournament.format) {
        await withdrawEntrant(tx, tournament, entrant, null);
    }
}
