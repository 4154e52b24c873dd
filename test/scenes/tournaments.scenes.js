import { findField, pressButton } from '../browser/actions.js';

const asHost = { getMember: (demo) => demo.accounts.organiser };

const createPathGetter =
    (key, subpath = '') =>
    (demo) =>
        demo.tournaments[key].path + subpath;

const getMemberView = (demo) => demo.tournaments.cup.withMember(demo.accounts.member).get();

async function getNextMatchPath(demo) {
    return `${demo.tournaments.cup.path}/matches/${(await getMemberView(demo)).myNextMatch.number}`;
}

const hostOverview = { ...asHost, getPath: createPathGetter('cup'), expectedText: 'Running late' };
const scheduleScene = {
    name: 'schedule',
    getPath: createPathGetter('cup', '?tab=schedule'),
    expectedText: 'Semi-finals',
};
const teamScene = {
    name: 'team',
    getPath: async (demo) => `${demo.tournaments.cup.path}/entrants/${(await getMemberView(demo)).myEntrant.id}`,
    expectedText: 'Captain',
};
const hostGuideScene = {
    ...asHost,
    name: 'host-guide',
    getPath: createPathGetter('national'),
    expectedText: 'Start check-in',
};
const entrantsScene = {
    ...asHost,
    name: 'entrants',
    getPath: createPathGetter('national', '?tab=entrants'),
    expectedText: 'Brum Bandejas',
};

/** Returns the scene of the sheet that opens from `baseScene` by pressing `buttonNames` in order. */
const buildSheetScene = (name, baseScene, ...buttonNames) => ({
    ...baseScene,
    name,
    async interact(page) {
        for (const buttonName of buttonNames) {
            await pressButton(page, buttonName);
        }
    },
});

export const scenes = [
    { name: 'overview', getPath: createPathGetter('cup'), expectedText: 'Your next match' },
    scheduleScene,
    buildSheetScene('court-picker', scheduleScene, 'All pitches'),
    buildSheetScene('team-picker', scheduleScene, 'All teams'),
    { name: 'groups', getPath: createPathGetter('cup', '?tab=tables'), expectedText: 'Group A' },
    { name: 'bracket', getPath: createPathGetter('cup', '?tab=bracket'), expectedText: 'Semi-finals' },
    { name: 'match', getPath: getNextMatchPath, expectedText: 'Report score' },
    teamScene,
    buildSheetScene('invite-players', teamScene, 'Invite players'),
    buildSheetScene('player-menu', teamScene, 'Options for Alex Morgan'),
    { name: 'podium', getPath: createPathGetter('swiss'), expectedText: 'Champion' },
    { name: 'history', getPath: createPathGetter('cup', '/history'), expectedText: 'Moved the unplayed matches' },
    { name: 'national', getPath: () => '/tournaments', expectedText: 'National Padel Open' },
    hostGuideScene,
    buildSheetScene('entry', hostGuideScene, 'Enter a team'),
    entrantsScene,
    buildSheetScene('seeding', entrantsScene, 'Seeding'),
    {
        ...asHost,
        name: 'paste',
        getPath: createPathGetter('national', '/paste'),
        expectedText: 'Paste a list',
        interact: (page) => findField(page, 'Names').fill('Late pairs:\n1. Hull Hitters\n2. severn aces\n3. Derby Duo'),
    },
    { ...asHost, name: 'planner', getPath: createPathGetter('national', '/planner'), expectedText: 'Round robin' },
    { ...asHost, name: 'timetable', getPath: createPathGetter('national', '/timetable'), expectedText: 'Main venue' },
    { ...asHost, name: 'settings', getPath: createPathGetter('national', '/settings'), expectedText: 'Who enters' },
    {
        ...asHost,
        name: 'move',
        getPath: async (demo) => `${await getNextMatchPath(demo)}/move`,
        expectedText: 'No clashes',
    },
    buildSheetScene('free-players', { ...teamScene, ...asHost }, 'Place players without a team'),
    buildSheetScene('delay', hostOverview, 'Running late'),
    buildSheetScene('menu', hostOverview, 'Tournament options'),
    buildSheetScene('scorers', hostOverview, 'Tournament options', /^Scorers/),
    buildSheetScene('public-page', hostOverview, 'Tournament options', 'Public results page'),
];
