import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { payCharge, shareDocument } from '@sevenish/dev/client/business';
import {
    addCustomer,
    addStaff,
    changeCredit,
    createCharge,
    createSchool,
    listLogEntries,
} from '@sevenish/test/scenarios/business';
import { buildPdfUpload } from '@sevenish/test/scenarios/files';
import { manageMember } from '@sevenish/test/scenarios/groups';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

async function createStaffedSchool() {
    const school = await createSchool(server);
    return { ...school, staff: await addStaff(server, school) };
}

describe('tasks', async () => {
    const school = await createStaffedSchool();
    const { owner, staff, customer, group } = school;

    const getDueTime = (dayOffset) => new Date(Date.now() + dayOffset * DAY_MS).toISOString();
    const createTask = (title, fields) => owner.post(`/groups/${group.id}/tasks`, { title, ...fields });

    /** Reads one task a page, so that every cursor is exercised. */
    async function listTitles(filter, cursor = null) {
        const { items, nextCursor } = await staff.get(`/groups/${group.id}/tasks`, { filter, cursor, limit: 1 });
        return [...items.map((task) => task.title), ...(nextCursor ? await listTitles(filter, nextCursor) : [])];
    }

    await createTask('Undated');
    await createTask('Upcoming', { dueAt: getDueTime(2), assigneeId: staff.id });
    await createTask('Finished', { dueAt: getDueTime(-3), status: 'done' });
    await createTask('Late', { dueAt: getDueTime(-1) });

    const EXPECTED_TITLES = {
        all: ['Late', 'Upcoming', 'Undated', 'Finished'],
        mine: ['Upcoming'],
        overdue: ['Late'],
        done: ['Finished'],
    };
    for (const [filter, titles] of Object.entries(EXPECTED_TITLES)) {
        test(`the filter "${filter}" lists ${titles.join(', ')}`, async () => {
            assert.deepEqual(await listTitles(filter), titles);
        });
    }

    test('the assignee is notified', async () => {
        const [notice] = await listNotices(staff, 'task.assigned');
        assert.equal(notice.text, 'Olive Owner gave you a task: Upcoming');
    });

    test('a customer cannot be assigned', async () => {
        await assert.rejects(createTask('Sweep', { assigneeId: customer.id }), { code: 'not_assignable' });
    });

    test('someone who leaves the staff loses their tasks', async () => {
        const formerStaff = await addStaff(server, school);
        const task = await createTask('Order balls', { assigneeId: formerStaff.id });
        await manageMember(owner, group, formerStaff, 'demote');
        assert.equal((await owner.get(`/tasks/${task.id}`)).assignee, null);
    });
});

describe('documents', async () => {
    const school = await createStaffedSchool();
    const { owner, staff, customer, group } = school;

    const uploadDocument = (visibleTo) => shareDocument(staff, group, buildPdfUpload(), visibleTo);
    const getDownloadStatus = async (member, document) => (await member.fetchResponse(document.url)).status;

    test('a customer lists only the documents for everyone', async () => {
        const document = await uploadDocument('all');
        await uploadDocument('staff');
        assert.deepEqual((await customer.get(`/groups/${group.id}/documents`)).items, [document]);
    });

    test('a download is refused once the document is for staff only', async () => {
        const document = await uploadDocument('all');
        assert.equal(await getDownloadStatus(customer, document), 200);
        await owner.patch(`/documents/${document.id}`, { visibleTo: 'staff' });
        assert.equal(await getDownloadStatus(customer, document), 404);
    });

    test('a removed customer cannot download', async () => {
        const formerCustomer = await addCustomer(server, school);
        await manageMember(owner, group, formerCustomer, 'remove');
        assert.equal(await getDownloadStatus(formerCustomer, await uploadDocument('all')), 404);
    });

    test('a deleted document cannot be downloaded', async () => {
        const document = await uploadDocument('all');
        await owner.delete(`/documents/${document.id}`);
        assert.equal(await getDownloadStatus(staff, document), 404);
    });

    test('a customer cannot delete a document', async () => {
        const document = await uploadDocument('all');
        await assert.rejects(customer.delete(`/documents/${document.id}`), { status: 403 });
    });
});

describe('the log', async () => {
    const school = await createStaffedSchool();
    const { owner, staff, customer, group } = school;
    await payCharge(customer, await createCharge(school));
    await changeCredit(school, 'spend', 3500);
    const task = await staff.post(`/groups/${group.id}/tasks`, { title: 'Book courts', assigneeId: owner.id });
    await owner.patch(`/tasks/${task.id}`, { status: 'done' });
    await shareDocument(staff, group, buildPdfUpload(), 'staff');

    const listKinds = async (viewer, filters) => [
        ...new Set((await listLogEntries(viewer, group, filters)).map((entry) => entry.targetKind)),
    ];

    test('isolates a right-to-left name from its sentence', async () => {
        const otherSchool = await createSchool(server, { customerCount: 0 });
        await addCustomer(server, otherSchool, { displayName: 'שרה' });
        const entries = await listLogEntries(otherSchool.owner, otherSchool.group);
        assert.equal(entries.at(-1).text, 'Olive Owner let \u200e\u2068שרה\u2069 join');
    });

    test('reads as sentences', async () => {
        const sentences = (await listLogEntries(owner, group)).map((entry) => entry.text);
        assert.deepEqual(sentences.slice(-9), [
            'Olive Owner let Stan Staff join',
            'Olive Owner made Stan Staff a member of staff',
            'Olive Owner charged Cara Diaz £500.00 for “Ten lessons”',
            'Cara Diaz paid £500.00 for “Ten lessons”',
            "Olive Owner spent £35.00 of Cara Diaz's credit on “One lesson”",
            'Stan Staff created the task “Book courts”',
            'Stan Staff assigned “Book courts” to Olive Owner',
            'Olive Owner finished “Book courts”',
            'Stan Staff shared rules.pdf with staff only',
        ]);
    });

    test('filters by kind', async () => {
        assert.deepEqual(await listKinds(owner, { kind: 'task' }), ['task']);
    });

    test('filters by person', async () => {
        assert.deepEqual(await listKinds(owner, { subjectId: customer.id }), ['member', 'charge', 'credit']);
    });

    test('shows staff nothing about money', async () => {
        assert.deepEqual(await listKinds(staff), ['member', 'task', 'document']);
        assert.deepEqual(await listKinds(staff, { kind: 'charge' }), []);
    });

    test('gets no entry from a refused change', async () => {
        const entries = await listLogEntries(owner, group);
        await assert.rejects(owner.post(`/groups/${group.id}/tasks`, { title: 'Sweep', assigneeId: customer.id }));
        assert.deepEqual(await listLogEntries(owner, group), entries);
    });
});

describe('CSV exports', async () => {
    const school = await createSchool(server, { customerCount: 0 });
    const customer = await addCustomer(server, school, { displayName: '=Zoë' });
    await payCharge(customer, await createCharge({ ...school, customer }, { description: '@Ten, "private"' }));
    await changeCredit({ ...school, customer }, 'spend', 3505, { reason: '+1 lesson' });

    async function downloadLines(name) {
        const response = await school.owner.fetchResponse(`/groups/${school.group.id}/${name}`);
        const text = Buffer.from(await response.arrayBuffer()).toString();
        return text
            .replace(/\d{4}-\d\d-\d\d \d\d:\d\d/g, 'TIME')
            .replace(/TP-\S+/, 'ORDER')
            .split('\r\n');
    }

    test('charges have a byte order mark, quoted text and no formula', async () => {
        assert.deepEqual(await downloadLines('charges.csv'), [
            '\ufeffRequested on,Customer,Description,Amount,Currency,Status,Paid on,Refunded on,Reference',
            `TIME,'=Zoë,"'@Ten, ""private""",500.00,GBP,paid,TIME,,ORDER`,
            '',
        ]);
    });

    test('a spend is a plain number in the Out column', async () => {
        const [, newestLine] = await downloadLines('credits.csv');
        assert.equal(newestLine, "TIME,'=Zoë,Spent,'+1 lesson,,35.05,464.95,GBP");
    });

    test('a log sentence that starts like a formula is escaped', async () => {
        assert.ok((await downloadLines('log.csv')).includes("TIME,member.requested,'=Zoë asked to join"));
    });

    test("only the owner can export a closed group's charges", async () => {
        await school.owner.post(`/groups/${school.group.id}/close`);
        assert.match((await downloadLines('charges.csv'))[1], /500\.00,GBP,paid/);
        assert.equal((await customer.fetchResponse(`/groups/${school.group.id}/charges.csv`)).status, 404);
    });
});
