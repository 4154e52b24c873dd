import { useSyncExternalStore } from 'react';
import { getIsOffline, subscribeToReachability } from '../services/reachability';

export const useIsOffline = () => useSyncExternalStore(subscribeToReachability, getIsOffline);
