import { findField } from '../browser/actions.js';
import { findSuggestedTimes } from '../browser/proposalActions.js';
import { getOptionPath } from '../scenarios/proposals.js';

const getCardPath = ({ threadId, seq }) => `/threads/${threadId}?seq=${seq}`;

const getLeadingOptionPath = (demo) => getOptionPath(demo.proposals.poll, 1);

async function selectSuggestions(page) {
    await findSuggestedTimes(page).first().click();
    await page.getByRole('radiogroup', { name: 'Suggested places' }).getByRole('radio').first().click();
    await findField(page, 'Place').scrollIntoViewIfNeeded();
}

export const scenes = [
    { name: 'poll', getPath: (demo) => getCardPath(demo.proposals.poll), expectedText: 'Leading' },
    { name: 'threshold', getPath: (demo) => getCardPath(demo.proposals.threshold), expectedText: '1 more needed' },
    { name: 'missed', getPath: (demo) => getCardPath(demo.missedProposal), expectedText: 'It needed 6 people' },
    { name: 'pair', getPath: (demo) => getCardPath(demo.proposals.pair), expectedText: 'Can you make it?' },
    { name: 'agreed', getPath: (demo) => getCardPath(demo.proposals.agreed), expectedText: "You're both going" },
    { name: 'bond-request', getPath: () => '/bonds', expectedText: "Pick a time and it's on" },
    {
        name: 'form',
        getPath: (demo) => `/threads/${demo.groups.tennis.threadId}/propose`,
        expectedText: 'Add your own time',
        interact: selectSuggestions,
    },
    {
        name: 'bond-form',
        getMember: (demo) => demo.accounts.partner,
        getPath: (demo) => `/members/${demo.accounts.coach.id}/propose`,
        expectedText: 'Meeting Tom Becker',
    },
    {
        name: 'settings',
        getMember: (demo) => demo.accounts.organiser,
        getPath: (demo) => `/proposals/${demo.proposals.threshold.id}/edit`,
        expectedText: 'People needed',
    },
    { name: 'option', getPath: getLeadingOptionPath, expectedText: 'Pick this option' },
    {
        name: 'edit-option',
        getPath: (demo) => `${getLeadingOptionPath(demo)}/edit`,
        expectedText: 'clears the answers',
    },
    {
        name: 'add-option',
        getPath: (demo) => `/proposals/${demo.proposals.poll.id}/add`,
        expectedText: 'Add to proposal',
    },
    { name: 'pick', getPath: (demo) => `/proposals/${demo.proposals.poll.id}/pick`, expectedText: 'Leading' },
    { name: 'draft', getPath: (demo) => `${getLeadingOptionPath(demo)}/event`, expectedText: 'Publish event' },
];
