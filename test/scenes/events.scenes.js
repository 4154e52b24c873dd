import { findText, openTab, pressButton } from '../browser/actions.js';

const getOrganiser = (demo) => demo.accounts.organiser;

const scrollToText = (page, text) =>
    findText(page, text, { exact: true })
        .first()
        .evaluate((element) => element.scrollIntoView());

const buildEventScene = (name, eventKey, expectedText, subpath = '') => ({
    name,
    expectedText,
    getPath: (demo) => `/events/${demo.events[eventKey].id}${subpath}`,
});

const plansScene = { name: 'plans', getPath: () => '/plans', expectedText: 'Floodlit doubles' };
const createScene = { name: 'create', getPath: () => '/events/new', expectedText: 'More options' };
const matchScene = buildEventScene('teams', 'nextMatch', 'Shirts');
const attendeesScene = {
    ...buildEventScene('attendees', 'nextMatch', 'checked in', '/attendees'),
    getMember: getOrganiser,
};

export const scenes = [
    plansScene,
    { ...plansScene, name: 'calendar-feed', interact: (page) => pressButton(page, 'Calendar feed') },
    buildEventScene('invitation', 'invitation', 'Clashes with'),
    { ...buildEventScene('full', 'nextMatch', 'Join waitlist'), getMember: (demo) => demo.accounts.partner },
    { ...buildEventScene('hosting', 'doubles', 'One short?'), interact: (page) => scrollToText(page, 'Venue') },
    { ...matchScene, interact: (page) => scrollToText(page, 'Teams') },
    {
        ...matchScene,
        name: 'cancel',
        getMember: getOrganiser,
        async interact(page) {
            await pressButton(page, 'Event options');
            await pressButton(page, 'Cancel event');
        },
    },
    {
        ...buildEventScene('result', 'playedMatch', 'Correct result'),
        getMember: getOrganiser,
        async interact(page) {
            await scrollToText(page, 'Result');
            await pressButton(page, 'Correct result');
        },
    },
    { ...buildEventScene('finished', 'finished', 'People you met'), interact: (page) => scrollToText(page, 'Venue') },
    { ...matchScene, name: 'menu', getMember: getOrganiser, interact: (page) => pressButton(page, 'Event options') },
    {
        ...matchScene,
        name: 'player-team',
        getMember: getOrganiser,
        interact: (page) => findText(page, 'Alex Morgan', { exact: true }).click(),
    },
    {
        ...buildEventScene('guests', 'invitation', 'Bring a guest'),
        getMember: (demo) => demo.accounts.partner,
        interact: (page) => pressButton(page, 'Bring a guest'),
    },
    attendeesScene,
    { ...attendeesScene, name: 'attendee-menu', interact: (page) => pressButton(page, 'Manage Alex Morgan') },
    {
        name: 'walk-in',
        getMember: getOrganiser,
        getPath: (demo) => `/events/${demo.tournaments.cup.event.id}/attendees?tab=maybe`,
        expectedText: 'came anyway',
        interact: (page) => page.getByRole('checkbox', { name: 'Check in' }).click(),
    },
    buildEventScene('invite', 'doubles', 'Choose from', '/invite'),
    createScene,
    {
        ...createScene,
        name: 'create-options',
        async interact(page) {
            await pressButton(page, /^More options/);
            await page.getByRole('radio', { name: 'Weekly' }).click();
            await scrollToText(page, 'Repeat');
        },
    },
    { ...createScene, name: 'create-invitees', interact: (page) => findText(page, 'Invite people').click() },
    {
        ...buildEventScene('edit', 'nextMatch', 'This and later dates', '/edit'),
        getMember: getOrganiser,
        async interact(page) {
            await pressButton(page, /^Team 1 colour/);
            await scrollToText(page, 'Format');
        },
    },
    {
        name: 'group-events',
        getPath: (demo) => `/groups/${demo.groups.fiveASide.id}/events`,
        expectedText: 'Ashton Gate 3G',
        interact: (page) => openTab(page, 'Past'),
    },
    {
        name: 'thread-card',
        getPath: (demo) => `/threads/${demo.events.doubles.threadId}`,
        expectedText: 'Not going',
    },
];
