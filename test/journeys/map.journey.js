import { findButton, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { createEvent } from '../scenarios/events.js';
import { createGroup } from '../scenarios/groups.js';
import { createMember, getPointKmAway } from '../scenarios/members.js';

const GROUP_PIN = 'Harbour Tennis, Tennis group';
const EVENT_PIN = 'Evening doubles, Tennis event';

async function changeRadius(page, deltaKm) {
    await pressButton(page, 'Filters');
    const stepButton = findButton(page, deltaKm > 0 ? 'Increase Radius' : 'Decrease Radius');
    await stepButton.click({ clickCount: Math.abs(deltaKm) });
    await pressButton(page, 'Apply');
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('check 9: a group 30 km away has a pin at a radius of 40 km but not 20 km', async ({ server, openApp }) => {
    await createGroup(await createMember(server), { point: getPointKmAway(30) });
    const page = await openApp(await createMember(server));
    await openTab(page, 'Map');

    await changeRadius(page, -5);
    await expect(findText(page, 'Within 20 km of home')).toBeVisible();
    await expect(findText(page, 'No groups or events')).toBeVisible();
    await expect(findButton(page, GROUP_PIN)).toHaveCount(0);

    await changeRadius(page, 20);
    await expect(findText(page, 'Within 40 km of home')).toBeVisible();
    await expect(findButton(page, GROUP_PIN)).toBeInViewport();
});

test('a pin opens a preview and then the group, with markup in its name kept as text', async ({ server, openApp }) => {
    const name = '<img src=x> & <b>Tennis</b>';
    await createGroup(await createMember(server), { name });
    const page = await openApp(await createMember(server), '/map');

    await expect(findText(page, name)).toBeVisible();
    await pressButton(page, `${name}, Tennis group`);
    await pressButton(page, 'Open group');

    await expect(findText(page, 'Friendly doubles after work.')).toBeVisible();
});

test('a cluster expands until only pins at one position remain, and then lists them', async ({ server, openApp }) => {
    const member = await createMember(server);
    await createGroup(member, { point: getPointKmAway(0.1) });
    await createEvent(member, { title: 'Morning singles' });
    await createEvent(member);
    const page = await openApp(member, '/map');

    await pressButton(page, '3 pins here');
    await expect(findButton(page, GROUP_PIN)).toBeInViewport();
    await pressButton(page, '2 pins here');

    await expect(findText(page.getByRole('dialog'), /Morning singles|Evening doubles/)).toHaveCount(2);
});

test('"Search this area" finds an event outside the home radius', async ({ server, openApp }) => {
    const member = await createMember(server);
    await createEvent(member, { point: getPointKmAway(30, 90) });
    const page = await openApp(member, '/map');

    await page.getByRole('group', { name: 'Groups and events map' }).press('ArrowRight');
    await pressButton(page, 'Search this area');

    await expect(findButton(page, EVENT_PIN)).toBeInViewport();
});

test('offline, the map keeps the last results under a banner', async ({ server, openApp }) => {
    const member = await createMember(server);
    await createGroup(member);
    const page = await openApp(member, '/map');
    await findButton(page, GROUP_PIN).waitFor();

    await page.context().setOffline(true);
    await changeRadius(page, 1);

    await expect(findText(page, 'Offline. Showing what was saved.')).toBeVisible();
    await expect(findText(page, 'From your last search')).toBeVisible();
    await expect(findButton(page, GROUP_PIN)).toBeVisible();
});

test('a point can be picked and moved by keyboard', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/groups/new');

    await findButton(page, 'Pin the centre').press('Enter');
    await expect(findText(page, 'Centre of Bristol')).toBeVisible();
    await findButton(page, 'Adjust').press('Enter');
    await findButton(page, 'Move the pin 500 m north').press('Enter');

    // Leaflet rounds the map's centre to a whole pixel, which is about 30 m at this zoom.
    await expect(findText(page, /(4[7-9]|5[0-3])0 m north of Bristol/)).toBeVisible();
});
