import { DAY_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { eventInputSchema } from '@sevenish/core/events/inputSchemas';
import { getDefaultAgeRange } from '@sevenish/core/groups/ageRange';
import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';

const DEFAULT_DURATION_MS = 90 * MINUTE_MS;
const DEFAULT_CAPACITY = 10;
const DEFAULT_TOURNAMENT_CAPACITY = 128;

export const DEFAULT_TEAMS = [
    { name: 'Reds', color: 'red' },
    { name: 'Blues', color: 'blue' },
];

export const getDefaultCapacity = (format) =>
    format === 'tournament' ? DEFAULT_TOURNAMENT_CAPACITY : DEFAULT_CAPACITY;

export const getDefaultVisibility = (groupId) => (groupId ? 'group' : 'invited');

const getTomorrowEvening = () =>
    fromWallClock({ date: toWallClock(Date.now() + DAY_MS).date, time: '19:00' }).toISOString();

/** Returns EventForm's values for a new event of `me`, in `group` if given. `draft` overrides any of them. */
export function buildNewEventValues(me, group, draft = {}) {
    const startsAt = draft.startsAt ?? getTomorrowEvening();
    return {
        title: '',
        description: '',
        groupId: group?.id ?? null,
        hobby: { name: (group?.hobby ?? me.hobbies[0]).name },
        level: null,
        format: 'gathering',
        visibility: getDefaultVisibility(group?.id),
        ...getDefaultAgeRange(me.isMinor),
        startsAt,
        endsAt: new Date(Date.parse(startsAt) + DEFAULT_DURATION_MS).toISOString(),
        frequency: null,
        untilDate: null,
        point: group?.point ?? null,
        venueLabel: group?.areaLabel ?? '',
        capacity: getDefaultCapacity(draft.format),
        maxGuests: 0,
        teams: draft.format === 'team_match' ? DEFAULT_TEAMS : [],
        playersChooseTeams: true,
        coHostIds: [],
        inviteeIds: [],
        isHostGoing: draft.format !== 'tournament',
        ...draft,
    };
}

/** Returns EventForm's values for an existing event. Parsing drops the fields that cannot be edited. */
export const buildEditedEventValues = (event) =>
    eventInputSchema.parse({
        ...event,
        frequency: event.series?.frequency,
        untilDate: event.series?.untilDate,
        coHostIds: event.hosts.map((host) => host.id).filter((hostId) => hostId !== event.creatorId),
    });
