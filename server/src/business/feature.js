import { businessNoticeKinds } from './businessNotices.js';
import { registerBusinessRoutes } from './businessRoutes.js';
import { registerDashboardRoutes } from './dashboard/dashboardRoutes.js';
import { registerDocumentRoutes } from './dashboard/documentRoutes.js';
import { documentPurpose } from './dashboard/documents.js';
import { registerLogRoutes } from './dashboard/logRoutes.js';
import { registerTaskRoutes } from './dashboard/taskRoutes.js';
import { businessHooks } from './hooks.js';
import { registerChargeRoutes } from './money/chargeRoutes.js';
import { registerCreditRoutes } from './money/creditRoutes.js';
import { registerGroupChargeRoutes } from './money/groupChargeRoutes.js';
import { registerGroupCreditRoutes } from './money/groupCreditRoutes.js';
import { registerCheckoutRoutes, registerConfirmationRoute } from './money/paymentRoutes.js';
import { reconcileAttempts, resolveAttempt } from './money/reconciliation.js';
import { positionSocketEvents, registerPositionRoutes } from './positions/positionRoutes.js';
import { deleteExpiredPositions } from './positions/positions.js';
import { endExpiredShares } from './positions/sharing.js';

export const businessFeature = {
    routes: [
        registerBusinessRoutes,
        registerDashboardRoutes,
        registerChargeRoutes,
        registerCheckoutRoutes,
        registerConfirmationRoute,
        registerGroupChargeRoutes,
        registerCreditRoutes,
        registerGroupCreditRoutes,
        registerTaskRoutes,
        registerDocumentRoutes,
        registerLogRoutes,
        registerPositionRoutes,
    ],
    socketEvents: positionSocketEvents,
    filePurposes: { document: documentPurpose },
    noticeKinds: businessNoticeKinds,
    hooks: businessHooks,
    jobs: {
        resolveAttempt: { run: resolveAttempt },
        reconcileAttempts: { run: reconcileAttempts, cron: '*/5 * * * *' },
        endExpiredShares: { run: endExpiredShares, cron: '* * * * *' },
        deleteExpiredPositions: { run: deleteExpiredPositions, cron: '*/5 * * * *' },
    },
};
