import { canWatchEvent } from './access.js';
import { registerAttendeeRoutes } from './attendance/attendeeRoutes.js';
import { eventHooks } from './eventHooks.js';
import { registerEventRoutes } from './eventRoutes.js';
import { eventInviteTarget } from './invitations/inviteTarget.js';
import { eventNoticeKinds } from './notifications/eventNotices.js';
import { sendDueEventNotices } from './notifications/reminders.js';
import { registerCalendarRoutes } from './plans/calendarRoutes.js';
import { registerPlanRoutes } from './plans/planRoutes.js';
import { extendAllSeries } from './series/series.js';
import { registerTeamRoutes } from './teams/teamRoutes.js';
import { eventLineKinds } from './thread/threadPosts.js';
import { registerEventThreadRoutes } from './thread/threadRoutes.js';

export const eventsFeature = {
    routes: [
        registerEventRoutes,
        registerAttendeeRoutes,
        registerTeamRoutes,
        registerEventThreadRoutes,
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
