import { getCurrencyDigits } from '@sevenish/core/business/currencies';
import { toMajorUnits } from '@sevenish/core/business/money';
import { DAY_MS } from '@sevenish/core/common/durations';
import { getUtcOffsetMs } from '@sevenish/core/time/wallClock';

export const formatCsvAmount = (amountMinor, currency) =>
    toMajorUnits(amountMinor, currency).toFixed(getCurrencyDigits(currency));

/** Returns the UTC offset that `timeZone` has throughout the UTC day `epochDay`, or null if it changes that day. */
function findConstantOffsetMs(epochDay, timeZone) {
    const offsetMs = getUtcOffsetMs(epochDay * DAY_MS, timeZone);
    return offsetMs === getUtcOffsetMs((epochDay + 1) * DAY_MS, timeZone) ? offsetMs : null;
}

/**
 * Returns a function from a Date (or null) to "YYYY-MM-DD HH:mm", which spreadsheets read as a date in every locale.
 * It caches the offset by day, because an Intl call for each cell would be the largest cost of an export.
 */
export function createCsvTimeFormatter(timeZone) {
    const offsetsMsByDay = new Map();
    return (instant) => {
        if (!instant) {
            return '';
        }
        const epochDay = Math.floor(instant.getTime() / DAY_MS);
        if (!offsetsMsByDay.has(epochDay)) {
            offsetsMsByDay.set(epochDay, findConstantOffsetMs(epochDay, timeZone));
        }
        const offsetMs = offsetsMsByDay.get(epochDay) ?? getUtcOffsetMs(instant, timeZone);
        return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 16).replace('T', ' ');
    };
}
