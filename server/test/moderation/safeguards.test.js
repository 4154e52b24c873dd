import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { BUSINESS_DETAILS } from '@sevenish/test/scenarios/business';
import { createEvent } from '@sevenish/test/scenarios/events';
import { buildPdfUpload } from '@sevenish/test/scenarios/files';
import { createGroup } from '@sevenish/test/scenarios/groups';
import { buildProfile, createMember, createMembers } from '@sevenish/test/scenarios/members';
import { buildOption, castVote, createBondedPair, createProposal } from '@sevenish/test/scenarios/proposals';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { UPLOAD_QUOTA } from '../../src/files/files.js';
import { consumeQuota } from '../../src/platform/quotas.js';

const server = await startSuiteServer({
    variables: {
        OPERATOR_NAME: 'Bat & <Ball> Ltd',
        OPERATOR_ADDRESS: '1 Quay Street',
        CONTACT_EMAIL: 'help@bat.example',
    },
});
const [author, addressee] = await createMembers(server, 2);
const [group, event] = [await createGroup(author), await createEvent(author)];

const readLegalPage = async (name) => (await server.anonymous.fetchResponse(`/legal/${name}`)).text();

const WRITERS_BY_FIELD = {
    'a display name': (displayName) => author.put('/me/profile', buildProfile({ displayName })),
    'a typed hobby': (name) => author.put('/me/profile', buildProfile({ hobbies: [name] })),
    "a bond request's note": (note) => author.post('/bonds', { addresseeId: addressee.id, note }),
    "a new group's name": (name) => createGroup(author, { name }),
    "an edited group's description": (description) => author.patch(`/groups/${group.id}`, { description }),
    "a new event's title": (title) => createEvent(author, { title }),
    "an edited event's venue": (venueLabel) => author.patch(`/events/${event.id}`, { venueLabel }),
    'a business name': (name) => author.put('/me/business', { ...BUSINESS_DETAILS, name }),
};

for (const [description, writeText] of Object.entries(WRITERS_BY_FIELD)) {
    test(`the word filter applies to ${description}`, () => assert.rejects(writeText('Total bullshit'), /reword/));
}

test('uploads have a daily cap', async () => {
    const member = await createMember(server);
    await consumeQuota(server.context, UPLOAD_QUOTA, member.id, UPLOAD_QUOTA.limit);
    await assert.rejects(member.uploadFile('attachment', buildPdfUpload()), { status: 429 });
    server.clock.advanceBy(DAY_MS);
    await assert.doesNotReject(member.uploadFile('attachment', buildPdfUpload()));
});

test("only a pair's earliest meetup counts as their first meeting", async () => {
    const { proposer, partner, threadId } = await createBondedPair(server);
    const agreeMeetup = async (dayCount) =>
        castVote(partner, await createProposal(proposer, threadId, { options: [buildOption(dayCount)] }));
    await agreeMeetup(9);
    const { eventId } = await agreeMeetup(2);
    assert.deepEqual(await proposer.get('/plans/first-meeting', { threadId }), { eventId });
    server.clock.advanceBy(3 * DAY_MS);
    assert.deepEqual(await proposer.get('/plans/first-meeting', { threadId }), { eventId: null });
});

for (const name of ['terms', 'privacy', 'child-safety', 'contact']) {
    test(`the ${name} page is public and names the operator as text`, async () => {
        assert.match(await readLegalPage(name), /Bat &#38; &#60;Ball&#62; Ltd/);
    });
}

test('the contact page gives the postal and e-mail addresses from settings', async () => {
    assert.match(await readLegalPage('contact'), /1 Quay Street.*mailto:help@bat\.example/s);
});

test('the privacy page links to account deletion in the browser', async () => {
    assert.ok((await readLegalPage('privacy')).includes(`${server.url}/app/settings/delete-account`));
});
