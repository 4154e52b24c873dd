import { DAY_MS, SECOND_MS } from '@sevenish/core/common/durations';
import { isOpenStatus } from '@sevenish/core/events/status';
import { eventQueries } from '../../services/eventService';
import { useApiQuery } from '../useApiQuery';
import { useLiveResource } from '../useLiveResource';

// The device's clock may be ahead of the server's.
const MIN_REFETCH_DELAY_MS = 5 * SECOND_MS;

/** Returns the time until the status changes, or false if it never will. */
function getStatusChangeDelayMs(event) {
    if (!event || !isOpenStatus(event.status)) {
        return false;
    }
    const changesAt = event.status === 'scheduled' ? event.startsAt : event.endsAt;
    return Math.min(DAY_MS, Math.max(MIN_REFETCH_DELAY_MS, Date.parse(changesAt) - Date.now()));
}

/** Reads an event and keeps it up to date with answers, edits and the clock. */
export function useEvent(eventId) {
    useLiveResource('events', eventId);
    return useApiQuery(eventQueries.event(eventId), {
        refetchInterval: ({ state }) => (state.error ? false : getStatusChangeDelayMs(state.data)),
    });
}
