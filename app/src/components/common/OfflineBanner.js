import { useQueryClient } from '@tanstack/react-query';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from './Banner';

export const OfflineBanner = () => {
    const queryClient = useQueryClient();
    if (!useIsOffline()) {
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
