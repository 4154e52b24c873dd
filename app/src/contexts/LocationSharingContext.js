import { createContext, useContext, useEffect } from 'react';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useStoredState } from '../hooks/useStoredState';
import { businessQueries, setLocationSharing } from '../services/businessService';
import { startPositionUpdates } from '../services/live/positionUpdates';
import { getPrecisePoint, requestLocationPermission } from '../services/preciseLocation';
import { UNCACHED_QUERY_OPTIONS } from '../services/queryCache';
import { useLiveSocket } from './LiveSocketContext';

const NO_ITEMS = [];

const LocationSharingContext = createContext(null);

/** Sends this device's position for the events at which the member is sharing it. */
export const LocationSharingProvider = ({ children }) => {
    const liveSocket = useLiveSocket();
    const sharesQuery = useApiQuery(businessQueries.locationShares, UNCACHED_QUERY_OPTIONS);
    const shares = sharesQuery.data?.items ?? NO_ITEMS;
    // Only the device that switched sharing on sends positions. Another one may be at the member's home.
    const [deviceEventIds, setDeviceEventIds] = useStoredState('sharedEventIds', NO_ITEMS);
    const mutationOptions = { invalidates: [businessQueries.locationShares.path] };

    useEffect(() => {
        const eventIds = shares.map((share) => share.eventId).filter((eventId) => deviceEventIds.includes(eventId));
        return eventIds.length > 0
            ? startPositionUpdates({ liveSocket, eventIds, getPoint: getPrecisePoint })
            : undefined;
    }, [liveSocket, shares, deviceEventIds]);

    const start = useApiMutation(async (eventId) => {
        await requestLocationPermission();
        const activeIds = deviceEventIds.filter((id) => shares.some((share) => share.eventId === id));
        await setDeviceEventIds([...activeIds, eventId]);
        await setLocationSharing(eventId, true);
    }, mutationOptions);

    const stop = useApiMutation(async (eventId) => {
        // Sending stops first, so that Stop takes effect even if the request fails.
        await setDeviceEventIds(deviceEventIds.filter((id) => id !== eventId));
        await setLocationSharing(eventId, false);
    }, mutationOptions);

    const sharing = {
        shares,
        startSharing: start.mutate,
        stopSharing: stop.mutate,
        isSwitching: start.isPending || stop.isPending,
    };
    return <LocationSharingContext value={sharing}>{children}</LocationSharingContext>;
};

export const useLocationSharing = () => useContext(LocationSharingContext);
