import { EmptyState } from './EmptyState';
import { NoPermissionState } from './NoPermissionState';
import { Spinner } from './Spinner';

const ACCESS_LOST_STATUSES = new Set([403, 404]);

export const isAwaitingRefetch = (query) => query.isFetching && !query.isFetchedAfterMount;

/**
 * Shows a query's loading and error states, and calls `children(data)` once there is data, cached or fresh.
 * With `waitsForRefetch`, cached data shows only if the refetch fails, so that a form never starts from an old copy.
 */
export const QueryView = ({ query, waitsForRefetch = false, children }) => {
    const { data, error } = query;
    // Cached data must not outlive the member's access to it.
    if (ACCESS_LOST_STATUSES.has(error?.status)) {
        return <NoPermissionState message={error.message} />;
    }
    if (waitsForRefetch && isAwaitingRefetch(query)) {
        return <Spinner />;
    }
    if (data !== undefined) {
        return children(data);
    }
    if (!error) {
        return <Spinner />;
    }
    const isOffline = error.code === 'offline';
    return (
        <EmptyState
            icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={isOffline ? error.message : "That didn't load"}
            message={isOffline ? 'Check your connection, then try again.' : error.message}
            action={{ label: 'Try again', icon: 'refresh', onPress: () => query.refetch() }}
        />
    );
};
