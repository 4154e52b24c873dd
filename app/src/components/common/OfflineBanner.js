import { useQueryClient } from '@tanstack/react-query';
import { useMe } from '../../contexts/MeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from './Banner';

export const OfflineBanner = () => {
    const queryClient = useQueryClient();
    const isOffline = useIsOffline();
    // Sign-in and setup have no saved data to show or reload.
    const hasSavedData = Boolean(useMe()?.hasProfile);
    if (!isOffline || !hasSavedData) {
        return null;
    }
    return (
        <Banner
            isFlush
            icon="cloud-offline-outline"
            color="caution"
            message="Offline. Showing what was saved."
            action={{ label: 'Retry', onPress: () => queryClient.invalidateQueries() }}
        />
    );
};
