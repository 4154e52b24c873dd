import { DAY_MS, HOUR_MS } from '@sevenish/core/common/durations';
import sharp from 'sharp';
import { setUpBusiness, shareDocument } from '../../client/business.js';
import {
    BUSINESS,
    COURT_PLAN_SVG,
    MONTHLY_CUSTOMER_COUNTS,
    SCHOOL_GROUP,
    TEXT_DOCUMENTS,
} from '../content/business.js';

const HISTORY_MS = 175 * DAY_MS;

async function seedDocuments(owner, group) {
    for (const { name, text, visibleTo } of TEXT_DOCUMENTS) {
        await shareDocument(owner, group, { name, bytes: Buffer.from(text) }, visibleTo);
    }
    const bytes = await sharp(Buffer.from(COURT_PLAN_SVG)).jpeg().toBuffer();
    await shareDocument(owner, group, { name: 'Court plan.jpg', bytes });
}

/** Returns `school`: `{ group, owner, staff, customers, applicant }`. The main account is the first customer. */
export async function seed({ server, accounts, adults }) {
    server.clock.advanceBy(-HISTORY_MS);
    const owner = accounts.coach;
    const [staff, applicant, ...players] = adults.filter(({ user }) =>
        user.hobbies.some(({ name }) => name === 'Tennis'),
    );
    const customers = [accounts.member, ...players].slice(0, Math.max(...MONTHLY_CUSTOMER_COUNTS));

    await setUpBusiness(owner, BUSINESS);
    const group = await owner.post('/groups', SCHOOL_GROUP);
    for (const member of [staff, ...customers]) {
        await member.post(`/groups/${group.id}/join`);
        await owner.post(`/groups/${group.id}/members/${member.id}/approve`);
        server.clock.advanceBy(DAY_MS + HOUR_MS);
    }
    await owner.post(`/groups/${group.id}/members/${staff.id}/promote`);
    for (const customer of customers.slice(1, 4)) {
        await customer.put(`/groups/${group.id}/privacy`, { isListed: true });
    }
    await seedDocuments(owner, group);
    return { school: { group, owner, staff, customers, applicant } };
}
