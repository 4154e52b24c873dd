import { CreateGroupScreen } from '../../screens/groups/CreateGroupScreen';
import { EditGroupScreen } from '../../screens/groups/EditGroupScreen';
import { GroupInviteScreen } from '../../screens/groups/GroupInviteScreen';
import { GroupMembersScreen } from '../../screens/groups/GroupMembersScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen';
import { GroupsScreen } from '../../screens/groups/GroupsScreen';
import { InviteScreen } from '../../screens/invites/InviteScreen';

export const groupNavigation = {
    tabs: [{ name: 'Groups', path: 'groups', icon: 'people', component: GroupsScreen }],
    memberRoutes: [
        { name: 'CreateGroup', path: 'groups/new', component: CreateGroupScreen },
        { name: 'Group', path: 'groups/:groupId', component: GroupScreen },
        { name: 'EditGroup', path: 'groups/:groupId/edit', component: EditGroupScreen },
        { name: 'GroupMembers', path: 'groups/:groupId/members', component: GroupMembersScreen },
        { name: 'GroupInvite', path: 'groups/:groupId/invite', component: GroupInviteScreen },
        { name: 'Invite', path: 'invites/:code', component: InviteScreen },
    ],
    slots: {
        'invite.targets': [
            {
                kind: 'group',
                getRoute: (groupId) => ({ name: 'Group', params: { groupId } }),
                outsiderActionLabel: 'See the group and how to join',
            },
        ],
    },
};
