import { registerDataRightsRoutes } from './dataRightsRoutes.js';
import { sendDeletionReceipt } from './deletionRequests.js';
import { erasureJobs } from './erasure.js';

export const dataRightsFeature = {
    routes: [registerDataRightsRoutes],
    jobs: { sendDeletionReceipt: { run: sendDeletionReceipt }, ...erasureJobs },
    expiringTables: ['erasureConfirmations'],
};
