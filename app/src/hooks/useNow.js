import { SECOND_MS } from '@sevenish/core/common/durations';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the current time, and renders again as it passes. */
export function useNow() {
    const [now, setNow] = useState(() => new Date());
    useEffect(() => {
        const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return now;
}
