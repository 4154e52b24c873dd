import { findGroup } from './groupAccess.js';
import { groupCoverPurpose } from './groupCover.js';
import { groupHooks } from './groupHooks.js';
import { registerGroupInviteRoutes } from './groupInviteRoutes.js';
import { groupInviteTarget } from './groupInvites.js';
import { groupNoticeKinds } from './groupNotices.js';
import { registerGroupRoutes } from './groupRoutes.js';
import { groupLineKinds } from './groupThread.js';
import { sendInviteMail } from './invites/inviteMails.js';
import { registerInviteRoutes } from './invites/inviteRoutes.js';
import { deleteOldInvites } from './invites/invites.js';
import { registerMemberRoutes } from './memberRoutes.js';

export const groupsFeature = {
    routes: [registerGroupRoutes, registerMemberRoutes, registerGroupInviteRoutes, registerInviteRoutes],
    hooks: groupHooks,
    jobs: {
        sendInviteMail: { run: sendInviteMail },
        deleteOldInvites: { run: deleteOldInvites, cron: '40 3 * * *' },
    },
    watchableResources: { groups: findGroup },
    filePurposes: { groupCover: groupCoverPurpose },
    inviteTargets: { group: groupInviteTarget },
    noticeKinds: groupNoticeKinds,
    lineKinds: groupLineKinds,
};
