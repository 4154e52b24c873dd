import { confirmDialog, findButton, findField, findText, openTab, pressButton } from '../browser/actions.js';
import { sendText } from '../browser/chatActions.js';
import { expect, test } from '../browser/fixtures.js';
import { fillProposalForm, findVoteButton, openProposalForm } from '../browser/proposalActions.js';
import { createGroupWithMembers } from '../scenarios/groups.js';
import { createMember, getPointKmAway } from '../scenarios/members.js';

const PLACE = 'Redland Green courts';

async function openStrangers(server, openApp) {
    const freeTimes = ['tue-evening', 'thu-evening'];
    const ana = await createMember(server, { displayName: 'Ana', freeTimes });
    const ben = await createMember(server, { displayName: 'Ben', freeTimes, homePoint: getPointKmAway(3, 90) });
    const [anaPage, benPage] = await Promise.all([openApp(ana, '/discover'), openApp(ben, '/discover')]);
    return { anaPage, benPage };
}

test('stranger to meetup', async ({ server, openApp }) => {
    const { anaPage, benPage } = await openStrangers(server, openApp);

    await pressButton(anaPage, 'Send bond request to Ben');
    await pressButton(anaPage, 'Send request');
    await findText(benPage, '1 person wants to bond').click();
    await pressButton(benPage, 'Accept');

    await sendText(benPage, 'Hi Ana! Fancy a game?');
    await openTab(anaPage, 'Chats');
    await anaPage
        .getByRole('button', { name: /Fancy a game/ })
        .first()
        .click();
    await sendText(anaPage, 'Yes! I will send a time.');
    await expect(findText(benPage, 'Yes! I will send a time.')).toBeVisible();

    await openProposalForm(anaPage);
    await fillProposalForm(anaPage, { place: PLACE, timeCount: 1 });
    await pressButton(anaPage, 'Send proposal');
    await expect(findText(anaPage, 'Waiting for an answer')).toBeVisible();
    await pressButton(benPage, new RegExp(`^Accept: .*19:00 at ${PLACE}$`));
    await expect(findText(benPage, "You're both going")).toBeVisible();
    await expect(findText(anaPage, "You're both going")).toBeVisible();

    await pressButton(anaPage, 'Back');
    await openTab(anaPage, 'Discover');
    await expect(findText(anaPage, PLACE, { exact: true })).toBeVisible();

    await pressButton(benPage, 'Call it off');
    await confirmDialog(benPage, 'Call it off');
    await expect(findText(anaPage, PLACE, { exact: true })).toBeHidden();
});

test('first message is a plan', async ({ server, openApp }) => {
    const { anaPage, benPage } = await openStrangers(server, openApp);

    await pressButton(anaPage, 'Send bond request to Ben');
    await findField(anaPage, 'Note (optional)').fill('I can book the court.');
    await findText(anaPage, 'Suggest a time and place').click();
    await fillProposalForm(anaPage, { place: PLACE, timeCount: 2 });
    await pressButton(anaPage, 'Send request');

    await pressButton(benPage, 'Notices, 1');
    await findText(benPage, /bond request with a plan: Tennis, .+ or .+ at 19:00/)
        .first()
        .click();
    await findButton(benPage, /^I'm in: /)
        .last()
        .click();

    await expect(findText(benPage, "You're both going")).toBeVisible();
    await expect(findText(benPage, 'I can book the court.')).toBeVisible();
    await expect(findText(anaPage, PLACE, { exact: true })).toBeVisible();

    await pressButton(benPage, 'Open event draft');
    await expect(findField(benPage, 'Venue')).toHaveValue(PLACE);
});

test('proposal becomes an event', async ({ server, openApp }) => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    const [leaderPage, firstPage, secondPage] = await Promise.all(
        [leader, ...members].map((member) => openApp(member, `/threads/${group.threadId}`)),
    );

    await openProposalForm(leaderPage);
    await fillProposalForm(leaderPage, { place: PLACE, timeCount: 2 });
    await pressButton(leaderPage, 'Send proposal');
    await expect(findText(firstPage, 'Open proposal')).toBeVisible();

    await findVoteButton(firstPage, 0, 'No').click();
    await findVoteButton(firstPage, 1, 'Yes').click();
    await expect(findVoteButton(secondPage, 1, 'Yes')).toHaveText('Yes 2');
    await findVoteButton(secondPage, 1, 'Yes').click();
    await expect(findVoteButton(leaderPage, 1, 'Yes')).toHaveText('Yes 3');
    await expect(findText(leaderPage, 'Leading')).toBeVisible();

    await pressButton(leaderPage, 'Pick winner');
    await pressButton(leaderPage, /^Pick .*: 3 yes/);
    await expect(findField(leaderPage, 'Venue')).toHaveValue(PLACE);
    await findField(leaderPage, 'Capacity').fill('2');
    await pressButton(leaderPage, 'Publish event');

    for (const page of [leaderPage, firstPage, secondPage]) {
        await expect(findText(page, '2 going, 1 waiting')).toBeVisible();
        await expect(findText(page, 'Open proposal')).toBeHidden();
    }
    await expect(firstPage.getByRole('radio', { name: 'Going', exact: true })).toBeChecked();
    await expect(findText(secondPage, /waitlist/i).first()).toBeVisible();
});
