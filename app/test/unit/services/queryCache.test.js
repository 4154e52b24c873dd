import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver, onlineManager, QueryObserver } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import {
    clearQueryCache,
    createQueryClient,
    getQueryKey,
    invalidatePaths,
    PERSIST_OPTIONS,
} from '../../../src/services/queryCache';

let queryClient;

const cacheData = (path, data, options) => queryClient.setQueryData(getQueryKey({ path }), data, options);
const getState = (client, path) => client.getQueryState(getQueryKey({ path }));
const saveCache = () => persistQueryClientSave({ queryClient, ...PERSIST_OPTIONS });
const rejectAsOffline = () => Promise.reject(new Error('offline'));

async function restoreCache() {
    const restoredClient = createQueryClient();
    await persistQueryClientRestore({ queryClient: restoredClient, ...PERSIST_OPTIONS });
    return restoredClient;
}

beforeEach(() => {
    queryClient = createQueryClient();
    onlineManager.setOnline(true);
});

test('invalidating a path covers the paths below it and no sibling', async () => {
    const paths = ['/groups/1', '/groups/1/members', '/groups/12'];
    paths.forEach((path) => cacheData(path, {}));
    await invalidatePaths(queryClient, ['/groups/1']);
    expect(paths.map((path) => getState(queryClient, path).isInvalidated)).toEqual([true, true, false]);
});

test('invalidating a path restarts a first load that is in flight', async () => {
    const queryFn = jest
        .fn()
        .mockReturnValueOnce(new Promise(() => {}))
        .mockResolvedValue('fresh');
    const observer = new QueryObserver(queryClient, { queryKey: getQueryKey({ path: '/groups' }), queryFn });
    const unsubscribe = observer.subscribe(() => {});
    await invalidatePaths(queryClient, ['/groups']);
    unsubscribe();
    expect(getState(queryClient, '/groups').data).toBe('fresh');
});

test('an offline write fails instead of being queued', async () => {
    onlineManager.setOnline(false);
    const observer = new MutationObserver(queryClient, { mutationFn: rejectAsOffline });
    await expect(observer.mutate()).rejects.toThrow('offline');
});

test('the persisted cache drops the oldest queries beyond its size limit', async () => {
    const paths = ['/oldest', '/older', '/newest'];
    paths.forEach((path, index) => cacheData(path, 'a'.repeat(250_000), { updatedAt: index + 1 }));
    await saveCache();
    const restoredClient = await restoreCache();
    expect(paths.filter((path) => getState(restoredClient, path))).toEqual(['/older', '/newest']);
});

test('a query above the size limit does not evict the others', async () => {
    cacheData('/small', 'a', { updatedAt: 1 });
    cacheData('/oversized', 'a'.repeat(700_000), { updatedAt: 2 });
    await saveCache();
    const restoredClient = await restoreCache();
    expect(['/small', '/oversized'].filter((path) => getState(restoredClient, path))).toEqual(['/small']);
});

test('data whose refetch failed is restored without the error', async () => {
    cacheData('/me', 'cached', { updatedAt: 1 });
    await queryClient.prefetchQuery({ queryKey: getQueryKey({ path: '/me' }), queryFn: rejectAsOffline });
    await saveCache();
    expect(getState(await restoreCache(), '/me')).toMatchObject({ data: 'cached', status: 'success', error: null });
});

test('a query with isPersisted false is not stored', async () => {
    const queryKey = getQueryKey({ path: '/positions' });
    await queryClient.prefetchQuery({ queryKey, queryFn: () => 'private', meta: { isPersisted: false } });
    await saveCache();
    expect(getState(await restoreCache(), '/positions')).toBeUndefined();
});

test('a cache event that changes no data writes nothing', async () => {
    cacheData('/groups', 'cached');
    await saveCache();
    AsyncStorage.setItem.mockClear();
    await invalidatePaths(queryClient, ['/groups']);
    await saveCache();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('clearQueryCache also removes the persisted cache', async () => {
    cacheData('/me', 'cached');
    await saveCache();
    await clearQueryCache(queryClient);
    expect(getState(await restoreCache(), '/me')).toBeUndefined();
});
