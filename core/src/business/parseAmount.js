import { getCurrencyDigits } from './currencies.js';
import { findAmountRangeError, formatMoney } from './money.js';

// Plain digits, or groups with one repeated separator (two-digit groups are Indian), then an optional fraction.
const NUMBER_PATTERN = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3}|\d*)(?:([.,])(\d*))?$/;

// One separator before three digits can mark either thousands or decimals.
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/** Removes the code or symbol of `currency` from either end. Another currency's symbol stays and fails the parse. */
function removeCurrencyMark(text, currency) {
    const symbol = formatMoney(0, currency).replace(/[\d.\s]/g, '');
    const marks = [currency, symbol, symbol.replace(/[A-Z]/g, '')].filter(Boolean);
    const mark = marks.find((candidate) => text.startsWith(candidate) || text.endsWith(candidate));
    return mark ? text.replace(mark, '').trim() : text;
}

function splitAmbiguousNumber([text, whole, separator, fraction], digits) {
    if (digits === 0) {
        return { whole: whole + fraction, fraction: '' };
    }
    if (digits >= 3 && separator === '.') {
        return { whole, fraction };
    }
    const decimalReading = `${whole}.${fraction.replace(/0$/, '')}`;
    return { error: `"${text}" could mean ${whole}${fraction} or ${decimalReading}. Type the one you mean.` };
}

function splitNumber(text, currency) {
    const digits = getCurrencyDigits(currency);
    const ambiguousMatch = text.match(AMBIGUOUS_PATTERN);
    if (ambiguousMatch) {
        return splitAmbiguousNumber(ambiguousMatch, digits);
    }
    const [match, whole, groupSeparator, decimalSeparator, fraction = ''] = text.match(NUMBER_PATTERN) ?? [];
    if (!match || (groupSeparator && groupSeparator === decimalSeparator)) {
        return { error: `Enter an amount in ${currency}, like ${(25).toFixed(digits)}.` };
    }
    return { whole: whole.replace(/\D/g, ''), fraction };
}

/** Parses a typed amount without floating point. Returns `{ amountMinor }`, or `{ error }` with text for the member. */
export function parseAmount(text, currency) {
    const numberText = removeCurrencyMark(text.normalize('NFKC').trim().toUpperCase(), currency);
    const { whole, fraction, error } = splitNumber(numberText, currency);
    if (error) {
        return { error };
    }
    const digits = getCurrencyDigits(currency);
    if (/[1-9]/.test(fraction.slice(digits))) {
        return { error: `${currency} amounts have ${digits === 0 ? 'no' : `at most ${digits}`} decimal places.` };
    }
    const amountMinor = Number(whole + fraction.slice(0, digits).padEnd(digits, '0'));
    const rangeError = findAmountRangeError(amountMinor, currency);
    return rangeError ? { error: rangeError } : { amountMinor };
}
