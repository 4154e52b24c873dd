import { pressButton } from '../browser/actions.js';

const buildModeratorScene = (name, getPath, expectedText) => ({
    name,
    getMember: (demo) => demo.accounts.moderator,
    getPath,
    expectedText,
});

function getFirstMeetingThreadPath({ bonds }) {
    const { bond } = bonds.friends.find(({ hobbyName }) => hobbyName === 'Chess');
    return `/threads/${bond.threadId}`;
}

const tipScene = { name: 'tip', getPath: getFirstMeetingThreadPath, expectedText: 'First time meeting?' };
const reviewScene = buildModeratorScene(
    'review',
    ({ reports }) => `/moderation/reports/${reports.message.id}`,
    'Before an edit',
);

export const scenes = [
    { name: 'overview', getPath: () => '/safety', expectedText: 'Meet in public' },
    { name: 'past-contacts', getPath: () => '/safety/past-contacts', expectedText: 'Callum Frost' },
    {
        name: 'report',
        getPath: ({ accounts }) => `/report/user/${accounts.partner.id}`,
        expectedText: "What's wrong?",
        interact: (page) => page.getByRole('radio', { name: 'Scam or spam' }).click(),
    },
    tipScene,
    { ...tipScene, name: 'tips-sheet', interact: (page) => pressButton(page, /^First time meeting/) },
    buildModeratorScene('queue', () => '/moderation', 'Gary Stokes'),
    buildModeratorScene('suspensions', () => '/moderation?tab=suspended', 'Reinstate member'),
    reviewScene,
    { ...reviewScene, name: 'decision', interact: (page) => pressButton(page, 'Take action') },
    buildModeratorScene(
        'conversation',
        ({ reports }) => `/moderation/reports/${reports.message.id}/conversation`,
        'Please stop messaging me.',
    ),
    buildModeratorScene('closed', ({ reports }) => `/moderation/reports/${reports.closed.id}`, 'Member suspended'),
];
