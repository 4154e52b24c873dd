import { deferComponent } from '../deferComponent';

export const groupNavigation = {
    tabs: [{ name: 'Groups', path: 'groups', icon: 'people', component: deferComponent('GroupsScreen') }],
    memberRoutes: [
        { name: 'CreateGroup', path: 'groups/new', component: deferComponent('CreateGroupScreen') },
        { name: 'Group', path: 'groups/:groupId', component: deferComponent('GroupScreen') },
        { name: 'EditGroup', path: 'groups/:groupId/edit', component: deferComponent('EditGroupScreen') },
        { name: 'GroupMembers', path: 'groups/:groupId/members', component: deferComponent('GroupMembersScreen') },
        { name: 'GroupInvite', path: 'groups/:groupId/invite', component: deferComponent('GroupInviteScreen') },
        { name: 'Invite', path: 'invites/:code', component: deferComponent('InviteScreen') },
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
