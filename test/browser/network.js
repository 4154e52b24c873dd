import { setTimeout } from 'node:timers/promises';

const SLOW_RESPONSE_DELAY_MS = 1500;

/** Simulates a slow connection for the requests of `page` that match `urlPattern`. */
export const delayResponses = (page, urlPattern) =>
    page.route(urlPattern, async (route) => {
        await setTimeout(SLOW_RESPONSE_DELAY_MS);
        await route.continue();
    });
