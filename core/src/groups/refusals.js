import { Refusal } from '../common/Refusal.js';
import { formatAgeRange } from './ageRange.js';

export const groupRefusals = {
    notFound: () => new Refusal(404, 'not_found', "We couldn't find that group. It may have closed."),
    full: () => new Refusal(409, 'group_full', 'Group is full'),
    outsideAgeRange: (ageRange) => new Refusal(422, 'age_range', `This group is for ages ${formatAgeRange(ageRange)}.`),
    banned: () => new Refusal(409, 'banned', "You can't join this group unless its leader invites you back."),
    notTakingRequests: () => new Refusal(409, 'not_taking_requests', "This group isn't taking new members just now."),
    leaderMustHandOver: () =>
        new Refusal(409, 'leader_must_hand_over', 'Hand over leadership to another member before you leave.'),
    notActiveMember: () => new Refusal(409, 'not_active_member', "That person isn't a member of this group."),
    noPendingRequest: () => new Refusal(409, 'no_pending_request', 'That request was withdrawn or already answered.'),
    leaderRoleFixed: () => new Refusal(409, 'leader_role_fixed', 'To change your own role, hand over leadership.'),
    businessRequired: () => new Refusal(409, 'business_required', 'Set up your business to open a business group.'),
    businessTypeFixed: () =>
        new Refusal(409, 'business_type_fixed', "A group can't be changed to or from a business group."),
    businessOwnerFixed: () =>
        new Refusal(409, 'business_owner_fixed', 'A business group stays with its owner. You can close it instead.'),
    onlyForMinors: () => new Refusal(422, 'only_for_minors', "Adults can't run a group that is only for under-18s."),
    onlyForAdults: () => new Refusal(422, 'only_for_adults', "Under-18s can't run a group that is only for adults."),
    limitBelowMemberCount: (memberCount) =>
        new Refusal(
            409,
            'limit_below_member_count',
            `The group has ${memberCount} members, so the limit can't be lower.`,
        ),
};
