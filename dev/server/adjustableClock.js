import { createClock } from '@sevenish/server/platform/clock';

/** A running clock that can be moved, so the demo can have a past and tests need not wait. */
export function createAdjustableClock() {
    let offsetMs = 0;
    return {
        ...createClock(() => Date.now() + offsetMs),
        advanceBy(durationMs) {
            offsetMs += durationMs;
        },
        setNow(instant) {
            offsetMs = new Date(instant).getTime() - Date.now();
        },
        reset() {
            offsetMs = 0;
        },
    };
}
