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

const membersScene = { getPath: getGroupPath('tennis', '/members'), expectedText: 'Co-organiser' };
const inviteScene = { getPath: getGroupPath('tennis', '/invite'), expectedText: 'Priya Nair' };

export const scenes = [
    { name: 'own', getPath: () => '/groups', expectedText: 'After-work Tennis' },
    { name: 'nearby', getPath: () => '/groups?tab=nearby', expectedText: 'Pavement Sketchers' },
    {
        name: 'code',
        getPath: () => '/groups',
        expectedText: 'My groups',
        interact: (page) => pressButton(page, 'Have a code?'),
    },
    { name: 'create', getPath: () => '/groups/new', expectedText: 'Add a cover photo' },
    { name: 'leader', getPath: getGroupPath('tennis'), expectedText: '2 people want to join' },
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
