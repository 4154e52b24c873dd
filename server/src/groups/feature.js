import { canWatchGroup } from './groupAccess.js';
import { groupCoverPurpose } from './groupCover.js';
import { groupNoticeKinds } from './groupNotices.js';
import { registerGroupRoutes } from './groupRoutes.js';
import { groupLineKinds } from './groupThread.js';
import { registerMemberRoutes } from './memberRoutes.js';

export const groupsFeature = {
    routes: [registerGroupRoutes, registerMemberRoutes],
    watchableResources: { groups: canWatchGroup },
    filePurposes: { groupCover: groupCoverPurpose },
    noticeKinds: groupNoticeKinds,
    lineKinds: groupLineKinds,
};
