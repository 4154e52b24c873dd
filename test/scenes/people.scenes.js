import { findButton, pressButton } from '../browser/actions.js';

const discoverScene = { name: 'discover', getPath: () => '/discover', expectedText: 'People near you' };

const memberScene = {
    name: 'member',
    getPath: (demo) => `/members/${demo.accounts.partner.id}`,
    expectedText: 'You both like',
};

export const scenes = [
    discoverScene,
    { ...discoverScene, name: 'filters', interact: (page) => pressButton(page, /^Filters/) },
    {
        ...discoverScene,
        name: 'request',
        interact: (page) =>
            findButton(page, /^Send bond request/)
                .first()
                .click(),
    },
    memberScene,
    { ...memberScene, name: 'member-menu', interact: (page) => pressButton(page, 'More options') },
    { ...memberScene, name: 'member-request', getPath: (demo) => `/members/${demo.requesters.at(-1).id}` },
    { name: 'incoming', getPath: () => '/bonds', expectedText: 'Decline' },
    { name: 'outgoing', getPath: () => '/bonds?tab=outgoing', expectedText: 'Cancel request' },
    { name: 'bonds', getPath: () => '/bonds?tab=accepted', expectedText: 'Maya Chen' },
];
