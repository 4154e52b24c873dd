import { Refusal } from '../common/Refusal.js';
import { commonRefusals } from '../common/refusals.js';
import { formatCount } from '../common/text.js';

export const peopleRefusals = {
    memberNotFound: () => commonRefusals.notFound("This member's profile isn't available."),
    ownAccount: () => new Refusal(422, 'own_account', "That's you. Choose another member."),
    alreadyBonded: () => new Refusal(409, 'already_bonded', 'You two already have a bond.'),
    requestPending: () => new Refusal(409, 'request_pending', 'Your request is still waiting for an answer.'),
    requestClosed: () => new Refusal(409, 'request_closed', 'This request has already been answered or cancelled.'),
    notBonded: () => new Refusal(409, 'not_bonded', "You two don't have a bond."),
    // The text gives no reason, so that it does not tell an adult who is under 18.
    requestNotAllowed: () => new Refusal(409, 'request_not_allowed', "You can't make a bond with this member."),
    recentlyDeclined: (dayCount) =>
        new Refusal(
            409,
            'recently_declined',
            `Your last request wasn't accepted. You can ask again in ${formatCount(dayCount, 'day')}.`,
        ),
};
