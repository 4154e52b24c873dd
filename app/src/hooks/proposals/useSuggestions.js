import { getFetchOnceStaleTime, UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';
import { useApiQuery } from '../useApiQuery';

/** Reads suggestions once for a form. A refetch could remove a time that the member has already selected. */
export const useSuggestions = (request, options) =>
    useApiQuery(request, { ...UNCACHED_QUERY_OPTIONS, staleTime: getFetchOnceStaleTime, ...options });
