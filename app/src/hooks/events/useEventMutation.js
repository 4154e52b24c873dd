import { useQueryClient } from '@tanstack/react-query';
import { EVENT_PATHS, eventQueries } from '../../services/eventService';
import { getQueryKey } from '../../services/queryCache';
import { useApiMutation } from '../useApiMutation';

/** Wraps a write that responds with the event. It is cached at once, so no screen or sheet shows the old copy. */
export function useEventMutation(write, options) {
    const queryClient = useQueryClient();
    const writeAndCacheEvent = async (input) => {
        const event = await write(input);
        queryClient.setQueryData(getQueryKey(eventQueries.event(event.id)), event);
        return event;
    };
    return useApiMutation(writeAndCacheEvent, { invalidates: EVENT_PATHS, ...options });
}
