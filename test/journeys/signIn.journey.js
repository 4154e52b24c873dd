import { signInDirectly } from '@sevenish/dev/client/members';
import { findButton, findField, findText, openTab, pressButton, signInByMail } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { fillAboutStep } from '../browser/setupActions.js';
import { createMember, generateEmail, readLatestCode } from '../scenarios/members.js';

test('a returning member signs in and stays signed in after a restart', async ({ server, openApp }) => {
    const member = await createMember(server, { displayName: 'Rosa Price' });
    const page = await openApp(null);

    await signInByMail(page, server, member.email);
    await openTab(page, 'Profile');
    await page.reload();

    await expect(findText(page, 'Rosa Price')).toBeVisible();
});

test('a wrong code keeps the member on the code field', async ({ server, openApp }) => {
    const email = generateEmail();
    await server.anonymous.post('/auth/code', { email });
    const wrongCode = readLatestCode(server, email) === '000000' ? '111111' : '000000';
    const page = await openApp(null, `/sign-in?email=${email}`);

    await findField(page, 'Six-digit code').fill(wrongCode);

    await expect(findText(page, 'That code is wrong or has expired')).toBeVisible();
    await expect(findField(page, 'Six-digit code')).toHaveValue(wrongCode);
});

test('sign-in without a connection says so and waits for the member to retry', async ({ openApp }) => {
    const page = await openApp(null);
    await findField(page, 'E-mail').fill(generateEmail());
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);

    await pressButton(page, 'Send me a code');
    await expect(findText(page, "You're offline.")).toBeVisible();

    await page.context().setOffline(false);
    await pressButton(page, 'Send me a code');
    await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('profile setup keeps its entries across a restart', async ({ server, openApp }) => {
    const page = await openApp(await signInDirectly(server, generateEmail()));
    await fillAboutStep(page, { displayName: 'Jo Rivera' });

    await page.reload();

    await expect(findField(page, 'Your name')).toHaveValue('Jo Rivera');
});
