import { readFile } from 'node:fs/promises';
import { payCharge } from '@sevenish/dev/client/business';
import { confirmDialog, findButton, findField, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { delayResponses } from '../browser/network.js';
import { createCharge, createSchool, startEventWith } from '../scenarios/business.js';
import { buildPdfUpload } from '../scenarios/files.js';
import { createMember, getPointKmAway } from '../scenarios/members.js';

const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function downloadText(page, buttonName) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
    return readFile(await download.path(), 'utf8');
}

test('check 10: a confirmed charge of 500.00 shows paid, adds credit and is logged', async ({ server, openApp }) => {
    const { owner, customer, group } = await createSchool(server);
    const ownerPage = await openApp(owner, `/groups/${group.id}/dashboard?tab=payments`);
    const customerPage = await openApp(customer, '/payments');

    await pressButton(ownerPage, 'Charge customer');
    await pressButton(ownerPage, /^Customers:/);
    await ownerPage.getByRole('checkbox', { name: 'Cara Diaz' }).click();
    await pressButton(ownerPage, 'Done');
    await findField(ownerPage, 'Amount').fill('500.00');
    await findField(ownerPage, 'Description').fill('Ten lessons');
    await pressButton(ownerPage, 'Send payment request');

    await pressButton(customerPage, 'Pay £500.00');
    await pressButton(customerPage, 'Confirm payment');

    await expect(findButton(customerPage, /Your credit.*£500\.00/)).toBeVisible();
    await expect(findButton(ownerPage, /Cara Diaz.*£500\.00.*Paid/)).toBeVisible();
    await openTab(ownerPage, 'Credits');
    await expect(findButton(ownerPage, /Cara Diaz.*\+£500\.00/)).toBeVisible();
    await openTab(ownerPage, 'Log');
    await expect(findText(ownerPage, 'Cara Diaz paid £500.00 for “Ten lessons”')).toBeVisible();
});

test('check 11: a refused payment shows failed, adds no credit and can be sent again', async ({ server, openApp }) => {
    const school = await createSchool(server);
    await createCharge(school);
    const customerPage = await openApp(school.customer, '/payments');

    await pressButton(customerPage, 'Pay £500.00');
    await pressButton(customerPage, 'Refuse payment');
    await expect(findText(customerPage, 'Failed', { exact: true })).toBeVisible();

    const ownerPage = await openApp(school.owner, `/groups/${school.group.id}/dashboard?tab=credits`);
    await expect(findText(ownerPage, 'No credit yet')).toBeVisible();
    await openTab(ownerPage, 'Payments');
    await pressButton(ownerPage, /Cara Diaz.*Failed/);
    await pressButton(ownerPage, 'Send again');
    await expect(findText(customerPage, 'Requested', { exact: true })).toBeVisible();
});

test('a member sets up a business and connects a payout method', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/business');

    await findField(page, 'Business name').fill('Harbour Yoga');
    await chooseOption(page, 'Fitness');
    await pressButton(page, 'Create business');
    await pressButton(page, 'Connect payout method');
    await pressButton(page, 'Connect a test bank account');

    await expect(findText(page, 'Your payout method is connected')).toBeVisible();
});

test('on a slow connection, the business form reopens with the saved name', async ({ server, openApp }) => {
    const { owner } = await createSchool(server, { customerCount: 0, hasPayout: false });
    const page = await openApp(owner, '/business');
    await pressButton(page, 'Edit business');
    await findField(page, 'Business name').fill('Harbour Yoga');
    await delayResponses(page, '**/me/business');

    await pressButton(page, 'Save');
    await pressButton(page, 'Edit business');

    await expect(findField(page, 'Business name')).toHaveValue('Harbour Yoga');
});

test('business dashboard', async ({ server, openApp }) => {
    const school = await createSchool(server, { customerCount: 2 });
    const { owner, customer, group } = school;
    await payCharge(customer, await createCharge(school));
    const lesson = await startEventWith(server, school, [customer]);
    await owner.put(`/events/${lesson.id}/attendees/${customer.id}/check-in`, { isCheckedIn: true });
    const page = await openApp(owner, `/groups/${group.id}`);
    await pressButton(page, 'Business dashboard');

    await test.step('Customers: search, and make someone staff', async () => {
        await findField(page, 'Search by name').fill('dev');
        await expect(findButton(page, /Cara Diaz/)).toHaveCount(0);
        await pressButton(page, /Dev Patel.*Hidden/);
        await pressButton(page, /^Make staff/);
        await expect(findButton(page, /Dev Patel.*Staff/)).toBeVisible();
    });

    await test.step('Payments: refund and export', async () => {
        await openTab(page, 'Payments');
        await pressButton(page, /Cara Diaz.*Paid/);
        await pressButton(page, 'Refund');
        await confirmDialog(page, 'Refund');
        await expect(findButton(page, /Cara Diaz.*Refunded/)).toBeVisible();
        expect(await downloadText(page, 'Export as CSV')).toContain('Cara Diaz,Ten lessons,500.00,GBP,refunded');
    });

    await test.step('Credits: add cash, then spend it for an event', async () => {
        await openTab(page, 'Credits');
        await pressButton(page, 'Add credit');
        await pressButton(page, 'Cara Diaz');
        await findField(page, 'Amount').fill('50');
        await findField(page, 'Reason').fill('Cash');
        await pressButton(page, 'Add credit');
        await pressButton(page, 'Spend for event');
        await findField(page, 'Amount').fill('12,50');
        await pressButton(page, 'Spend credit');
        await pressButton(page, 'Done');
        await expect(findButton(page, /Cara Diaz.*\+£37\.50/)).toBeVisible();
    });

    await test.step('Tasks: create, assign and finish', async () => {
        await openTab(page, 'Tasks');
        await pressButton(page, 'New task');
        await findField(page, 'Title').fill('Book courts');
        await chooseOption(page, 'Dev Patel');
        await pressButton(page, 'Save');
        await page.getByRole('checkbox', { name: 'Done: Book courts' }).click();
        await expect(findText(page, 'Nothing to do')).toBeVisible();
    });

    await test.step('Documents: upload and open', async () => {
        const { name, bytes } = buildPdfUpload();
        await openTab(page, 'Documents');
        await pressButton(page, 'Upload a document');
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /^Choose a file/)]);
        await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: bytes });
        await pressButton(page, /rules\.pdf/);
        expect(await downloadText(page, 'Open or share')).toBe(bytes.toString());
    });

    await test.step('Log: filter by kind', async () => {
        await openTab(page, 'Log');
        await chooseOption(page, 'Tasks');
        await expect(findText(page, 'Olive Owner assigned “Book courts” to Dev Patel')).toBeVisible();
        await expect(findText(page, 'Olive Owner shared rules.pdf')).toHaveCount(0);
    });

    await test.step('Map: a customer shares their location, then stops', async () => {
        await openTab(page, 'Map');
        const { lat: latitude, lng: longitude } = getPointKmAway(0.2);
        const contextOptions = { permissions: ['geolocation'], geolocation: { latitude, longitude } };
        const customerPage = await openApp(customer, `/events/${lesson.id}`, contextOptions);
        await customerPage.getByRole('switch', { name: 'Share my location' }).click();
        await expect(findText(page, '200 m from venue')).toBeVisible();
        await pressButton(customerPage, 'Stop');
        await expect(findText(page, '0 sharing')).toBeVisible();
    });
});
