import { getRoleLabel } from '@sevenish/core/groups/labels';
import { canTransferLeadership, hasPermission } from '@sevenish/core/groups/permissions';
import { manageMember } from '../../services/groupService';
import { useConfirmHandOver } from './useConfirmHandOver';
import { useGroupMutation } from './useGroupMutation';

const HOSTING_WARNING = "Any of the group's events that they host alone are cancelled.";

/** Returns the ActionSheet actions that the viewer can apply to `member`, or none while `member` is null. */
export function useMemberMenuActions(group, member) {
    const management = useGroupMutation(manageMember);
    const confirmHandOver = useConfirmHandOver(group.id);
    if (!member) {
        return [];
    }

    const { person, role, status } = member;
    const applyAction = (action, question = null) =>
        management.confirmAndMutate(question, { groupId: group.id, userId: person.id, action });

    const confirmRemoval = () =>
        applyAction('remove', {
            title: `Remove ${person.displayName}?`,
            message: `They lose the group's chat and its members-only events. ${HOSTING_WARNING}`,
            confirmLabel: 'Remove',
        });

    const confirmBan = () =>
        applyAction('ban', {
            title: `Ban ${person.displayName}?`,
            message: `They stay out until the leader lifts the ban or invites them back. ${HOSTING_WARNING}`,
            confirmLabel: 'Ban',
        });

    const isActive = status === 'active';
    const canChangeRole = isActive && hasPermission(group.role, 'manageRoles');
    const staffLabel = getRoleLabel(group.type, 'staff').toLowerCase();
    return [
        canChangeRole &&
            role !== 'staff' && {
                icon: 'ribbon-outline',
                title: `Make ${staffLabel}`,
                description:
                    group.type === 'business'
                        ? 'Handles customers, tasks, documents and chat, but no money'
                        : 'Can invite, manage members and moderate the chat',
                onPress: () => applyAction('promote'),
            },
        canChangeRole &&
            role === 'staff' && {
                icon: 'ribbon-outline',
                title: `Remove as ${staffLabel}`,
                description: 'Stays in the group',
                onPress: () => applyAction('demote'),
            },
        isActive &&
            canTransferLeadership(group) && {
                icon: 'swap-horizontal',
                title: 'Hand over leadership',
                description: `You stay as a ${staffLabel}`,
                onPress: () => confirmHandOver(person),
            },
        isActive && {
            icon: 'person-remove-outline',
            title: 'Remove from group',
            description: 'Can come back later',
            isDestructive: true,
            onPress: confirmRemoval,
        },
        {
            icon: 'ban-outline',
            title: 'Ban from group',
            description: "Can't join or ask again",
            isDestructive: true,
            onPress: confirmBan,
        },
    ];
}
