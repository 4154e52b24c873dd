import { AboutScreen } from '../../screens/settings/AboutScreen';
import { BlockListScreen } from '../../screens/settings/BlockListScreen';
import { ChangeEmailScreen } from '../../screens/settings/ChangeEmailScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsNavigation = {
    tabs: [{ name: 'Profile', path: 'profile', icon: 'person-circle', component: ProfileScreen }],
    memberRoutes: [
        { name: 'EditProfile', path: 'profile/edit', component: EditProfileScreen },
        { name: 'Settings', path: 'settings', component: SettingsScreen },
        { name: 'ChangeEmail', path: 'settings/email', component: ChangeEmailScreen },
        { name: 'BlockList', path: 'settings/blocks', component: BlockListScreen },
        { name: 'Devices', path: 'settings/devices', component: DevicesScreen },
        { name: 'About', path: 'settings/about', component: AboutScreen },
    ],
};
