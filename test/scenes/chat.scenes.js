import { findField, findText, openTab, pressButton } from '../browser/actions.js';
import { chooseMessageAction, openMessageMenu } from '../browser/chatActions.js';

const OWN_MESSAGE_TEXT = "Got it, it's in my bag";

const getClubPath = (demo) => `/threads/${demo.groups.tennis.threadId}`;

async function findClubMessage(demo, list, params) {
    const { items } = await demo.accounts.member.get(`${getClubPath(demo)}/${list}`, params);
    return items[0];
}

const groupScene = {
    name: 'group',
    getPath: async (demo) =>
        `${getClubPath(demo)}?seq=${(await findClubMessage(demo, 'search', { query: 'racket cover' })).seq}`,
    expectedText: OWN_MESSAGE_TEXT,
};

const privateScene = {
    name: 'private',
    getPath: (demo) => `/threads/${demo.bonds.coach.threadId}`,
    expectedText: 'Thanks Tom',
};

const detailsScene = {
    name: 'details',
    getPath: (demo) => `${getClubPath(demo)}/details`,
    expectedText: 'Announcements only',
};

export const scenes = [
    { name: 'list', getPath: () => '/chats', expectedText: 'Maya Chen' },
    { ...privateScene, interact: (page) => pressButton(page, 'Add to message') },
    {
        name: 'empty',
        getPath: (demo) => `/threads/${demo.bonds.friends.at(-1).bond.threadId}`,
        expectedText: 'No messages yet',
    },
    groupScene,
    { ...groupScene, name: 'menu', interact: (page) => openMessageMenu(page, OWN_MESSAGE_TEXT) },
    { ...groupScene, name: 'readers', interact: (page) => chooseMessageAction(page, OWN_MESSAGE_TEXT, 'Read by') },
    { ...groupScene, name: 'mention', interact: (page) => findField(page, 'Message').fill('Thanks @') },
    detailsScene,
    { ...detailsScene, name: 'photos', interact: (page) => openTab(page, 'Photos') },
    { ...detailsScene, name: 'files', interact: (page) => openTab(page, 'Files') },
    { ...detailsScene, name: 'pinned', interact: (page) => openTab(page, 'Pinned') },
    {
        name: 'search',
        getPath: (demo) => `${getClubPath(demo)}/search`,
        expectedText: 'Find a message',
        async interact(page) {
            await findField(page, 'Search messages').fill('court');
            await findText(page, 'at its best').waitFor();
        },
    },
    {
        name: 'photo',
        getPath: async (demo) =>
            `/photos/${(await findClubMessage(demo, 'attachments', { type: 'image' })).attachment.id}`,
        expectedText: 'Photo',
    },
];
