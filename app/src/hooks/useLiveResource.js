import { useEffect } from 'react';
import { useLiveSocket } from '../contexts/LiveSocketContext';

/** While mounted, refetches every read at or below `/<resource>/<id>` when the server reports a change. */
export function useLiveResource(resource, id) {
    const liveSocket = useLiveSocket();
    useEffect(() => (id ? liveSocket.watchResource(resource, id) : undefined), [liveSocket, resource, id]);
}
