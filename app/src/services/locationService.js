import { MINUTE_MS } from '@sevenish/core/common/durations';
import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import {
    Accuracy,
    getCurrentPositionAsync,
    getLastKnownPositionAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location';
import { api } from './api';
import { placeQueries } from './placeService';

const RECENT_POSITION_OPTIONS = { maxAge: 10 * MINUTE_MS };

async function readPosition() {
    try {
        const recentPosition = await getLastKnownPositionAsync(RECENT_POSITION_OPTIONS);
        return recentPosition ?? (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    } catch {
        throw new Error("We couldn't find your location. Search for your city instead.");
    }
}

export function fetchNearestTown(point) {
    const { path, params } = placeQueries.nearestTown(point);
    return api.get(path, { params });
}

/** Asks for permission and resolves to `{ homePoint, cityLabel }`. The exact position never leaves the device. */
export async function locateHome() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) {
        throw new Error('Location is off for Sevenish. Search for your city instead.');
    }
    const { coords } = await readPosition();
    const homePoint = snapToHomeCell({ lat: coords.latitude, lng: coords.longitude });
    const town = await fetchNearestTown(homePoint);
    return { homePoint, cityLabel: town.name };
}
