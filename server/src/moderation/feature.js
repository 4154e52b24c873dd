import { evidencePurpose } from './evidenceFiles.js';
import { registerFirstMeetingRoutes } from './firstMeetingRoutes.js';
import { registerLegalRoutes } from './legal/legalRoutes.js';
import { moderationNoticeKinds } from './moderationNotices.js';
import { registerQueueRoutes, registerSuspensionRoutes } from './moderatorRoutes.js';
import { registerReportRoutes } from './reportRoutes.js';
import { deleteExpiredReports, purgeErasedMembers } from './retention.js';
import { sendSuspensionMail } from './suspensions.js';

export const moderationFeature = {
    routes: [
        registerReportRoutes,
        registerQueueRoutes,
        registerSuspensionRoutes,
        registerFirstMeetingRoutes,
        registerLegalRoutes,
    ],
    hooks: { 'user.erased': purgeErasedMembers },
    filePurposes: { evidence: evidencePurpose },
    noticeKinds: moderationNoticeKinds,
    jobs: {
        sendSuspensionMail: { run: sendSuspensionMail },
        deleteExpiredReports: { run: deleteExpiredReports, cron: '50 * * * *' },
    },
};
