import { DEFAULT_RADIUS_KM } from '@sevenish/core/common/schemas';
import { useState } from 'react';
import { useMe } from '../../contexts/MeContext';
import { useStoredState } from '../useStoredState';

export const EMPTY_CRITERIA = { hobby: null, levels: [], freeTimes: [] };

export const countCriteria = ({ hobby, levels, freeTimes }) =>
    [hobby !== null, levels.length > 0, freeTimes.length > 0].filter(Boolean).length;

/** Holds Discover's filters: `radiusKm`, which is remembered, and criteria that last until the app closes. */
export function useDiscoverFilters() {
    const me = useMe();
    const [radiusKm, setRadiusKm, isLoaded] = useStoredState('discoverRadiusKm', DEFAULT_RADIUS_KM);
    const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
    // The member can remove the selected hobby from their profile.
    const hobby = me.hobbies.some(({ name }) => name === criteria.hobby) ? criteria.hobby : null;

    const setFilters = ({ radiusKm: nextRadiusKm, ...nextCriteria }) => {
        setRadiusKm(nextRadiusKm);
        setCriteria(nextCriteria);
    };
    return { filters: { ...criteria, hobby, radiusKm }, setFilters, isLoaded };
}
