import { getDeviceTimeZone } from '@sevenish/core/time/wallClock';
import { keepPreviousData } from '@tanstack/react-query';
import { placeQueries } from '../../services/placeService';
import { useApiQuery } from '../useApiQuery';

/** Returns the IANA time zone at `point`, or the device's zone until a point's zone has loaded. */
export function useTimeZone(point) {
    const { data } = useApiQuery(placeQueries.timeZone(point), {
        enabled: Boolean(point),
        staleTime: Infinity,
        placeholderData: keepPreviousData,
    });
    return data?.timeZone ?? getDeviceTimeZone();
}
