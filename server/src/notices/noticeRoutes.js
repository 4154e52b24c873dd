import { createPageSchema, emptySchema, idParamsSchema } from '@sevenish/core/common/schemas';
import {
    noticeListQuerySchema,
    noticeSchema,
    noticeSettingInputSchema,
    noticeSettingsSchema,
    pushTokenInputSchema,
    unreadNoticeCountSchema,
} from '@sevenish/core/notices/schemas';
import { countUnreadNotices, listNotices, markNoticesRead } from './inbox.js';
import { getNoticeSettings, saveNoticeSetting } from './noticeSettings.js';
import { savePushToken } from './push.js';

export function registerInboxRoutes(app) {
    const response = { 200: unreadNoticeCountSchema };

    app.get(
        '/notices',
        {
            schema: {
                summary: 'List notices, newest first',
                querystring: noticeListQuerySchema,
                response: { 200: createPageSchema(noticeSchema) },
            },
        },
        ({ context, user, query }) => listNotices(context, user.id, query),
    );

    app.get('/notices/unread-count', { schema: { summary: 'Count unread notices', response } }, ({ context, user }) =>
        countUnreadNotices(context, user.id),
    );

    app.post('/notices/read', { schema: { summary: 'Mark every notice as read', response } }, ({ context, user }) =>
        markNoticesRead(context, { userId: user.id }),
    );

    app.post(
        '/notices/:id/read',
        { schema: { summary: 'Mark a notice as read', params: idParamsSchema, response } },
        ({ context, user, params }) => markNoticesRead(context, { userId: user.id, noticeId: params.id }),
    );
}

export function registerNoticeSettingRoutes(app) {
    const response = { 200: noticeSettingsSchema };

    app.get(
        '/notice-settings',
        { schema: { summary: 'Get the notification toggles', response } },
        ({ context, user }) => getNoticeSettings(context, user.id),
    );

    app.patch(
        '/notice-settings',
        { schema: { summary: 'Change one notification toggle', body: noticeSettingInputSchema, response } },
        async ({ context, user, body }) => {
            await saveNoticeSetting(context, user.id, body);
            return getNoticeSettings(context, user.id);
        },
    );

    app.post(
        '/push-tokens',
        {
            schema: {
                summary: "Store this session's push token",
                body: pushTokenInputSchema,
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, sessionId, body }) => {
            await savePushToken(context, { ...body, sessionId, userId: user.id });
            return {};
        },
    );
}
