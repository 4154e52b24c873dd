import { keepPreviousData } from '@tanstack/react-query';
import { useApiList } from './useApiList';
import { useSearch } from './useSearch';

/** Reads the list `getRequest(searchQuery)`. `searchProps` go to a SearchField. */
export function useSearchableList(getRequest, options) {
    const { searchQuery, searchProps } = useSearch();
    const query = useApiList(getRequest(searchQuery), { placeholderData: keepPreviousData, ...options });
    return { query, isSearching: searchQuery !== '', searchProps };
}
