import { sendMessageAs } from '@sevenish/dev/client/messages';
import { confirmDialog, findButton, findField, findText, pressButton, signInByMail } from '../browser/actions.js';
import { chooseMessageAction } from '../browser/chatActions.js';
import { expect, test } from '../browser/fixtures.js';
import { createModerator } from '../scenarios/moderation.js';
import { castVote, createBondedPair, createProposal } from '../scenarios/proposals.js';

test('report and moderate', async ({ server, openApp }) => {
    const moderator = await createModerator(server);
    const { proposer: ana, partner: ben, threadId } = await createBondedPair(server);
    await sendMessageAs(ana, threadId, 'Not this week, thanks');
    const message = await sendMessageAs(ben, threadId, 'You will regret that');
    await ben.delete(`/messages/${message.id}`);

    await test.step('Ana reports the deleted message and blocks Ben', async () => {
        const page = await openApp(ana, `/threads/${threadId}`);
        await chooseMessageAction(page, 'This message was deleted', 'Report');
        await page.getByRole('radio', { name: 'Threats or violence' }).click();
        await page.getByRole('switch', { name: 'Also block Ben' }).click();
        await findField(page, 'What happened?').fill('He deleted it afterwards');
        await pressButton(page, 'Send report');
        await expect(findText(page, 'Report sent.')).toBeVisible();
        expect((await ana.get('/blocks')).items).toMatchObject([{ id: ben.id }]);
    });

    const benPage = await openApp(ben, '/safety');
    await expect(findText(benPage, 'Meet in public')).toBeVisible();

    await test.step('the moderator reads the original text and suspends Ben', async () => {
        const page = await openApp(moderator, '/profile');
        await pressButton(page, /^Moderation.*1 report waiting/);
        await pressButton(page, /^Threats or violence/);
        await expect(findText(page, 'You will regret that')).toBeVisible();
        await pressButton(page, /^Read the conversation/);
        await expect(findText(page, 'Not this week, thanks')).toBeVisible();
        await pressButton(page, 'Back');
        await pressButton(page, 'Take action');
        await page.getByRole('switch', { name: 'Suspend Ben' }).click();
        await pressButton(page, 'Apply and close report');
        await expect(findText(page, "You'll get a notice when a new one arrives.")).toBeVisible();
    });

    await test.step('Ben is signed out, and sign-in tells him why', async () => {
        await signInByMail(benPage, server, ben.email);
        await expect(findText(benPage, 'suspended your account for threats or violence')).toBeVisible();
    });

    await test.step('Ben requests the deletion of his account', async () => {
        await pressButton(benPage, 'Request account deletion');
        await expect(findText(benPage, 'What happens')).toBeVisible();
        await pressButton(benPage, 'Request account deletion');
        await confirmDialog(benPage, 'Delete account');
        await expect(findButton(benPage, 'Send me a code')).toBeVisible();
    });
});

test('a first meetup shows a safety tip, from which the plan is shared', async ({ server, openApp }) => {
    const { proposer: ana, partner: ben, threadId } = await createBondedPair(server);
    const proposal = await createProposal(ana, threadId);
    const page = await openApp(ana, `/threads/${threadId}`, { permissions: ['clipboard-read', 'clipboard-write'] });
    await expect(findField(page, 'Message')).toBeVisible();
    await expect(findButton(page, /^First time meeting/)).toBeHidden();

    await castVote(ben, proposal);
    await pressButton(page, /^First time meeting/);
    await pressButton(page, 'Share this plan');
    await expect
        .poll(() => page.evaluate('navigator.clipboard.readText()'))
        .toMatch(/Where: Harbour courts.*With: Ben/s);
});
