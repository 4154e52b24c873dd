import { MINUTE_MS } from '@sevenish/core/common/durations';
import { consumeQuota } from '../../platform/quotas.js';
import { isEntered, listEntrants } from '../entries/entrantStore.js';
import { estimatePlannedMatchCount, planFormats } from '../rules/planner.js';
import { getSchedulingOptions } from './scheduling.js';

// Planning blocks the event loop for about 10 microseconds a match, so a host gets about a tenth of a core.
export const PLANNED_MATCH_QUOTA = {
    name: 'plannedMatches',
    limit: 600_000,
    windowMs: MINUTE_MS,
    message: "That's a lot of big plans at once. Try again in a minute.",
};

/** Plans for the checked-in entrants, or else for all with a place, or for `entrantCount` hypothetical ones. */
export async function planTournament(context, tournament, host, { entrantCount, ...options }) {
    const enteredEntrants = (await listEntrants(context, tournament)).filter(isEntered);
    const { venues } = tournament.timetable;
    const hypotheticalEntrants = Array.from({ length: entrantCount ?? tournament.maxEntrants }, (_, index) => ({
        id: `entrant ${index + 1}`,
        seed: index + 1,
        venueId: venues[index % venues.length].id,
    }));
    const realFields = entrantCount ? [] : [enteredEntrants.filter(({ isCheckedIn }) => isCheckedIn), enteredEntrants];
    const entrants = realFields.find((field) => field.length >= 2) ?? hypotheticalEntrants;
    await consumeQuota(context, PLANNED_MATCH_QUOTA, host.id, estimatePlannedMatchCount(entrants.length, options));
    const setup = { ...getSchedulingOptions(context, tournament), entrants, scoring: tournament.scoring };
    return { entrantCount: entrants.length, formats: planFormats(setup, options) };
}
