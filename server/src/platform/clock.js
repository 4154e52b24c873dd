/** Rules read the time only from a clock, never from `new Date()` or SQL `now()`, so tests can move it. */
export const createClock = (getEpochMs = Date.now) => ({
    getNow: () => new Date(getEpochMs()),
    getNowPlus: (offsetMs) => new Date(getEpochMs() + offsetMs),
});
