import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MAP_PATH, mapQueries } from '../../services/mapService';
import { getQueryKey } from '../../services/queryCache';
import { useApiQuery } from '../useApiQuery';

const MAP_QUERY_FILTERS = { queryKey: getQueryKey({ path: MAP_PATH }) };

function findLatestResult(queryClient) {
    const queries = queryClient.getQueryCache().findAll(MAP_QUERY_FILTERS);
    const [latestQuery] = queries.sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
    return latestQuery?.state.data;
}

/**
 * Returns the query for the map's items. While a new search is loading or has failed, `data` is the latest
 * cached result of any search and `isFallback` is true.
 */
export function useMapItems(filters, center, { isEnabled }) {
    const queryClient = useQueryClient();
    const navigation = useNavigation();
    // Spreading the query would subscribe to all its fields, and redraw the map on every fetch.
    const { data, error, isError, refetch } = useApiQuery(mapQueries.items(filters, center), { enabled: isEnabled });

    // Changes made on other screens appear on return. useIsFocused would redraw the map on every tab switch.
    useEffect(
        () => navigation.addListener('focus', () => queryClient.invalidateQueries(MAP_QUERY_FILTERS)),
        [navigation, queryClient],
    );

    return { data: data ?? findLatestResult(queryClient), error, isError, refetch, isFallback: data === undefined };
}
