import { useNavigation } from '@react-navigation/native';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { canTransferLeadership, hasPermission } from '@sevenish/core/groups/permissions';
import { closeGroup, leaveGroup } from '../../services/groupService';
import { useGroupMutation } from './useGroupMutation';

/** Returns the ActionSheet actions that the viewer's role allows on `group`. */
export function useGroupMenuActions(group, { onHandOver }) {
    const navigation = useNavigation();
    const { id: groupId, role } = group;
    const name = isolateRightToLeft(group.name);
    const departure = useGroupMutation(leaveGroup, { successMessage: `You left ${name}.` });
    const closure = useGroupMutation(closeGroup, {
        successMessage: `${name} is closed.`,
        onSuccess: () => navigation.popTo('Home', { screen: 'Groups' }),
    });

    const confirmLeave = () => {
        const question = {
            title: `Leave ${name}?`,
            message:
                "You'll lose its chat and its members-only events. Any of its events that you host alone are cancelled.",
            confirmLabel: 'Leave group',
        };
        departure.confirmAndMutate(question, groupId);
    };

    const confirmClose = () => {
        const question = {
            title: `Close ${name}?`,
            message: "Its chat and upcoming events end, and every member is told. This can't be undone.",
            confirmLabel: 'Close group',
        };
        closure.confirmAndMutate(question, groupId);
    };

    const isLeader = role === 'leader';
    return [
        hasPermission(role, 'editGroup') && {
            icon: 'create-outline',
            title: 'Edit group',
            onPress: () => navigation.navigate('EditGroup', { groupId }),
        },
        hasPermission(role, 'manageMembers') && {
            icon: 'people-outline',
            title: 'Manage members',
            onPress: () => navigation.navigate('GroupMembers', { groupId }),
        },
        canTransferLeadership(group) &&
            group.memberCount > 1 && {
                icon: 'swap-horizontal',
                title: 'Hand over leadership',
                description: 'Needed before you can leave',
                onPress: onHandOver,
            },
        !isLeader && {
            icon: 'flag-outline',
            title: 'Report',
            onPress: () => navigation.navigate('Report', { targetKind: 'group', targetId: groupId }),
        },
        role && !isLeader && { icon: 'exit-outline', title: 'Leave group', isDestructive: true, onPress: confirmLeave },
        hasPermission(role, 'closeGroup') && {
            icon: 'lock-closed-outline',
            title: 'Close group',
            isDestructive: true,
            onPress: confirmClose,
        },
    ];
}
