export const ROLES = ['leader', 'staff', 'member', 'customer'];

const LEADER_ROLES = ['leader'];
const ORGANISER_ROLES = ['leader', 'staff'];

/** The roles that hold each permission. The leader of a business group is its owner. */
export const ROLES_BY_PERMISSION = {
    participate: ROLES,

    invite: ORGANISER_ROLES,
    manageMembers: ORGANISER_ROLES,
    viewAllMembers: ORGANISER_ROLES,
    moderateChat: ORGANISER_ROLES,
    manageEvents: ORGANISER_ROLES,
    editGroup: LEADER_ROLES,
    manageRoles: LEADER_ROLES,
    liftBans: LEADER_ROLES,
    closeGroup: LEADER_ROLES,

    viewDashboard: ORGANISER_ROLES,
    manageTasks: ORGANISER_ROLES,
    manageDocuments: ORGANISER_ROLES,
    viewLog: ORGANISER_ROLES,
    viewPositions: ORGANISER_ROLES,
    manageMoney: LEADER_ROLES,
};

/** `role` is null for anyone who is not an active member. */
export const hasPermission = (role, permission) => ROLES_BY_PERMISSION[permission].includes(role);

/** `group` holds the viewer's `role`, as both the API's group and the server's loader do. */
export const canCreateEvents = (group) =>
    hasPermission(group.role, group.membersCreateEvents ? 'participate' : 'manageEvents');

/** A host sees who attends, so customers cannot host until the owner allows it. */
export const getDefaultMembersCreateEvents = (groupType) => groupType !== 'business';

/** Nobody removes or bans the leader, and only the leader removes or bans staff. */
export function canRemoveMember(role, targetRole) {
    if (targetRole === 'leader') {
        return false;
    }
    return hasPermission(role, targetRole === 'staff' ? 'manageRoles' : 'manageMembers');
}

/** A business group stays with its owner, whose ledger it uses. */
export const canTransferLeadership = (group) => hasPermission(group.role, 'manageRoles') && group.type !== 'business';

export const canListMembers = (group) => group.type === 'public' || hasPermission(group.role, 'participate');

/** Returns the role of someone who joins `group`. */
export const getBaseRole = (group) => (group.type === 'business' ? 'customer' : 'member');
