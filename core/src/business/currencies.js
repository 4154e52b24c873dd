import currencyCodes from 'currency-codes';

// ISO 4217 also lists metals, accounting units and test codes under X. Only these X codes are money.
const REGIONAL_CODES = ['XAF', 'XCD', 'XOF', 'XPF'];

/** `digits` is the ISO 4217 exponent, which Intl gets wrong for some currencies. */
export const CURRENCIES = currencyCodes.data
    .filter(({ code }) => !code.startsWith('X') || REGIONAL_CODES.includes(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const isCurrencyCode = (code) => currenciesByCode.has(code);

export const getCurrencyDigits = (code) => currenciesByCode.get(code).digits;
