import { isMinor } from '@sevenish/core/accounts/age';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { findOrganiserAgeRefusal, getDefaultAgeRange } from '@sevenish/core/groups/ageRange';
import { findOrCreateHobbies } from '../../accounts/hobbies.js';
import { getTimeZone } from '../../places/timeZones.js';
import { findNearestTown } from '../../places/towns.js';
import { assertAcceptableText } from '../../platform/wordFilter.js';

export function assertCanHostAgeRange(context, user, ageRange, groupType) {
    const organiser = { isMinor: isMinor(user.birthDate, context.clock.getNow()), groupType };
    const refusal = findOrganiserAgeRefusal(ageRange, organiser, eventRefusals);
    if (refusal) {
        throw refusal;
    }
}

async function resolveHobbyAndAges(tx, user, input, group) {
    if (group) {
        return { hobbyId: group.hobbyId, minAge: group.minAge, maxAge: group.maxAge };
    }
    assertAcceptableText(input.hobby.name);
    const [hobby] = await findOrCreateHobbies(tx, [input.hobby.name]);
    const defaults = getDefaultAgeRange(isMinor(user.birthDate, tx.clock.getNow()));
    return { hobbyId: hobby.id, minAge: input.minAge ?? defaults.minAge, maxAge: input.maxAge ?? defaults.maxAge };
}

/**
 * Converts an eventInputSchema value to the columns of `events` that the occurrences of a series share.
 * `group` is null, or has the `hobbyId`, `minAge` and `maxAge` that a group's event takes.
 */
export async function buildSettings(tx, user, input, group) {
    assertAcceptableText(input.title, input.description, input.venueLabel);
    assertAcceptableText(...(input.teams ?? []).map((team) => team.name));
    return {
        ...(await resolveHobbyAndAges(tx, user, input, group)),
        title: input.title,
        description: input.description ?? '',
        level: input.level ?? null,
        format: input.format ?? 'gathering',
        visibility: input.visibility ?? (group ? 'group' : 'invited'),
        lat: input.point.lat,
        lng: input.point.lng,
        venueLabel: input.venueLabel,
        timeZone: getTimeZone(input.point),
        country: findNearestTown(input.point).country,
        capacity: input.capacity,
        maxGuests: input.maxGuests ?? 0,
        playersChooseTeams: input.playersChooseTeams ?? true,
    };
}

/** Converts a row of selectEventRows and its `teams` back to the fields of eventInputSchema. */
export const toEventInput = (event, teams) => ({
    ...event,
    hobby: { name: event.hobbyName },
    point: { lat: event.lat, lng: event.lng },
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
    teams: teams.map(({ id, name, color }) => ({ id, name, color })),
});
