import { findField, openTab, pressButton } from '../browser/actions.js';
import { listNotices } from '../scenarios/notices.js';

const getGroupPath =
    (key, suffix = '') =>
    (demo) =>
        `/groups/${demo.groups[key].id}${suffix}`;

async function getInvitePath(demo) {
    const [notice] = await listNotices(demo.accounts.member, 'group.invited');
    return `/${notice.path}`;
}

const leaderScene = { name: 'leader', getPath: getGroupPath('tennis'), expectedText: '2 people want to join' };
const nearbyScene = { name: 'nearby', getPath: () => '/groups?tab=nearby', expectedText: 'Pavement Sketchers' };
const membersScene = { getPath: getGroupPath('tennis', '/members'), expectedText: 'Co-organiser' };
const inviteScene = { getPath: getGroupPath('tennis', '/invite'), expectedText: 'Priya Nair' };

export const scenes = [
    { name: 'own', getPath: () => '/groups', expectedText: 'After-work Tennis' },
    nearbyScene,
    { ...nearbyScene, name: 'radius', interact: (page) => pressButton(page, 'Within 25 km') },
    { ...nearbyScene, name: 'create-menu', interact: (page) => pressButton(page, 'Create') },
    {
        name: 'code',
        getPath: () => '/groups',
        expectedText: 'My groups',
        interact: (page) => pressButton(page, 'Have a code?'),
    },
    { name: 'create', getPath: () => '/groups/new', expectedText: 'Add a cover photo' },
    { name: 'edit', getPath: getGroupPath('tennis', '/edit'), expectedText: 'Add a cover photo' },
    leaderScene,
    { ...leaderScene, name: 'menu', interact: (page) => pressButton(page, 'Group options') },
    {
        ...leaderScene,
        name: 'hand-over',
        async interact(page) {
            await pressButton(page, 'Group options');
            await pressButton(page, /^Hand over leadership/);
            await findField(page, 'Search members').waitFor();
        },
    },
    { name: 'outsider', getPath: getGroupPath('running'), expectedText: 'Open to all' },
    {
        name: 'request',
        getPath: getGroupPath('books'),
        expectedText: 'Request to join',
        interact: (page) => pressButton(page, 'Request to join'),
    },
    {
        name: 'requests',
        getPath: getGroupPath('tennis', '/members?tab=requested'),
        expectedText: 'Just moved to Redland',
    },
    { ...membersScene, name: 'members', interact: (page) => pressButton(page, 'Manage Maya Chen') },
    { ...inviteScene, name: 'invite-bonds' },
    {
        ...inviteScene,
        name: 'invite-email',
        async interact(page) {
            await openTab(page, 'E-mail');
            await findField(page, 'E-mail addresses').fill('Ann Lee <ann@example.com>; bo@example.org');
        },
    },
    {
        ...inviteScene,
        name: 'invite-link',
        async interact(page) {
            await openTab(page, 'Link or QR');
            await pressButton(page, 'Show link');
        },
    },
    { name: 'invitation', getPath: getInvitePath, expectedText: 'Accept invite' },
    { name: 'invited-welcome', getMember: () => null, getPath: getInvitePath, expectedText: 'invited you to' },
];
