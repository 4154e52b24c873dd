import { onlineManager } from '@tanstack/react-query';

const listeners = new Set();
let isServerReachable = true;

export function setServerReachable(isReachable) {
    if (isServerReachable !== isReachable) {
        isServerReachable = isReachable;
        listeners.forEach((listener) => listener());
    }
}

/** The app is offline when the device has no network or the latest request got no response. */
export const getIsOffline = () => !onlineManager.isOnline() || !isServerReachable;

export function subscribeToReachability(listener) {
    listeners.add(listener);
    const unsubscribeFromDevice = onlineManager.subscribe(listener);
    return () => {
        listeners.delete(listener);
        unsubscribeFromDevice();
    };
}
