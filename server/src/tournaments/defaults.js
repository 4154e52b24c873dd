import { clamp } from '@sevenish/core/common/numbers';
import { MAX_ENTRANT_COUNT } from '@sevenish/core/tournaments/inputSchemas';
import { getDefaultDays } from '@sevenish/core/tournaments/playingHours';
import { createScoring } from '@sevenish/core/tournaments/scoring';
import { lockEvent } from '../events/access.js';

const DEFAULT_MAX_TEAM_COUNT = 32;
const DEFAULT_MAX_TEAM_SIZE = 12;

const GENERAL = { entrantKind: 'individual', preset: 'goals', courtKind: 'table', courtCount: 4, matchMinutes: 20 };
const FOOTBALL = { ...GENERAL, entrantKind: 'team', courtKind: 'pitch', courtCount: 2 };
const BASKETBALL = { ...FOOTBALL, courtKind: 'court' };
const TENNIS = { ...GENERAL, preset: 'sets', courtKind: 'court', matchMinutes: 45 };
const VOLLEYBALL = { ...TENNIS, entrantKind: 'team' };
const CHESS = { ...GENERAL, preset: 'chess', courtKind: 'board', courtCount: 16, matchMinutes: 25 };

const DEFAULTS_BY_CATEGORY = { team: FOOTBALL, racket: TENNIS };
const DEFAULTS_BY_HOBBY_NAME = new Map([
    ['Basketball', BASKETBALL],
    ['Netball', BASKETBALL],
    ['Volleyball', VOLLEYBALL],
    ['Beach volleyball', VOLLEYBALL],
    ['Padel', VOLLEYBALL],
    ['Table tennis', { ...GENERAL, preset: 'sets' }],
    ['Chess', CHESS],
    ['Draughts', CHESS],
    ['Go', CHESS],
]);

/** Creates the tournament of a new event, with settings that suit its hobby and times. */
export async function createTournament(tx, eventId) {
    const event = await lockEvent(tx, eventId);
    const { entrantKind, preset, courtKind, courtCount, matchMinutes } =
        DEFAULTS_BY_HOBBY_NAME.get(event.hobbyName) ?? DEFAULTS_BY_CATEGORY[event.hobbyCategory] ?? GENERAL;
    const maxPlayerCount = clamp(event.capacity, 2, MAX_ENTRANT_COUNT);
    await tx.db
        .insertInto('tournaments')
        .values({
            eventId,
            entrantKind,
            maxEntrants: entrantKind === 'team' ? DEFAULT_MAX_TEAM_COUNT : maxPlayerCount,
            maxTeamSize: DEFAULT_MAX_TEAM_SIZE,
            scoring: createScoring(preset),
            timetable: {
                courtKind,
                matchMinutes,
                restMinutes: 5,
                venues: [{ id: 1, name: event.venueLabel, courtCount }],
                days: getDefaultDays(event),
            },
        })
        .execute();
}
