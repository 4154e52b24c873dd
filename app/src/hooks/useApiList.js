import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { getQueryKey } from '../services/queryCache';

const mergePages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** Reads and caches a paged list. `data` is the first page with the `items` of every loaded page. */
export const useApiList = (request, options) =>
    useInfiniteQuery({
        queryKey: [...getQueryKey(request), 'pages'],
        queryFn: ({ pageParam }) => api.get(request.path, { params: { ...request.params, cursor: pageParam } }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        select: mergePages,
        ...options,
    });
