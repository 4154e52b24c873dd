import { registerBlockRoutes } from './blockRoutes.js';
import { cancelPendingRequests } from './bonds/bondActions.js';
import { registerBondRoutes } from './bonds/bondRoutes.js';
import { bondNoticeKinds } from './bonds/noticeKinds.js';
import { refreshDiscoverEntries, refreshHobbyMemberCounts } from './discover/entries.js';
import { registerMemberRoutes } from './memberRoutes.js';

export const peopleFeature = {
    routes: [registerMemberRoutes, registerBondRoutes, registerBlockRoutes],
    hooks: {
        'user.changed': refreshDiscoverEntries,
        'user.deletionRequested': cancelPendingRequests,
    },
    jobs: { refreshHobbyMemberCounts: { run: refreshHobbyMemberCounts, cron: '40 * * * *' } },
    noticeKinds: bondNoticeKinds,
};
