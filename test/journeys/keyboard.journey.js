import { findButton, findField, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { createBond } from '../scenarios/bonds.js';
import { createMember, createMembers } from '../scenarios/members.js';

test('the focus skips the controls of an inactive tab', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/profile');
    await findText(page, 'My plans').waitFor();
    await openTab(page, 'Chats');
    await findButton(page, 'Find people').waitFor();

    await page.getByRole('tab', { name: 'Discover' }).press('Shift+Tab');

    await expect(findButton(page, 'Find people')).toBeFocused();
});

test('the message field keeps the focus after a click on Send', async ({ server, openApp }) => {
    const [ana, ben] = await createMembers(server, 2);
    const { threadId } = await createBond(ana, ben);
    const page = await openApp(ana, `/threads/${threadId}`);

    await findField(page, 'Message').fill('See you at seven');
    await pressButton(page, 'Send');

    await expect(findField(page, 'Message')).toBeFocused();
});
