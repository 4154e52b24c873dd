import { keepPreviousData } from '@tanstack/react-query';
import { placeQueries } from '../../services/placeService';
import { useApiQuery } from '../useApiQuery';

/** Returns the query for the town at `point`. It is disabled while `point` is null. */
export const useNearestTown = (point) =>
    useApiQuery(placeQueries.nearestTown(point), {
        enabled: Boolean(point),
        staleTime: Infinity,
        placeholderData: keepPreviousData,
    });
