import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { getQueryKey } from '../services/queryCache';

/** Reads and caches one record. `request` is a service's `{ path, params }`; `options` go to useQuery. */
export const useApiQuery = (request, options) =>
    useQuery({
        queryKey: getQueryKey(request),
        queryFn: () => api.get(request.path, { params: request.params }),
        ...options,
    });
