import { getRoleLabel } from '@sevenish/core/groups/labels';
import { canTransferLeadership, hasPermission } from '@sevenish/core/groups/permissions';
import { manageMember } from '../../services/groupService';
import { useGroupMutation } from './useGroupMutation';

function listRoleActions(group, { role, person }) {
    const staffLabel = getRoleLabel(group.type, 'staff').toLowerCase();
    const canManageRoles = hasPermission(group.role, 'manageRoles');
    return [
        canManageRoles &&
            role !== 'staff' && {
                action: 'promote',
                icon: 'ribbon-outline',
                title: `Make ${staffLabel}`,
                description:
                    group.type === 'business'
                        ? 'Handles customers, tasks, documents and chat, but no money'
                        : 'Can invite, manage members and moderate the chat',
            },
        canManageRoles &&
            role === 'staff' && {
                action: 'demote',
                icon: 'ribbon-outline',
                title: `Remove as ${staffLabel}`,
                description: 'Stays in the group',
            },
        canTransferLeadership(group) && {
            action: 'make-leader',
            icon: 'swap-horizontal',
            title: 'Hand over leadership',
            description: `You stay as a ${staffLabel}`,
            confirmation: {
                title: `Make ${person.displayName} the leader?`,
                message: 'Only they will be able to edit the group, close it or hand it back.',
                confirmLabel: 'Hand over',
            },
        },
    ].filter(Boolean);
}

const listRemovalActions = ({ person }) => [
    {
        action: 'remove',
        icon: 'person-remove-outline',
        title: 'Remove from group',
        description: 'Can come back later',
        isDestructive: true,
        confirmation: {
            title: `Remove ${person.displayName}?`,
            message: "They lose the group's chat and its members-only events straight away.",
            confirmLabel: 'Remove',
        },
    },
    {
        action: 'ban',
        icon: 'ban-outline',
        title: 'Ban from group',
        description: "Can't join or ask again",
        isDestructive: true,
        confirmation: {
            title: `Ban ${person.displayName}?`,
            message: 'They stay out until the leader lifts the ban or invites them back.',
            confirmLabel: 'Ban',
        },
    },
];

/** Returns the ActionSheet actions that the viewer can apply to `member`, or none while `member` is null. */
export function useMemberMenuActions(group, member) {
    const management = useGroupMutation(manageMember);
    if (!member) {
        return [];
    }

    const removalActions = listRemovalActions(member);
    const actions =
        member.status === 'active'
            ? [...listRoleActions(group, member), ...removalActions]
            : removalActions.filter(({ action }) => action === 'ban');

    return actions.map(({ action, confirmation, ...rowProps }) => ({
        ...rowProps,
        onPress: () =>
            management.confirmAndMutate(confirmation, { groupId: group.id, userId: member.person.id, action }),
    }));
}
