import { idParamsSchema } from '@sevenish/core/common/schemas';
import { calendarFeedSchema } from '@sevenish/core/events/schemas';
import { z } from 'zod';
import { sendDownload } from '../../platform/http/download.js';
import { loadEvent } from '../access.js';
import { renderCalendar, renderPlansCalendar } from './calendar.js';
import { createCalendarFeed, getCalendarFeed, loadFeedOwner, revokeCalendarFeed } from './calendarFeeds.js';

const feedParamsSchema = z.object({ token: z.string().max(100) });
const response = { 200: calendarFeedSchema };

const sendCalendar = (reply, name, body) =>
    sendDownload(reply, { name: `${name}.ics`, mimeType: 'text/calendar; charset=utf-8', body });

export function registerCalendarRoutes(app) {
    app.get(
        '/events/:id/calendar.ics',
        { schema: { summary: 'Download an event as iCalendar', params: idParamsSchema } },
        async ({ context, user, params }, reply) => {
            const event = await loadEvent(context, user, params.id);
            return sendCalendar(reply, event.title, renderCalendar(context, [event]));
        },
    );

    app.get(
        '/calendar/:token/plans.ics',
        {
            config: { access: 'public' },
            schema: { summary: "Read a member's calendar feed", params: feedParamsSchema },
        },
        async ({ context, params }, reply) => {
            const owner = await loadFeedOwner(context, params.token);
            return sendCalendar(reply, 'plans', await renderPlansCalendar(context, owner));
        },
    );

    app.get('/calendar-feed', { schema: { summary: 'Get the calendar feed address', response } }, ({ context, user }) =>
        getCalendarFeed(context, user.id),
    );

    app.post('/calendar-feed', { schema: { summary: 'Create the calendar feed', response } }, ({ context, user }) =>
        createCalendarFeed(context, user.id),
    );

    app.delete('/calendar-feed', { schema: { summary: 'Revoke the calendar feed', response } }, ({ context, user }) =>
        revokeCalendarFeed(context, user.id),
    );
}
