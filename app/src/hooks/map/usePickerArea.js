import { useState } from 'react';
import { useMe } from '../../contexts/MeContext';
import { useNearestTown } from './useNearestTown';

const TOWN_RADIUS_KM = 3;
const WORLD_AREA = { center: { lat: 30, lng: 0 }, radiusKm: 5000 };

/**
 * Returns the area that a point picker shows: around `center`, else the initial `value`, else the member's town.
 * It is null while that town loads. Centring on the town keeps a pin from revealing the member's home.
 */
export function usePickerArea({ center, value }) {
    const [initialValue] = useState(value);
    const { homePoint } = useMe();
    const knownCenter = center ?? initialValue;
    const homeTown = useNearestTown(knownCenter ? null : homePoint);
    if (homeTown.isLoading) {
        return null;
    }
    const areaCenter = knownCenter ?? homeTown.data?.point ?? homePoint ?? value;
    return areaCenter ? { center: areaCenter, radiusKm: TOWN_RADIUS_KM } : WORLD_AREA;
}
