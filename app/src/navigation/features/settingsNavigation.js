import { ProfileScreen } from '../../screens/settings/ProfileScreen';

export const settingsNavigation = {
    tabs: [{ name: 'Profile', path: 'profile', icon: 'person-circle', component: ProfileScreen }],
};
