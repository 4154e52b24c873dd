import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../contexts/PlatformContext';

/** A query, so `permission` is read again when the member returns from the system settings. */
export function useNotificationPermission() {
    const { localNotifications } = usePlatform();
    const { data: permission, refetch } = useQuery({
        queryKey: ['notificationPermission'],
        queryFn: localNotifications.getPermission,
        meta: { isPersisted: false },
    });

    async function requestPermission() {
        await localNotifications.requestPermission();
        await refetch();
    }

    return { permission, requestPermission, openSystemSettings: localNotifications.openSystemSettings };
}
