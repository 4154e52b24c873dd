import { DAY_PARTS, WEEKDAYS } from '../accounts/freeTimes.js';
import { HOUR_MS, MINUTE_MS } from '../common/durations.js';
import { addDays, getWeekdayIndex } from '../time/calendarDate.js';
import { fromWallClock, toWallClock } from '../time/wallClock.js';
import { DEFAULT_DURATION_MINUTES } from './rules.js';

export const SUGGESTION_DAY_COUNT = 14;

const MAX_SUGGESTION_COUNT = 6;
const MIN_LEAD_TIME_MS = 3 * HOUR_MS;
const START_TIMES = { morning: '10:00', afternoon: '14:00', evening: '19:00' };
const COMMON_FREE_TIMES = [...WEEKDAYS.slice(0, 5).map((day) => `${day}-evening`), 'sat-morning', 'sun-morning'];

/** Lists one start for each part of each coming day, soonest first. */
function listCandidates(now, timeZone) {
    const today = toWallClock(now, timeZone).date;
    const dates = Array.from({ length: SUGGESTION_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset));
    return dates.flatMap((date) => {
        const weekday = WEEKDAYS[getWeekdayIndex(date)];
        return DAY_PARTS.map((dayPart) => ({
            freeTime: `${weekday}-${dayPart}`,
            at: fromWallClock({ date, time: START_TIMES[dayPart] }, timeZone),
        }));
    });
}

function overlapsPlan(at, plan) {
    const endsAt = new Date(at.getTime() + DEFAULT_DURATION_MINUTES * MINUTE_MS);
    return plan.startsAt < endsAt && plan.endsAt > at;
}

function countFreeMembers(memberFreeTimes) {
    const counts = new Map();
    for (const freeTime of memberFreeTimes.flat()) {
        counts.set(freeTime, (counts.get(freeTime) ?? 0) + 1);
    }
    return counts;
}

/**
 * Returns `{ at, freeCount }` for starts, soonest first, at which most members are usually free and none of the
 * proposer's `plans` takes place. `memberFreeTimes` has one array for each member; an empty one means "not stated".
 * If no time suits a majority, the times that suit the most members are returned, followed by common leisure times.
 */
export function suggestTimes({ memberFreeTimes, plans, timeZone, now }) {
    const freeCounts = countFreeMembers(memberFreeTimes);
    const statedCount = memberFreeTimes.filter((freeTimes) => freeTimes.length > 0).length;
    const candidates = listCandidates(now, timeZone)
        .filter(({ at }) => at - now >= MIN_LEAD_TIME_MS && !plans.some((plan) => overlapsPlan(at, plan)))
        .map((candidate) => ({ ...candidate, freeCount: freeCounts.get(candidate.freeTime) ?? 0 }));

    const majorityTimes = candidates.filter(({ freeCount }) => freeCount > statedCount / 2);
    const otherTimes = candidates.filter(
        ({ freeTime, freeCount }) => freeCount > 0 || COMMON_FREE_TIMES.includes(freeTime),
    );
    return (majorityTimes.length > 0 ? majorityTimes : otherTimes)
        .sort((left, right) => right.freeCount - left.freeCount || left.at - right.at)
        .slice(0, MAX_SUGGESTION_COUNT)
        .sort((left, right) => left.at - right.at)
        .map(({ at, freeCount }) => ({ at, freeCount }));
}
