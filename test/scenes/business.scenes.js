import { findText, pressButton } from '../browser/actions.js';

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
const documentsScene = createTabScene('documents', 'Court plan');
const chargeScene = createOwnerScene('charge', 'charges/new', 'Send payment request');
const myPaymentsScene = { name: 'my-payments', getPath: () => '/payments', expectedText: 'Pay £40.00' };

export const scenes = [
    { name: 'setup', getPath: () => '/business', expectedText: 'Business name' },
    { name: 'overview', getMember: getOwner, getPath: () => '/business', expectedText: 'Online payments' },
    customersScene,
    createSheetScene(customersScene, 'customer-sheet', /Alex Morgan/),
    createSheetScene(customersScene, 'menu', 'Chat, events and group page'),
    createTabScene('payments', 'Takings by month'),
    chargeScene,
    createSheetScene(chargeScene, 'charge-customers', /^Customers:/),
    createTabScene('credits', 'Credit held across your business'),
    createOwnerScene('event-spend', 'event-spends/new', '6 checked in'),
    createTabScene('tasks', 'Restring'),
    createOwnerScene('task-form', 'tasks/new', 'Assign to'),
    documentsScene,
    createSheetScene(documentsScene, 'document-sheet', /Court plan/),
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
