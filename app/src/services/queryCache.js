import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@sevenish/core/common/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

// Android's AsyncStorage fails on entries above about 2 MB, and a character can take three bytes.
const MAX_PERSISTED_CHARACTERS = 600_000;

const splitPath = (path) => path.split('/').filter(Boolean);

/** A query's key is its API path's segments, so invalidating a path also covers every path below it. */
export const getQueryKey = ({ path, params = {} }) => [...splitPath(path), params];

async function invalidatePath(queryClient, path) {
    const filters = { queryKey: splitPath(path) };
    // invalidateQueries alone would reuse a first load that is in flight and may predate the change.
    await queryClient.cancelQueries({ ...filters, predicate: (query) => query.state.data === undefined });
    await queryClient.invalidateQueries(filters);
}

export const invalidatePaths = (queryClient, paths) =>
    Promise.all(paths.map((path) => invalidatePath(queryClient, path)));

/** Query options for data that is never stored on the device, and is dropped when its screen closes. */
export const UNCACHED_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

/** A `staleTime` for data that is fetched once. With "static" alone, a failed fetch is not repeated on reconnect. */
export const getFetchOnceStaleTime = (query) => (query.state.data === undefined ? 0 : 'static');

export function createQueryClient() {
    // By default TanStack Query would hold an offline request and send it later, unasked.
    const networkOptions = { networkMode: 'always', retry: false };
    return new QueryClient({
        defaultOptions: {
            queries: { ...networkOptions, gcTime: DAY_MS, refetchOnReconnect: true },
            mutations: networkOptions,
        },
    });
}

/** Keeps the most recently fetched queries that fit, each without the error of a failed refetch. */
function serializeBoundedCache(persistedClient) {
    const newestFirst = [...persistedClient.clientState.queries].sort(
        (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );
    const queries = [];
    let characterCount = 0;
    for (const query of newestFirst) {
        const { length } = JSON.stringify(query);
        if (characterCount + length <= MAX_PERSISTED_CHARACTERS) {
            characterCount += length;
            queries.push({ ...query, state: { ...query.state, status: 'success', error: null } });
        }
    }
    return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** The start of a fetch is also a cache event, and a save at that moment would delay the tap that caused it. */
function skipUnchangedSaves(persister) {
    let savedVersion = null;
    return {
        ...persister,
        async persistClient(persistedClient) {
            const version = persistedClient.clientState.queries
                .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
                .join();
            if (version !== savedVersion) {
                savedVersion = version;
                await persister.persistClient(persistedClient);
            }
        },
    };
}

export const PERSIST_OPTIONS = {
    persister: skipUnchangedSaves(
        createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize: serializeBoundedCache }),
    ),
    maxAge: 30 * DAY_MS,
    dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
};

export async function clearQueryCache(queryClient) {
    queryClient.clear();
    await PERSIST_OPTIONS.persister.removeClient();
}
