import { getAge } from '@sevenish/core/accounts/age';
import { getDefaultMapFilters } from '@sevenish/core/map/filters';
import { getResultRadiusKm } from '@sevenish/core/map/searchArea';
import { getViewRadiusKm } from '@sevenish/core/map/viewport';
import { useState } from 'react';
import { useMe } from '../../contexts/MeContext';
import { useStoredState } from '../useStoredState';
import { useMapItems } from './useMapItems';

// A null `center` is the member's home, and a null `viewRadiusKm` fits the results.
const HOME_AREA = { center: null, viewRadiusKm: null };

/** Holds the Map tab's search: its remembered filters, its area and the query for its results. */
export function useMapSearch() {
    const { homePoint, birthDate } = useMe();
    const defaultFilters = getDefaultMapFilters(getAge(birthDate, new Date()));
    const [filters, setFilters, areFiltersLoaded] = useStoredState('mapFilters', defaultFilters);
    const [area, setArea] = useState(HOME_AREA);
    const query = useMapItems(filters, area.center, { isEnabled: areFiltersLoaded });
    const circle = { center: area.center ?? homePoint, radiusKm: filters.radiusKm };

    const applyFilters = (nextFilters) => {
        if (nextFilters.radiusKm !== filters.radiusKm) {
            setArea({ ...area, viewRadiusKm: nextFilters.radiusKm });
        }
        setFilters(nextFilters);
    };

    return {
        query,
        filters,
        defaultFilters,
        circle,
        viewRadiusKm: area.viewRadiusKm ?? getResultRadiusKm(circle, query.data?.items ?? []),
        isAroundHome: area.center === null,
        applyFilters,
        searchViewport: (viewport) => setArea({ center: viewport.center, viewRadiusKm: getViewRadiusKm(viewport) }),
        searchAroundHome: () => setArea(HOME_AREA),
    };
}
