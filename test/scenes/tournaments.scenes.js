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

export const scenes = [
    { name: 'overview', getPath: createPathGetter('cup'), expectedText: 'Your next match' },
    { name: 'schedule', getPath: createPathGetter('cup', '?tab=schedule'), expectedText: 'Semi-finals' },
    { name: 'groups', getPath: createPathGetter('cup', '?tab=tables'), expectedText: 'Group A' },
    { name: 'bracket', getPath: createPathGetter('cup', '?tab=bracket'), expectedText: 'Semi-finals' },
    { name: 'match', getPath: getNextMatchPath, expectedText: 'Report score' },
    {
        name: 'team',
        getPath: async (demo) => `${demo.tournaments.cup.path}/entrants/${(await getMemberView(demo)).myEntrant.id}`,
        expectedText: 'Captain',
    },
    { name: 'podium', getPath: createPathGetter('swiss'), expectedText: 'Champion' },
    { name: 'history', getPath: createPathGetter('cup', '/history'), expectedText: 'Moved the unplayed matches' },
    { name: 'national', getPath: () => '/tournaments', expectedText: 'National Padel Open' },
    { ...asHost, name: 'host-guide', getPath: createPathGetter('national'), expectedText: 'Start check-in' },
    {
        ...asHost,
        name: 'entrants',
        getPath: createPathGetter('national', '?tab=entrants'),
        expectedText: 'Brum Bandejas',
    },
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
    { ...hostOverview, name: 'menu', interact: (page) => pressButton(page, 'Tournament options') },
];
