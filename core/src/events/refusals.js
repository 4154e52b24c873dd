import { Refusal } from '../common/Refusal.js';
import { formatCount } from '../common/text.js';
import { formatAgeRange } from '../groups/ageRange.js';

export const eventRefusals = {
    notFound: () => new Refusal(404, 'not_found', "We couldn't find that event. It may be for invited people only."),
    hostsOnly: () => new Refusal(403, 'forbidden', 'Only a host of this event can do that.'),
    seriesHostsOnly: () => new Refusal(403, 'forbidden', 'Only a host of the whole series can do that.'),
    organisersOnly: () => new Refusal(403, 'forbidden', "Only this group's organisers can create its events."),
    full: () => new Refusal(409, 'event_full', 'Event full'),
    noRoomForGuests: () => new Refusal(409, 'event_full', "Event full: there isn't room for that many guests."),
    tooManyGuests: (maxGuests) =>
        new Refusal(
            422,
            'too_many_guests',
            maxGuests === 0 ? "This event doesn't allow guests." : `You can bring ${formatCount(maxGuests, 'guest')}.`,
        ),
    cancelled: () => new Refusal(409, 'event_cancelled', 'This event was cancelled.'),
    finished: () => new Refusal(409, 'event_finished', 'This event has finished.'),
    notStarted: () => new Refusal(409, 'event_not_started', "This event hasn't started yet."),
    startInPast: () => new Refusal(422, 'start_in_past', 'The start must be in the future.'),
    lastDateTooEarly: () => new Refusal(422, 'last_date_too_early', "The last date can't be before this one."),
    recurrenceNeedsSeries: () =>
        new Refusal(422, 'recurrence_needs_series', 'How an event repeats changes for a date and all later ones.'),
    outsideAgeRange: (ageRange) => new Refusal(422, 'age_range', `This event is for ages ${formatAgeRange(ageRange)}.`),
    onlyForMinors: () => new Refusal(422, 'only_for_minors', "Adults can't host an event that is only for under-18s."),
    onlyForAdults: () => new Refusal(422, 'only_for_adults', "Under-18s can't host an event that is only for adults."),
    capacityBelowGoing: (goingCount) =>
        new Refusal(409, 'capacity_below_going', `${goingCount} are already going, so there can't be fewer places.`),
    formatLocked: () => new Refusal(409, 'format_locked', "An event can't be changed to or from a tournament."),
    // These two give no single reason, so that they reveal neither a block nor an age.
    cannotInvite: () =>
        new Refusal(422, 'cannot_invite', "You can invite bonds and group members who fit the event's ages."),
    cannotCoHost: () =>
        new Refusal(422, 'cannot_co_host', "Co-hosts must be bonds or group members who fit the event's ages."),
    cannotRemoveHost: () => new Refusal(409, 'cannot_remove_host', "A host can't be removed from the event."),
    cannotLeaveThread: () =>
        new Refusal(409, 'cannot_leave_thread', "Hosts stay in their event's chat. You can mute it."),
    notGoing: () => new Refusal(409, 'not_going', 'That is only for people who are going.'),
    walkInsClosed: () =>
        new Refusal(
            409,
            'walk_ins_closed',
            'Walk-ins can be checked in from two hours before an event to a day after it.',
        ),
    notTeamMatch: () => new Refusal(409, 'not_team_match', 'This event has no teams.'),
    teamsChanged: () => new Refusal(409, 'teams_changed', 'The teams have changed. Have another look.'),
    hostPicksTeams: () => new Refusal(403, 'forbidden', 'The host picks the teams for this match.'),
    offersUnavailable: () =>
        new Refusal(409, 'offers_unavailable', 'Places can be offered at a public event with room and nobody waiting.'),
    notRepeatable: () => new Refusal(409, 'not_repeatable', 'Only a finished one-off event can be repeated.'),
};
