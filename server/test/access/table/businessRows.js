import { BUSINESS_DETAILS } from '@sevenish/test/scenarios/business';
import { buildPdfUpload } from '@sevenish/test/scenarios/files';
import { CITY_CENTER } from '@sevenish/test/scenarios/members';
import { PUBLIC, SCHOOL_MEMBERS, SCHOOL_ORGANISERS, SCHOOL_OWNER, SIGNED_IN } from './audiences.js';
import { targetRecord } from './targetRecord.js';

const ANY_OWNER = { leader: 200, otherOwner: 200 };
const CUSTOMER_AND_OWNER = { customer: 200, leader: 200 };
const CHARGE_OWNER = { customer: 403, leader: 200 };
const STAFF_AND_OWNER = { staff: 200, leader: 200 };
const AMOUNT = { amountMinor: 1000, currency: 'GBP' };

const targetFile = ({ url }) => ({ params: { id: url.split('/').at(-1) } });

function buildMoneyRows({ server, people, school, otherSchool, lesson, paidCharge, unpaidCharge, balance }) {
    const customerId = people.customer.id;
    const chargeFields = { ...AMOUNT, groupId: school.id, description: 'One lesson' };
    const creditInput = { ...AMOUNT, customerId, kind: 'spend', reason: 'One lesson' };
    const eventSpendInput = { ...AMOUNT, eventId: lesson.id, reason: 'One lesson' };
    const confirmation = server.paymentProcessor.signConfirmation({ type: 'payout', accountRef: 'acct_unknown' });
    return [
        ['POST /charges', SCHOOL_OWNER, { body: { ...chargeFields, customerId } }],
        ['POST /charges', { otherOwner: 422 }, { body: { ...chargeFields, customerId, groupId: otherSchool.id } }],
        ['POST /charges/batch', SCHOOL_OWNER, { body: { ...chargeFields, customerIds: [customerId] } }],
        ['GET /charges', SIGNED_IN],
        ['GET /charges/:id', CUSTOMER_AND_OWNER, targetRecord(paidCharge)],
        ['GET /charges/:id/receipt', CUSTOMER_AND_OWNER, targetRecord(paidCharge)],
        ['POST /charges/:id/resend', CHARGE_OWNER, targetRecord(unpaidCharge)],
        ['POST /charges/:id/cancel', CHARGE_OWNER, targetRecord(unpaidCharge)],
        ['POST /charges/:id/refund', CHARGE_OWNER, targetRecord(paidCharge)],
        ['POST /charges/:id/pay', { customer: 200, leader: 403 }, targetRecord(unpaidCharge)],
        ['GET /payments/return', PUBLIC],
        ['POST /payments/confirmations', PUBLIC, { headers: confirmation.headers, rawBody: confirmation.body }],
        ['POST /payments/confirmations', { others: 401 }, { rawBody: confirmation.body.toString() }],
        ['GET /groups/:id/charges', SCHOOL_OWNER, targetRecord(school)],
        ['GET /groups/:id/charges.csv', SCHOOL_OWNER, targetRecord(school)],
        ['GET /groups/:id/charge-totals', SCHOOL_OWNER, targetRecord(school)],

        ['GET /credits', SIGNED_IN],
        ['GET /credits/:id', CUSTOMER_AND_OWNER, targetRecord(balance)],
        ['GET /credits/:id/entries', CUSTOMER_AND_OWNER, targetRecord(balance)],
        ['GET /groups/:id/credits', SCHOOL_OWNER, targetRecord(school)],
        ['GET /groups/:id/credits.csv', SCHOOL_OWNER, targetRecord(school)],
        ['GET /groups/:id/credit-totals', SCHOOL_OWNER, targetRecord(school)],
        ['POST /groups/:id/credits', SCHOOL_OWNER, targetRecord(school, { body: creditInput })],
        ['POST /groups/:id/credits', { otherOwner: 422 }, targetRecord(otherSchool, { body: creditInput })],
        ['GET /groups/:id/event-spends', SCHOOL_OWNER, targetRecord(school)],
        ['POST /groups/:id/event-spends', SCHOOL_OWNER, targetRecord(school, { body: eventSpendInput })],
    ];
}

function buildDashboardRows({ people, school, lesson, task, sharedDocument, staffDocument }) {
    async function buildDocumentRequest(caller) {
        const uploader = caller.token ? caller : people.leader;
        const file = await uploader.uploadFile('document', buildPdfUpload());
        return targetRecord(school, { body: { fileId: file.id, visibleTo: 'all' } });
    }
    return [
        ['GET /me/business', ANY_OWNER],
        ['PUT /me/business', SIGNED_IN, { body: BUSINESS_DETAILS }],
        ['POST /me/business/payout', ANY_OWNER],

        ['GET /groups/:id/dashboard', SCHOOL_ORGANISERS, targetRecord(school)],
        ['GET /groups/:id/customers', SCHOOL_ORGANISERS, targetRecord(school)],
        ['GET /groups/:id/privacy', SCHOOL_MEMBERS, targetRecord(school)],
        ['PUT /groups/:id/privacy', SCHOOL_MEMBERS, targetRecord(school, { body: { isListed: true } })],
        ['GET /groups/:id/log', SCHOOL_ORGANISERS, targetRecord(school, { query: { limit: 100 } })],
        ['GET /groups/:id/log.csv', SCHOOL_ORGANISERS, targetRecord(school)],

        ['GET /groups/:id/tasks', SCHOOL_ORGANISERS, targetRecord(school)],
        ['POST /groups/:id/tasks', SCHOOL_ORGANISERS, targetRecord(school, { body: { title: 'Sweep the court' } })],
        ['GET /tasks/:id', SCHOOL_ORGANISERS, targetRecord(task)],
        ['PATCH /tasks/:id', SCHOOL_ORGANISERS, targetRecord(task, { body: { status: 'done' } })],
        ['DELETE /tasks/:id', SCHOOL_ORGANISERS, targetRecord(task)],

        ['GET /groups/:id/documents', SCHOOL_MEMBERS, targetRecord(school)],
        ['POST /groups/:id/documents', SCHOOL_ORGANISERS, buildDocumentRequest],
        ['PATCH /documents/:id', SCHOOL_ORGANISERS, targetRecord(sharedDocument, { body: { visibleTo: 'staff' } })],
        ['DELETE /documents/:id', SCHOOL_ORGANISERS, targetRecord(sharedDocument)],
        ['GET /files/:id', SCHOOL_MEMBERS, targetFile(sharedDocument)],
        ['GET /files/:id', STAFF_AND_OWNER, targetFile(staffDocument)],

        ['GET /location-shares', SIGNED_IN],
        ['GET /groups/:id/positions', SCHOOL_ORGANISERS, targetRecord(school)],
        // Only the customer is Going.
        [
            'PUT /events/:id/location-sharing',
            { customer: 200, staff: 409, leader: 409 },
            targetRecord(lesson, { body: { shareLocation: true } }),
        ],
        ['SOCKET live.position', { customer: 200, others: 409 }, { body: { eventId: lesson.id, ...CITY_CENTER } }],
    ];
}

export const buildBusinessRows = (fixture) => [...buildDashboardRows(fixture), ...buildMoneyRows(fixture)];
