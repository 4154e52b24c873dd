import { formatMoney } from '@sevenish/core/business/money';
import { isolateRightToLeft } from '@sevenish/core/common/text';

const AUDIENCE_NAMES = { all: 'everyone', staff: 'staff only' };

const TASK_STATUS_VERBS = { open: 'reopened', doing: 'started', done: 'finished' };

function describePrivacyChange({ subject, isListed, shareLocation }) {
    if (shareLocation !== undefined) {
        return `${subject} ${shareLocation ? 'started' : 'stopped'} sharing their location`;
    }
    return `${subject} chose to be ${isListed ? 'visible to' : 'hidden from'} other customers`;
}

const SENTENCES_BY_ACTION = {
    'group.updated': ({ actor }) => `${actor} edited the group's details`,
    'group.closed': ({ actor }) => `${actor} closed the group`,

    'member.requested': ({ subject }) => `${subject} asked to join`,
    'member.requestWithdrawn': ({ subject }) => `${subject} withdrew their request to join`,
    'member.invited': ({ actor, subject }) => `${actor} invited ${subject}`,
    'member.inviteDeclined': ({ subject }) => `${subject} declined an invite`,
    'member.inviteWithdrawn': ({ actor, subject }) => `${actor} withdrew the invite to ${subject}`,
    'member.joined': ({ subject }) => `${subject} joined`,
    'member.approved': ({ actor, subject }) => `${actor} let ${subject} join`,
    'member.declined': ({ actor, subject }) => `${actor} declined ${subject}'s request to join`,
    'member.left': ({ subject }) => `${subject} left`,
    'member.removed': ({ actor, subject }) => `${actor} removed ${subject}`,
    'member.banned': ({ actor, subject }) => `${actor} banned ${subject}`,
    'member.unbanned': ({ actor, subject }) => `${actor} lifted the ban on ${subject}`,
    'member.roleChanged': ({ actor, subject, role }) =>
        `${actor} made ${subject} ${role === 'staff' ? 'a member of staff' : 'a customer'}`,
    'member.privacyChanged': describePrivacyChange,
    'member.sharingEnded': ({ subject }) => `${subject}'s location sharing switched itself off`,

    'charge.requested': ({ actor, subject, amount, description }) =>
        `${actor} charged ${subject} ${amount} for “${description}”`,
    'charge.resent': ({ actor, subject, amount }) => `${actor} sent ${subject} the request for ${amount} again`,
    'charge.cancelled': ({ actor, subject, amount }) => `${actor} cancelled the charge of ${amount} to ${subject}`,
    'charge.voided': ({ subject, amount }) => `The charge of ${amount} to ${subject} was cancelled automatically`,
    'charge.paid': ({ subject, amount, description }) => `${subject} paid ${amount} for “${description}”`,
    'charge.failed': ({ subject, amount }) => `${subject}'s payment of ${amount} failed`,
    'charge.refunded': ({ actor, subject, amount }) => `${actor} refunded ${amount} to ${subject}`,
    'charge.paymentReturned': ({ subject, description }) =>
        `A payment from ${subject} for “${description}” couldn't be accepted and was refunded`,
    'charge.refundRefused': ({ subject, amount }) => `The payment service refused to refund ${amount} to ${subject}`,

    'credit.added': ({ actor, subject, amount, reason }) =>
        `${actor} added ${amount} to ${subject}'s credit by hand: “${reason}”`,
    'credit.spent': ({ actor, subject, amount, reason }) =>
        `${actor} spent ${amount} of ${subject}'s credit on “${reason}”`,

    'task.created': ({ actor, title }) => `${actor} created the task “${title}”`,
    'task.edited': ({ actor, title }) => `${actor} edited the task “${title}”`,
    'task.assigned': ({ actor, subject, title }) => `${actor} assigned “${title}” to ${subject}`,
    'task.unassigned': ({ title }) => `The task “${title}” is no longer assigned`,
    'task.statusChanged': ({ actor, title, status }) => `${actor} ${TASK_STATUS_VERBS[status]} “${title}”`,
    'task.deleted': ({ actor, title }) => `${actor} deleted the task “${title}”`,

    'document.uploaded': ({ actor, name, visibleTo }) => `${actor} shared ${name} with ${AUDIENCE_NAMES[visibleTo]}`,
    'document.audienceChanged': ({ actor, name, visibleTo }) =>
        `${actor} made ${name} visible to ${AUDIENCE_NAMES[visibleTo]}`,
    'document.deleted': ({ actor, name }) => `${actor} deleted ${name}`,
    'document.removed': ({ name }) => `Sevenish moderators removed ${name}`,
};

/** Returns the sentence for a log entry. Names are looked up on reading, so an erased member reads "Deleted user". */
export function describeLogEntry({ action, actorId, subjectId, data }, getPerson) {
    const fields = {
        ...data,
        actor: isolateRightToLeft(getPerson(actorId).displayName),
        subject: isolateRightToLeft(getPerson(subjectId).displayName),
        amount: data.currency ? formatMoney(data.amountMinor, data.currency) : null,
    };
    return SENTENCES_BY_ACTION[action]?.(fields) ?? `${fields.actor} made a change`;
}
