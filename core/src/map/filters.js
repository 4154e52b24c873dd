import { ADULT_AGE, MAX_AGE, MIN_AGE } from '../accounts/age.js';
import { DEFAULT_RADIUS_KM } from '../common/schemas.js';
import { formatAgeRange } from '../groups/ageRange.js';
import { GROUP_TYPE_LABELS } from '../groups/labels.js';

const DEFAULT_MAP_FILTERS = {
    radiusKm: DEFAULT_RADIUS_KM,
    kind: null,
    groupType: null,
    hobby: null,
    minAge: MIN_AGE,
    maxAge: MAX_AGE,
};

/** Most groups and events are for adults, so an under-18 starts with those that admit their `age`. */
export const getDefaultMapFilters = (age) =>
    age < ADULT_AGE ? { ...DEFAULT_MAP_FILTERS, minAge: age, maxAge: age } : DEFAULT_MAP_FILTERS;

const KIND_LABELS = { group: 'Groups only', event: 'Events only' };

/** Returns `filters` with one value changed. Only groups have a type, so `kind` and `groupType` change together. */
export function setFilter(filters, name, value) {
    if (name === 'groupType' && value !== null) {
        return { ...filters, groupType: value, kind: 'group' };
    }
    if (name === 'kind' && value !== 'group') {
        return { ...filters, groupType: null, kind: value };
    }
    return { ...filters, [name]: value };
}

/** Returns a label for each filter that narrows the results, apart from the radius, which always applies. */
export function listActiveFilterLabels(filters) {
    const hasAgeFilter = filters.minAge > MIN_AGE || filters.maxAge < MAX_AGE;
    const ageLabel = filters.minAge === filters.maxAge ? `Age ${filters.minAge}` : `Ages ${formatAgeRange(filters)}`;
    return [
        filters.hobby?.name,
        KIND_LABELS[filters.kind],
        GROUP_TYPE_LABELS[filters.groupType],
        hasAgeFilter && ageLabel,
    ].filter(Boolean);
}
