import { getCurrencyDigits } from './currencies.js';

const MIN_MAJOR_UNITS = 1;
const MAX_MAJOR_UNITS = 1_000_000;

const formattersByCurrency = new Map();

function getFormatter(currency) {
    if (!formattersByCurrency.has(currency)) {
        const digits = getCurrencyDigits(currency);
        const options = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
        formattersByCurrency.set(currency, new Intl.NumberFormat('en', options));
    }
    return formattersByCurrency.get(currency);
}

/** For display only. Arithmetic stays in minor units. */
export const toMajorUnits = (amountMinor, currency) => amountMinor / 10 ** getCurrencyDigits(currency);

/** Returns text such as "£1,250.00". */
export const formatMoney = (amountMinor, currency) =>
    getFormatter(currency).format(toMajorUnits(amountMinor, currency));

/** Returns "+£5.00", "-£5.00" or "£0.00". Hermes on iOS has no `signDisplay`. */
export const formatSignedMoney = (amountMinor, currency) =>
    (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, currency);

/** Returns the member-facing reason why `amountMinor` is out of range, or null. */
export function findAmountRangeError(amountMinor, currency) {
    const minorPerMajor = 10 ** getCurrencyDigits(currency);
    const [minMinor, maxMinor] = [MIN_MAJOR_UNITS * minorPerMajor, MAX_MAJOR_UNITS * minorPerMajor];
    if (amountMinor >= minMinor && amountMinor <= maxMinor) {
        return null;
    }
    return `The amount must be between ${formatMoney(minMinor, currency)} and ${formatMoney(maxMinor, currency)}.`;
}
