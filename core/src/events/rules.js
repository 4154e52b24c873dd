import { DAY_MS, HOUR_MS } from '../common/durations.js';
import { isOnlyForMinors } from '../groups/ageRange.js';
import { getFreePlaceCount } from './status.js';

export const MAX_OFFERS_PER_WEEK = 3;
export const OFFER_RADIUS_KM = 15;

const MAX_DURATION_DAYS = 92;
const WALK_IN_LEAD_TIME_MS = 2 * HOUR_MS;
const WALK_IN_GRACE_PERIOD_MS = DAY_MS;

/** Returns the message for an end that does not fit the start, or null. */
export function getEndError(startsAt, endsAt) {
    const durationMs = new Date(endsAt) - new Date(startsAt);
    if (durationMs <= 0) {
        return 'The end must be after the start.';
    }
    return durationMs > MAX_DURATION_DAYS * DAY_MS ? `An event can last at most ${MAX_DURATION_DAYS} days.` : null;
}

/** Whether a host of `event` (with its `status`) may offer its free places to nearby adults. */
export const canOfferPlaces = (event, isHostMinor) =>
    !isHostMinor &&
    event.status === 'scheduled' &&
    event.visibility === 'public' &&
    !isOnlyForMinors(event) &&
    event.waitingCount === 0 &&
    getFreePlaceCount(event) > 0;

/** Whether a host of `event` (with its `status`) may check in someone who has not answered Going. */
export const acceptsWalkIns = ({ status, startsAt, endsAt }, now) =>
    status !== 'cancelled' &&
    new Date(startsAt) - now <= WALK_IN_LEAD_TIME_MS &&
    now - new Date(endsAt) <= WALK_IN_GRACE_PERIOD_MS;

export const canRepeatEvent = (event) =>
    event.status === 'finished' && event.seriesId === null && event.format !== 'tournament';
