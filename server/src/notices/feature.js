import { deleteBlockedActorNotices } from './inbox.js';
import { noticeMailJobs } from './noticeMails.js';
import { registerInboxRoutes, registerNoticeSettingRoutes } from './noticeRoutes.js';
import { pushNotice } from './push.js';
import { registerUnsubscribeRoutes } from './unsubscribeRoutes.js';

export const noticesFeature = {
    routes: [registerInboxRoutes, registerNoticeSettingRoutes, registerUnsubscribeRoutes],
    jobs: { ...noticeMailJobs, pushNotice: { run: pushNotice } },
    hooks: { 'block.created': deleteBlockedActorNotices },
    expiringTables: ['notices', 'digestCooldowns'],
};
