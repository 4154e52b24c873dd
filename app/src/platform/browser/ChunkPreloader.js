import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { chunkQueries } from './chunkQueries';

// Longer than the gap between two requests of a screen that is still loading.
const IDLE_DELAY_MS = 300;

/** Downloads the rest of the app once the first screen has its data, so that every screen opens offline. */
export const ChunkPreloader = () => {
    const isFetching = useIsFetching() > 0;
    const [hasBeenIdle, setHasBeenIdle] = useState(false);
    useQuery({ ...chunkQueries.deferredComponents, enabled: hasBeenIdle });

    useEffect(() => {
        if (isFetching || hasBeenIdle) {
            return undefined;
        }
        const timer = setTimeout(() => setHasBeenIdle(true), IDLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [hasBeenIdle, isFetching]);

    return null;
};
