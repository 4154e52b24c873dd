import { summarizeProposal } from '@sevenish/core/proposals/summary';
import { sql } from 'kysely';
import { isBlockedWith } from '../accounts/blockConditions.js';
import { selectActiveThreadMembers } from '../chat/threadAccess.js';
import { describeEvent } from '../events/notifications/eventTexts.js';
import { sendNotice, withdrawNotices } from '../notices/sendNotice.js';

const RSVP_SENTENCES = {
    going: "You're going",
    waiting: "It's full, so you're on the waitlist",
    maybe: 'You said maybe. Are you in?',
    hosting: "You're the host",
};

const defineKind = (icon, getText, options) => ({
    category: 'events',
    icon,
    getText,
    getPath: ({ threadId }) => `threads/${threadId}`,
    ...options,
});

// A notice from a group's thread names nobody, because its recipient may not be allowed to see the actor.
export const proposalNoticeKinds = {
    'proposal.bondRequested': defineKind(
        'calendar',
        ({ actorName, data }) => `${actorName} sent you a bond request with a plan: ${summarizeProposal(data)}`,
        { category: 'bonds', isDigested: true, getPath: () => 'bonds' },
    ),
    'proposal.optionAdded': defineKind(
        'add-circle',
        ({ data }) => `There's a new option for ${data.title}. Can you make it?`,
    ),
    'proposal.optionEdited': defineKind(
        'create',
        ({ data }) => `An option for ${data.title} has changed. Can you make it?`,
    ),
    'proposal.accepted': defineKind(
        'checkmark-circle',
        ({ actorName, data }) => `${actorName} accepted: ${describeEvent(data)} at ${data.venueLabel}`,
        { isUrgent: true },
    ),
    'proposal.declined': defineKind(
        'close-circle',
        ({ actorName, data }) => `${actorName} can't make ${data.title}. Try another time?`,
    ),
    'proposal.published': defineKind(
        'checkmark-circle',
        ({ data }) => `It's on: ${describeEvent(data)} at ${data.venueLabel}. ${RSVP_SENTENCES[data.role]}`,
        { isUrgent: true, getPath: ({ eventId }) => `events/${eventId}` },
    ),
    'proposal.missed': defineKind('hourglass', ({ data }) => `${data.title} is off: too few said yes by the deadline`),
};

const getCollapseKey = (proposal) => `proposal:${proposal.id}`;

/** Returns the proposer and the members who answered any option. In a private thread, both members. */
export async function listFollowerIds(context, proposal, actorId = null) {
    const isFollower = sql`(
        users.id = ${proposal.proposerId}
        OR (SELECT kind FROM threads WHERE id = ${proposal.threadId}) = 'private'
        OR users.id IN (
            SELECT user_id FROM proposal_votes JOIN proposal_options ON proposal_options.id = option_id
            WHERE proposal_id = ${proposal.id}
        )
    )`;
    const users = await selectActiveThreadMembers(context, proposal.threadId)
        .select('users.id')
        .where(isFollower)
        .where(sql`NOT ${isBlockedWith(actorId, 'users.id')}`)
        .execute();
    return users.map((user) => user.id);
}

/** A recipient's earlier notice about `proposal` is replaced. */
export const sendProposalNotice = (tx, proposal, { data, ...notice }) =>
    sendNotice(tx, {
        collapseKey: getCollapseKey(proposal),
        data: { threadId: proposal.threadId, title: proposal.title, ...data },
        ...notice,
    });

export const withdrawProposalNotices = (tx, proposal) => withdrawNotices(tx, { collapseKey: getCollapseKey(proposal) });
