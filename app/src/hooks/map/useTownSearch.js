import { keepPreviousData } from '@tanstack/react-query';
import { placeQueries } from '../../services/placeService';
import { useApiQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

/** Returns the debounced query for towns that match `text`. It has no data while `text` is blank. */
export function useTownSearch(text) {
    const query = useDebouncedValue(text.trim());
    return useApiQuery(placeQueries.towns(query), {
        enabled: query !== '',
        staleTime: Infinity,
        placeholderData: query === '' ? undefined : keepPreviousData,
        meta: { isPersisted: false },
    });
}
