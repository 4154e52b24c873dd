import { formatCalendarDate } from '../time/format.js';
import { toWallClock } from '../time/wallClock.js';

function formatFullTime(instant, timeZone) {
    const { date, time } = toWallClock(instant, timeZone);
    return `${formatCalendarDate(date, { withYear: true })}, ${time}`;
}

/** Returns the `{ label, value }` rows that describe a charge on screen and on its receipt. */
export function listChargeDetails(charge, timeZone) {
    const formatInstant = (instant) => instant && formatFullTime(instant, timeZone);
    return [
        { label: 'For', value: charge.description },
        { label: 'Business', value: charge.business.name },
        { label: 'Customer', value: charge.customer.displayName },
        { label: 'Requested on', value: formatInstant(charge.createdAt) },
        { label: 'Paid on', value: formatInstant(charge.paidAt) },
        { label: 'Refunded on', value: formatInstant(charge.refundedAt) },
        { label: 'Reference', value: charge.providerOrderId },
    ].filter((detail) => detail.value);
}
