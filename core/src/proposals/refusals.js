import { Refusal } from '../common/Refusal.js';
import { MAX_OPTION_COUNT } from './rules.js';

const CLOSED_MESSAGES = {
    agreed: 'This meetup has already been agreed.',
    declined: 'This proposal was declined.',
    withdrawn: 'This proposal was withdrawn.',
    expired: 'This proposal has run out of time.',
};

export const proposalRefusals = {
    notFound: () => new Refusal(404, 'not_found', "We couldn't find that proposal. It may have been removed."),
    proposerOnly: () => new Refusal(403, 'proposer_only', 'Only the person who proposed this can do that.'),
    organisersOnly: () => new Refusal(403, 'organisers_only', "Only the group's organisers can make this an event."),
    closed: (status) => new Refusal(409, 'proposal_closed', CLOSED_MESSAGES[status]),
    optionChanged: () => new Refusal(409, 'option_changed', 'That option has just changed. Take another look.'),
    optionPassed: () => new Refusal(409, 'option_passed', 'That time has already passed.'),
    lastOption: () => new Refusal(409, 'last_option', 'A proposal needs at least one time that is still to come.'),
    tooManyOptions: () =>
        new Refusal(409, 'too_many_options', `A proposal can have at most ${MAX_OPTION_COUNT} options.`),
    tooManyOpen: () =>
        new Refusal(
            409,
            'too_many_proposals',
            'Too many proposals are open in this chat. Settle or withdraw one first.',
        ),
    duplicateOption: () => new Refusal(422, 'duplicate_option', 'That time and place is already an option.'),
    startInPast: () => new Refusal(422, 'start_in_past', 'Pick a time that is still to come.'),
    deadlineInPast: () => new Refusal(422, 'deadline_in_past', 'Pick a deadline that is still to come.'),
    deadlineTooLate: () => new Refusal(422, 'deadline_too_late', "The deadline can't be after the last option starts."),
    privateOnly: () => new Refusal(422, 'private_only', 'In a group, answer each option with yes, maybe or no.'),
    groupOnly: () => new Refusal(422, 'group_only', 'A meetup of two is on as soon as you both agree.'),
};
