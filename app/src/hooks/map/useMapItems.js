import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { MAP_PATH, mapQueries } from '../../services/mapService';
import { getQueryKey } from '../../services/queryCache';
import { useApiQuery } from '../useApiQuery';

function findLatestResult(queryClient) {
    const queries = queryClient.getQueryCache().findAll({ queryKey: getQueryKey({ path: MAP_PATH }) });
    const [latestQuery] = queries.sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
    return latestQuery?.state.data;
}

/**
 * Returns the query for the map's items. While a new search is loading or has failed, `data` is the latest
 * cached result of any search and `isFallback` is true.
 */
export function useMapItems(filters, center, { isEnabled }) {
    const queryClient = useQueryClient();
    // Re-enabling the query refetches it, so changes made on other screens appear on return.
    const query = useApiQuery(mapQueries.items(filters, center), { enabled: useIsFocused() && isEnabled });
    return { ...query, data: query.data ?? findLatestResult(queryClient), isFallback: query.data === undefined };
}
