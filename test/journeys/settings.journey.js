import { signInDirectly } from '@sevenish/dev/client/members';
import { confirmDialog, findButton, findField, findText, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { buildPhotoUpload } from '../scenarios/files.js';
import { createMember, generateEmail, readLatestCode } from '../scenarios/members.js';

test('a member edits their photo, bio and hobbies', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/profile');
    const { name, bytes } = await buildPhotoUpload();

    await pressButton(page, 'Edit profile');
    await pressButton(page, 'Add a photo');
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a photo')]);
    await fileChooser.setFiles({ name, mimeType: 'image/jpeg', buffer: bytes });
    await expect(findButton(page, 'Change photo')).toBeVisible();
    await findField(page, 'Bio').fill('Free most evenings.');
    await pressButton(page, 'Add or remove hobbies');
    await findField(page, 'Search or type a hobby').fill('bell ringing');
    await pressButton(page, 'Add “Bell ringing”');
    await pressButton(page, 'Done');
    await page.getByRole('radiogroup', { name: 'Bell ringing level' }).getByRole('radio', { name: 'Casual' }).click();
    await pressButton(page, 'Save');

    await expect(findButton(page, 'Edit profile')).toBeVisible();
    await expect(findText(page, 'Free most evenings.')).toBeVisible();
    await expect(findText(page, 'Bell ringing')).toBeVisible();
    await expect(findText(page, 'Casual')).toBeVisible();
});

test('a rejected form scrolls to its first error', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/profile');
    await pressButton(page, 'Edit profile');
    await findField(page, 'Your name').clear();
    await findField(page, 'Search for your city').click();

    await pressButton(page, 'Save');

    await expect(findField(page, 'Your name')).toBeInViewport();
});

test('a member hides from Discover, changes their address and signs out everywhere', async ({ server, openApp }) => {
    const member = await createMember(server);
    const otherDevice = await signInDirectly(server, member.email);
    const newEmail = generateEmail();
    const page = await openApp(member, '/settings');

    await page.getByRole('switch', { name: /^Discoverable/ }).press('Space');
    await pressButton(page, /^E-mail address/);
    await findField(page, 'New e-mail address').fill(newEmail);
    await pressButton(page, 'Send a code');
    await findField(page, 'Six-digit code').waitFor();
    await findField(page, 'Six-digit code').fill(readLatestCode(server, newEmail));
    await pressButton(page, 'Change address');
    await pressButton(page, 'Signed-in devices');
    expect(await member.get('/me')).toMatchObject({ discoverable: false, email: newEmail });

    await pressButton(page, 'Sign out Web browser');
    await expect(findButton(page, 'Sign out Web browser')).toHaveCount(0);
    await expect(otherDevice.get('/me')).rejects.toMatchObject({ status: 401 });
    await pressButton(page, 'Sign out this device');
    await confirmDialog(page, 'Sign out');
    await expect(findButton(page, 'Send me a code')).toBeVisible();
});
