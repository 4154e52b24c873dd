import { canWatchEvent } from './access.js';
import { eventNoticeKinds } from './eventNotices.js';
import { registerEventRoutes } from './eventRoutes.js';
import { eventLineKinds } from './eventThread.js';
import { extendAllSeries } from './series.js';

export const eventsFeature = {
    routes: [registerEventRoutes],
    watchableResources: { events: canWatchEvent },
    noticeKinds: eventNoticeKinds,
    lineKinds: eventLineKinds,
    jobs: { extendEventSeries: { run: extendAllSeries, cron: '7 * * * *' } },
};
