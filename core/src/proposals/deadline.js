import { DAY_MS, HOUR_MS } from '../common/durations.js';
import { addDays } from '../time/calendarDate.js';
import { fromWallClock, toWallClock } from '../time/wallClock.js';
import { proposalRefusals } from './refusals.js';
import { getLastStart } from './rules.js';

const DEFAULT_DEADLINE_TIME = '18:00';

/** Returns the refusal for a threshold's deadline that does not fit `options`, or null. */
export function findDeadlineRefusal(deadlineAt, options, now) {
    const deadline = new Date(deadlineAt);
    if (deadline <= now) {
        return proposalRefusals.deadlineInPast();
    }
    return deadline > getLastStart(options) ? proposalRefusals.deadlineTooLate() : null;
}

/** Returns the evening before the first of `options` or, if that leaves less than an hour to vote, its start. */
export function getDefaultDeadline(options, now) {
    const startsMs = options.map((option) => Date.parse(option.at));
    const firstStartMs = startsMs.length > 0 ? Math.min(...startsMs) : now.getTime() + 2 * DAY_MS;
    const previousEvening = fromWallClock({
        date: addDays(toWallClock(firstStartMs).date, -1),
        time: DEFAULT_DEADLINE_TIME,
    });
    return previousEvening - now >= HOUR_MS ? previousEvening : new Date(firstStartMs);
}
