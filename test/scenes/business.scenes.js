import { findText, pressButton } from '../browser/actions.js';
import { BUSINESS_DETAILS, createBusinessGroup } from '../scenarios/business.js';
import { createMember } from '../scenarios/members.js';

async function createOwnerOfClosedGroup({ server }) {
    const owner = await createMember(server, { discoverable: false });
    await owner.put('/me/business', BUSINESS_DETAILS);
    const group = await createBusinessGroup(owner);
    await owner.post(`/groups/${group.id}/close`);
    return owner;
}

const getOwner = ({ school }) => school.owner;

const createOwnerScene = (name, subpath, expectedText) => ({
    name,
    getMember: getOwner,
    getPath: ({ school }) => `/groups/${school.group.id}/${subpath}`,
    expectedText,
});

const createTabScene = (tab, expectedText) => createOwnerScene(tab, `dashboard?tab=${tab}`, expectedText);

const createSheetScene = (scene, name, buttonName) => ({
    ...scene,
    name,
    interact: (page) => pressButton(page, buttonName),
});

const customersScene = createTabScene('customers', 'Alex Morgan');
const tasksScene = createTabScene('tasks', 'Restring');
const documentsScene = createTabScene('documents', 'Court plan');
const chargeScene = createOwnerScene('charge', 'charges/new', 'Send payment request');
const myPaymentsScene = { name: 'my-payments', getPath: () => '/payments', expectedText: 'Pay £40.00' };

export const scenes = [
    { name: 'setup', getPath: () => '/business', expectedText: 'Business name' },
    { name: 'overview', getMember: getOwner, getPath: () => '/business', expectedText: 'Online payments' },
    { name: 'edit', getMember: getOwner, getPath: () => '/business/edit', expectedText: 'Business name' },
    {
        name: 'closed-group',
        getMember: createOwnerOfClosedGroup,
        getPath: () => '/business',
        expectedText: 'Export records',
        interact: (page) => pressButton(page, /Export records/),
    },
    customersScene,
    createSheetScene(customersScene, 'customer-sheet', /Alex Morgan/),
    createSheetScene(customersScene, 'menu', 'Chat, events and group page'),
    createTabScene('payments', 'Takings by month'),
    chargeScene,
    createSheetScene(chargeScene, 'charge-customers', /^Customers:/),
    createSheetScene(chargeScene, 'charge-currency', /^Currency:/),
    createTabScene('credits', 'Unspent credit'),
    {
        name: 'add-credit',
        getMember: getOwner,
        getPath: ({ school, accounts }) => `/groups/${school.group.id}/customers/${accounts.member.id}/credit/cash/GBP`,
        expectedText: 'Paid outside the app by',
    },
    createOwnerScene('event-spend', 'event-spends/new', '6 checked in'),
    tasksScene,
    createOwnerScene('task-form', 'tasks/new', 'Assign to'),
    { ...tasksScene, name: 'edit-task', interact: (page) => findText(page, 'Restring the four').click() },
    documentsScene,
    createSheetScene(documentsScene, 'document-sheet', /Court plan/),
    createSheetScene(documentsScene, 'document-upload', 'Upload a document'),
    {
        name: 'customer-documents',
        getPath: ({ school }) => `/groups/${school.group.id}/documents`,
        expectedText: 'Court plan',
    },
    createTabScene('log', 'started sharing'),
    createTabScene('map', '5 sharing'),
    myPaymentsScene,
    {
        ...myPaymentsScene,
        name: 'receipt',
        interact: (page) => page.getByRole('button', { name: /Paid/ }).first().click(),
    },
    {
        name: 'ledger',
        getPath: async ({ accounts }) => `/credits/${(await accounts.member.get('/credits')).items[0].id}`,
        expectedText: 'Cash at the court',
    },
    {
        name: 'customer-group',
        getMember: ({ school }) => school.customers.at(-1),
        getPath: ({ school }) => `/groups/${school.group.id}`,
        expectedText: 'Court plan',
        interact: (page) => findText(page, 'Your account here').scrollIntoViewIfNeeded(),
    },
];
