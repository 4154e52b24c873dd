import { formatCount, isolateRightToLeft } from '../common/text.js';
import { inviteRefusals } from './refusals.js';

const REFUSALS_BY_STATUS = { expired: inviteRefusals.expired, used: inviteRefusals.used };

/** Returns the refusal that an invite with `status` gets, or null if the invite is usable. */
export const findStatusRefusal = (status) => REFUSALS_BY_STATUS[status]?.() ?? null;

/** Returns the words that precede the target's title. */
export const getInviteLeadIn = ({ inviterName }) =>
    inviterName ? `${isolateRightToLeft(inviterName)} invited you to` : "You're invited to";

export const formatInvitesSent = (count) => `${formatCount(count, 'invite')} sent.`;

export const getInviteSentence = (invite) => `${getInviteLeadIn(invite)} ${isolateRightToLeft(invite.title)}`;
