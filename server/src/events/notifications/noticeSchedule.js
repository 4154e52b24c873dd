import { DAY_MS, HOUR_MS } from '@sevenish/core/common/durations';

const REMINDER_OFFSETS_MS = [DAY_MS, 2 * HOUR_MS];

/** Returns the time of the next reminder after `now`, or else the end, when the follow-up is due. */
export function getNextNoticeAt({ startsAt, endsAt }, now) {
    const reminderTimes = REMINDER_OFFSETS_MS.map((offsetMs) => new Date(startsAt - offsetMs));
    return reminderTimes.find((time) => time > now) ?? endsAt;
}
