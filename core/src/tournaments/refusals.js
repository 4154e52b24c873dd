import { Refusal } from '../common/Refusal.js';
import { formatCount } from '../common/text.js';

const createConflict = (code, message) => new Refusal(409, code, message);

export const tournamentRefusals = {
    cancelled: () => createConflict('event_cancelled', 'This tournament was cancelled.'),
    entriesClosed: () => createConflict('entries_closed', 'Entries have closed.'),
    alreadyDrawn: () => createConflict('already_drawn', "That can't change after the draw."),
    notDrawn: () => createConflict('not_drawn', "The draw hasn't been made yet."),
    resultsClosed: () => createConflict('results_closed', 'The host has closed the results.'),
    hasResults: () => createConflict('has_results', "That can't change once a result is in."),
    hasEntrants: () =>
        createConflict('has_entrants', 'Remove the entrants before you switch between teams and players.'),
    limitBelowEntrants: (count) =>
        createConflict('limit_below_entrants', `${count} have already entered, so the limit can't be lower.`),
    waitlistFull: () => createConflict('entry_waitlist_full', 'The tournament and its waitlist are full.'),
    entrantsFull: () => createConflict('entrants_full', 'The tournament is full. Raise its limit first.'),
    alreadyEntered: () => createConflict('already_entered', 'A person can be in only one entry.'),
    nameTaken: (name) => createConflict('name_taken', `“${name}” has already entered.`),
    teamFull: (maxTeamSize) => createConflict('team_full', `A team has at most ${formatCount(maxTeamSize, 'player')}.`),
    notGoing: () => createConflict('not_going', 'Only people who are going to the event can be chosen.'),
    // It gives no single reason, so that it reveals neither a block nor an age.
    cannotInvite: () =>
        new Refusal(
            422,
            'cannot_invite',
            'You can invite bonds and group members who can see the event and fit its ages.',
        ),
    unacceptableName: (name) => new Refusal(422, 'invalid_input', `Please reword “${name}”: other people can see it.`),
    notEntered: () => createConflict('not_entered', "This entrant doesn't have a place in the tournament."),
    tooFewEntrants: (noun) => createConflict('too_few_entrants', `Check in at least 2 ${noun}s before the draw.`),
    aloneAtVenue: (venueName) =>
        createConflict('alone_at_venue', `Only one entrant plays at ${venueName}. Move them to another venue.`),
    venueInUse: () => createConflict('venue_in_use', "A venue that has matches can't be removed."),
    matchNotReady: () => createConflict('match_not_ready', "This match doesn't have both sides yet."),
    matchPlayed: () => createConflict('match_played', 'This match already has a result.'),
    matchChanged: () =>
        createConflict('match_changed', 'Someone else has just changed this match. Check it, then save again.'),
    clearsResults: (count) =>
        createConflict('clears_results', `That would clear ${formatCount(count, 'later result')}.`),
    hasClashes: () => createConflict('has_clashes', 'That time clashes with the timetable.'),
    nothingToDelay: () => createConflict('nothing_to_delay', 'There are no matches left to move.'),
    roundUnfinished: () => createConflict('round_unfinished', 'Enter every result of this round first.'),
    noRoundsLeft: () => createConflict('no_rounds_left', 'There are no more rounds to pair.'),
    rematchNeeded: () => createConflict('rematch_needed', 'No round without a rematch exists.'),
};
