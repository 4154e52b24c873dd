import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { savePushToken } from '../../services/noticeService';
import { getFetchOnceStaleTime } from '../../services/queryCache';

/**
 * Stores this device's push token, if the entry point supplied a PushService. That interface has two methods:
 *
 * - `register()` resolves to the device's token.
 * - `onNotification(handler)` calls `handler({ noticeId, tag, category, title, body, path })` for each push
 *   and returns a function that removes the handler.
 */
export function usePushRegistration() {
    const { pushService } = usePlatform();
    // A query, so a registration that failed offline is repeated on reconnect.
    useQuery({
        queryKey: ['pushRegistration'],
        queryFn: async () => savePushToken({ token: await pushService.register(), platform: Platform.OS }),
        enabled: Boolean(pushService),
        staleTime: getFetchOnceStaleTime,
        meta: { isPersisted: false },
    });
}
