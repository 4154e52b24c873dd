import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createQueryClient, PERSIST_OPTIONS } from '../services/queryCache';
import { usePlatform } from './PlatformContext';

export const QueryCacheProvider = ({ children }) => {
    const { watchConnectivity } = usePlatform();
    const [queryClient] = useState(createQueryClient);

    useEffect(() => watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)), [watchConnectivity]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) =>
            focusManager.setFocused(state === 'active'),
        );
        return () => subscription.remove();
    }, []);

    return (
        <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
            {children}
        </PersistQueryClientProvider>
    );
};
