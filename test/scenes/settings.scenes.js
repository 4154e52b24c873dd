import { pressButton } from '../browser/actions.js';

const profileScene = { name: 'profile', getPath: () => '/profile', expectedText: 'Alex Morgan' };

export const scenes = [
    profileScene,
    { ...profileScene, name: 'theme', interact: (page) => pressButton(page, /^Theme/) },
];
