import { DAY_MS, MINUTE_MS } from '../common/durations.js';

// @date-fns/tz needs Intl polyfills on Hermes, so code shared with the app converts zones with DateTimeFormat.

const formattersByZone = new Map();

function getFormatter(timeZone) {
    if (!formattersByZone.has(timeZone)) {
        const fields = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
        formattersByZone.set(timeZone, new Intl.DateTimeFormat('en-GB', { ...fields, hourCycle: 'h23', timeZone }));
    }
    return formattersByZone.get(timeZone);
}

let deviceZone = { name: null, offsetMinutes: null };

/** Resolving the zone is slow on phones, so it is repeated only when the device's UTC offset changes. */
export function getDeviceTimeZone() {
    const offsetMinutes = new Date().getTimezoneOffset();
    if (deviceZone.offsetMinutes !== offsetMinutes) {
        deviceZone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, offsetMinutes };
    }
    return deviceZone.name;
}

/** Returns `{ date: "YYYY-MM-DD", time: "HH:mm" }` for `instant` in `timeZone`. */
export function toWallClock(instant, timeZone = getDeviceTimeZone()) {
    const parts = getFormatter(timeZone).formatToParts(new Date(instant));
    const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
    return { date: `${year.padStart(4, '0')}-${month}-${day}`, time: `${hour}:${minute}` };
}

const parseAsUtcMs = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

export function getUtcOffsetMs(instant, timeZone) {
    const minuteStartMs = Math.floor(new Date(instant).getTime() / MINUTE_MS) * MINUTE_MS;
    return parseAsUtcMs(toWallClock(instant, timeZone)) - minuteStartMs;
}

/** Inverts toWallClock. As in RFC 5545, a repeated time is its first occurrence and a skipped time moves forward. */
export function fromWallClock(wallClock, timeZone = getDeviceTimeZone()) {
    const utcMs = parseAsUtcMs(wallClock);
    const offsetsMs = [getUtcOffsetMs(utcMs - DAY_MS, timeZone), getUtcOffsetMs(utcMs + DAY_MS, timeZone)];
    const validOffsetMs = offsetsMs.find((offsetMs) => getUtcOffsetMs(utcMs - offsetMs, timeZone) === offsetMs);
    return new Date(utcMs - (validOffsetMs ?? offsetsMs[0]));
}
