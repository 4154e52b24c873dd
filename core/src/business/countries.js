import { getCountryDataList } from 'countries-list';
import { isCurrencyCode } from './currencies.js';

const FALLBACK_CURRENCY = 'USD';

export const COUNTRIES = getCountryDataList().map(({ iso2, name, currency }) => ({
    code: iso2,
    name,
    currency: currency.find(isCurrencyCode) ?? FALLBACK_CURRENCY,
}));

const countriesByCode = new Map(COUNTRIES.map((country) => [country.code, country]));

export const findCountry = (code) => countriesByCode.get(code);
