import { Refusal } from '../common/Refusal.js';

export const inviteRefusals = {
    notFound: () =>
        new Refusal(404, 'invite_not_found', "We couldn't find that invite. Check the code or ask for a new one."),
    expired: () => new Refusal(409, 'invite_expired', 'Invite expired — ask for a new one.'),
    used: () => new Refusal(409, 'invite_used', 'This invite has already been used.'),
    notBonded: () => new Refusal(409, 'not_bonded', 'You can pick only your bonds. Send anyone else a link.'),
};
