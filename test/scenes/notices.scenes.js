import { openTab } from '../browser/actions.js';

const settingsScene = {
    name: 'settings',
    getPath: () => '/settings/notices',
    expectedText: 'New messages and mentions',
};

export const scenes = [
    { name: 'inbox', getPath: () => '/notices', expectedText: 'Unread' },
    { name: 'empty', getMember: (demo) => demo.minors.at(-1), getPath: () => '/notices', expectedText: 'Unread' },
    settingsScene,
    { ...settingsScene, name: 'email-settings', interact: (page) => openTab(page, 'By e-mail') },
];
