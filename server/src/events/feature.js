import { canWatchEvent } from './access.js';
import { registerAttendeeRoutes } from './attendeeRoutes.js';
import { registerCalendarRoutes } from './calendarRoutes.js';
import { eventHooks } from './eventHooks.js';
import { eventNoticeKinds } from './eventNotices.js';
import { registerEventRoutes } from './eventRoutes.js';
import { eventLineKinds } from './eventThread.js';
import { eventInviteTarget } from './inviteTarget.js';
import { registerPlanRoutes } from './planRoutes.js';
import { sendDueEventNotices } from './reminders.js';
import { extendAllSeries } from './series.js';
import { registerTeamRoutes } from './teamRoutes.js';

export const eventsFeature = {
    routes: [
        registerEventRoutes,
        registerAttendeeRoutes,
        registerTeamRoutes,
        registerPlanRoutes,
        registerCalendarRoutes,
    ],
    watchableResources: { events: canWatchEvent },
    inviteTargets: { event: eventInviteTarget },
    noticeKinds: eventNoticeKinds,
    lineKinds: eventLineKinds,
    hooks: eventHooks,
    jobs: {
        extendEventSeries: { run: extendAllSeries, cron: '7 * * * *' },
        sendDueEventNotices: { run: sendDueEventNotices, cron: '* * * * *' },
    },
};
