import { deferComponent } from '../deferComponent';

export const settingsNavigation = {
    tabs: [{ name: 'Profile', path: 'profile', icon: 'person-circle', component: deferComponent('ProfileScreen') }],
    memberRoutes: [
        { name: 'EditProfile', path: 'profile/edit', component: deferComponent('EditProfileScreen') },
        { name: 'Settings', path: 'settings', component: deferComponent('SettingsScreen') },
        { name: 'ChangeEmail', path: 'settings/email', component: deferComponent('ChangeEmailScreen') },
        { name: 'BlockList', path: 'settings/blocks', component: deferComponent('BlockListScreen') },
        { name: 'Devices', path: 'settings/devices', component: deferComponent('DevicesScreen') },
        { name: 'About', path: 'settings/about', component: deferComponent('AboutScreen') },
    ],
};
