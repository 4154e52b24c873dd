import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { accountQueries } from '../services/accountService';
import { LiveSocket } from '../services/live/LiveSocket';
import { invalidatePaths } from '../services/queryCache';
import { usePlatform } from './PlatformContext';
import { useSession } from './SessionContext';

const LiveSocketContext = createContext(null);

function connectToQueryCache(liveSocket, queryClient) {
    return [
        liveSocket.subscribe('resource.changed', ({ paths }) => invalidatePaths(queryClient, paths)),
        // Changes before the watch was registered, or while disconnected, produced no event.
        liveSocket.subscribe('resource.watching', ({ resource, id }) =>
            invalidatePaths(queryClient, [`/${resource}/${id}`]),
        ),
        liveSocket.subscribe('sync.required', () => invalidatePaths(queryClient, ['/'])),
        // A refused handshake looks like an outage, so only an HTTP 401 may end the session.
        liveSocket.subscribe('socket.closed', () => invalidatePaths(queryClient, [accountQueries.me.path])),
        onlineManager.subscribe((isOnline) => isOnline && liveSocket.checkConnection()),
        focusManager.subscribe((isFocused) => isFocused && liveSocket.checkConnection()),
    ];
}

export const LiveSocketProvider = ({ children }) => {
    const { apiUrl, openSocket } = usePlatform();
    const { token } = useSession();
    const queryClient = useQueryClient();
    const [liveSocket] = useState(() => {
        const url = `${apiUrl.replace(/^http/, 'ws')}/socket`;
        return new LiveSocket(() => openSocket({ url, token }));
    });

    useEffect(() => {
        const unsubscribers = connectToQueryCache(liveSocket, queryClient);
        liveSocket.start();
        return () => {
            unsubscribers.forEach((unsubscribe) => unsubscribe());
            liveSocket.stop();
        };
    }, [liveSocket, queryClient]);

    return <LiveSocketContext value={liveSocket}>{children}</LiveSocketContext>;
};

export const useLiveSocket = () => useContext(LiveSocketContext);
