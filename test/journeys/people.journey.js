import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import { signInDirectly } from '@sevenish/dev/client/members';
import {
    confirmDialog,
    findButton,
    findField,
    findText,
    openTab,
    pressButton,
    signInByMail,
} from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { advanceToAreaStep, pickCity } from '../browser/setupActions.js';
import { createBond } from '../scenarios/bonds.js';
import { CITY_CENTER, createMember, generateEmail, getPointKmAway } from '../scenarios/members.js';

const createNeighbours = (server, distanceKm = 3) =>
    Promise.all([
        createMember(server, { displayName: 'Ana Costa' }),
        createMember(server, {
            displayName: 'Ben Walker',
            hobbies: ['Tennis', 'Guitar'],
            homePoint: getPointKmAway(distanceKm),
        }),
    ]);

const readTextColor = (locator) =>
    locator.evaluate((element) => element.ownerDocument.defaultView.getComputedStyle(element).color);

test('check 1: a new user sets up a profile and sees an empty Discover', async ({ server, openApp }) => {
    const geolocation = { latitude: CITY_CENTER.lat, longitude: CITY_CENTER.lng };
    const page = await openApp(null, '', { geolocation, permissions: ['geolocation'] });
    const email = generateEmail();

    await signInByMail(page, server, email);
    await advanceToAreaStep(page, { hobbyNames: ['Tennis', 'Chess'] });
    await pressButton(page, 'Use my location');
    await expect(findText(page, 'Tap the map to move the pin')).toBeVisible();
    await pressButton(page, 'Finish');

    await expect(findText(page, 'No one nearby yet — widen your radius.')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
    const member = await signInDirectly(server, email);
    expect(await member.get('/me')).toMatchObject({
        hobbies: [{ name: 'Tennis' }, { name: 'Chess' }],
        cityLabel: 'Bristol',
        homePoint: snapToHomeCell(CITY_CENTER),
        discoverable: true,
    });
});

test('an under-18 who refuses location picks a city and stays hidden', async ({ server, openApp }) => {
    const member = await signInDirectly(server, generateEmail());
    const birthDate = `${new Date().getFullYear() - 15}-01-08`;
    const page = await openApp(member, '', { permissions: [], timezoneId: 'Asia/Kolkata' });

    await advanceToAreaStep(page, { birthDate });
    await pressButton(page, 'Use my location');
    await expect(findText(page, 'Search for your city instead.')).toBeVisible();
    await pickCity(page, 'Pune');
    await pressButton(page, 'Finish');
    await openTab(page, 'Profile');

    await expect(findText(page, 'Hidden from Discover')).toBeVisible();
    expect(await member.get('/me')).toMatchObject({ birthDate, cityLabel: 'Pune', country: 'IN' });
});

test('check 2: a member 3 km away appears with the shared hobby highlighted', async ({ server, openApp }) => {
    const [ana] = await createNeighbours(server);
    const page = await openApp(ana);

    const card = findButton(page, 'Open profile: Ben Walker, 3 km, shares Tennis');
    await expect(findText(card, '3 km')).toBeVisible();
    const quietColor = await readTextColor(findText(card, '3 km'));
    await expect(findText(card, 'Guitar')).toHaveCSS('color', quietColor);
    await expect(findText(card, 'Tennis')).not.toHaveCSS('color', quietColor);
});

test('check 3: an accepted request gives both a thread and prevents a second request', async ({ server, openApp }) => {
    const [ana, ben] = await createNeighbours(server);
    const [anaPage, benPage] = await Promise.all([openApp(ana), openApp(ben)]);

    await pressButton(anaPage, 'Send bond request to Ben Walker');
    await findField(anaPage, 'Note (optional)').fill('Tennis on Tuesday?');
    await pressButton(anaPage, 'Send request');
    await pressButton(benPage, '1 person wants to bond');
    await expect(findText(benPage, 'Tennis on Tuesday?')).toBeVisible();
    await pressButton(benPage, 'Accept');
    await expect(benPage).toHaveURL(/threads/);

    await expect(findButton(anaPage, 'Message Ben Walker')).toBeVisible();
    await expect(findButton(anaPage, /^Send bond request/)).toHaveCount(0);
    await expect(ana.post('/bonds', { addresseeId: ben.id })).rejects.toMatchObject({ status: 409 });
    await openTab(anaPage, 'Chats');
    await expect(findButton(anaPage, /^Ben Walker.*Tennis on Tuesday/)).toBeVisible();
    await pressButton(benPage, 'Back');
    await pressButton(benPage, 'Back');
    await openTab(benPage, 'Chats');
    await expect(findButton(benPage, /^Ana Costa.*Tennis on Tuesday/)).toBeVisible();
});

test('a widened radius finds more people and is remembered', async ({ server, openApp }) => {
    const [ana] = await createNeighbours(server, 40);
    const page = await openApp(ana);

    await pressButton(page, 'Widen to 50 km');
    await expect(findText(page, 'Ben Walker')).toBeVisible();
    await page.reload();

    await expect(findButton(page, 'Filters: Within 50 km')).toBeVisible();
});

test('a member blocks a bond, then unblocks them in Settings', async ({ server, openApp }) => {
    const [ana, ben] = await createNeighbours(server);
    await createBond(ana, ben);
    const page = await openApp(ana);

    await pressButton(page, /^Open profile/);
    await pressButton(page, 'More options');
    await pressButton(page, 'Block');
    await confirmDialog(page, 'Block');
    await expect(findText(page, "You've blocked this member.")).toBeVisible();
    await pressButton(page, 'Back');
    await expect(findText(page, 'No one nearby yet')).toBeVisible();

    await openTab(page, 'Profile');
    await pressButton(page, 'Settings');
    await pressButton(page, /^Block list/);
    await pressButton(page, 'Unblock Ben Walker');
    await expect(findText(page, "You haven't blocked anyone")).toBeVisible();
});
