import { pressButton } from '../browser/actions.js';

const profileScene = { name: 'profile', getPath: () => '/profile', expectedText: 'Alex Morgan' };
const editScene = { name: 'edit-profile', getPath: () => '/profile/edit', expectedText: 'Hobbies and levels' };
const settingsScene = { name: 'list', getPath: () => '/settings', expectedText: 'Discoverable' };

export const scenes = [
    profileScene,
    { ...profileScene, name: 'photo', interact: (page) => pressButton(page, 'Add a photo') },
    editScene,
    { ...editScene, name: 'edit-hobbies', interact: (page) => pressButton(page, 'Add or remove hobbies') },
    settingsScene,
    { ...settingsScene, name: 'theme', interact: (page) => pressButton(page, /^Theme/) },
    { name: 'email', getPath: () => '/settings/email', expectedText: 'New e-mail address' },
    { name: 'blocks', getPath: () => '/settings/blocks', expectedText: 'Unblock' },
    { name: 'devices', getPath: () => '/settings/devices', expectedText: 'This device' },
    { name: 'about', getPath: () => '/settings/about', expectedText: 'GeoNames' },
];
