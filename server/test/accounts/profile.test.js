import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@sevenish/core/accounts/socketCloseCodes';
import { CATALOG_HOBBIES } from '@sevenish/core/hobbies/catalog';
import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import { signInDirectly } from '@sevenish/dev/client/members';
import { HOME_MOVE_QUOTA } from '@sevenish/server/accounts/profile';
import { findUser, getHomePoint } from '@sevenish/server/accounts/users';
import { consumeQuota } from '@sevenish/server/platform/quotas';
import { isOffensive } from '@sevenish/server/platform/wordFilter';
import {
    buildProfile,
    CITY_CENTER,
    createMember,
    createMembers,
    generateEmail,
    getPointKmAway,
    readLatestCode,
} from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

async function requestEmailChange(member, email = generateEmail()) {
    await member.post('/me/email/code', { email });
    return { email, code: readLatestCode(server, email) };
}

test('spellings of a hobby are one hobby, and a longer name stays apart', async () => {
    const { user } = await createMember(server, { hobbies: ['tennis ', 'TENNIS', 'Tennis', 'Table tennis'] });
    assert.deepEqual(
        user.hobbies.map((hobby) => hobby.name),
        ['Tennis', 'Table tennis'],
    );
});

test('members who type the same new hobby share it', async () => {
    const [first, second] = await Promise.all([
        createMember(server, { hobbies: ['bell  ringing'] }),
        createMember(server, { hobbies: ['Bell Ringing'] }),
    ]);
    assert.equal(first.user.hobbies[0].id, second.user.hobbies[0].id);
});

test('sign-up is refused on the day before the 13th birthday', async () => {
    server.clock.setNow('2027-01-07T23:00:00Z');
    await assert.rejects(createMember(server, { birthDate: '2014-01-08' }), { status: 422, code: 'too_young' });
});

test('sign-up on the 13th birthday stores the date as it was picked', async () => {
    server.clock.setNow('2027-01-08T00:30:00Z');
    assert.equal((await createMember(server, { birthDate: '2014-01-08' })).user.birthDate, '2014-01-08');
});

test('the birth date is locked after setup', async () => {
    const member = await createMember(server, { age: 15 });
    await assert.rejects(member.put('/me/profile', buildProfile({ age: 25 })), { code: 'birth_date_locked' });
});

const INVALID_PROFILES = {
    'a one-letter name': { displayName: ' A ' },
    'a 41-character name': { displayName: 'a'.repeat(41) },
    'no hobby': { hobbies: [] },
    '21 hobbies': { hobbies: Array.from({ length: 21 }, (_, index) => `Hobby ${index}`) },
    'a date that does not exist': { birthDate: '1990-02-30' },
    'terms that were not accepted': { acceptedTerms: false },
    'an offensive bio': { bio: 'Fuck off' },
};

for (const [description, overrides] of Object.entries(INVALID_PROFILES)) {
    test(`a profile with ${description} is refused`, async () => {
        const client = await signInDirectly(server, generateEmail());
        await assert.rejects(client.put('/me/profile', buildProfile(overrides)), { status: 422 });
    });
}

test('the word filter lets a real town name through', async () => {
    assert.equal((await createMember(server, { cityLabel: 'Penistone' })).user.cityLabel, 'Penistone');
});

test('the word filter lets every catalogue hobby through', () => {
    assert.deepEqual(CATALOG_HOBBIES.map((hobby) => hobby.name).filter(isOffensive), []);
});

test("only the centre of the home's cell is stored", async () => {
    const member = await createMember(server);
    const storedPoint = getHomePoint(await findUser(server.context, member.id));
    assert.notDeepEqual(storedPoint, CITY_CENTER);
    assert.deepEqual(storedPoint, snapToHomeCell(CITY_CENTER));
});

test('the country comes from the nearest town', async () => {
    assert.equal((await createMember(server, { homePoint: { lat: 48.85, lng: 2.35 } })).user.country, 'FR');
});

test('by default an adult is discoverable and an under-18 is not', async () => {
    const [adult, minor] = await Promise.all([createMember(server, { age: 18 }), createMember(server, { age: 17 })]);
    assert.deepEqual([adult.user.discoverable, minor.user.discoverable], [true, false]);
});

test('an edit keeps the optional fields that it omits', async () => {
    const member = await createMember(server, { bio: 'Hello', discoverable: false, freeTimes: ['mon-evening'] });
    const { bio, discoverable, freeTimes } = await member.put('/me/profile', buildProfile());
    assert.deepEqual([bio, discoverable, freeTimes], ['Hello', false, ['mon-evening']]);
});

test('one privacy setting changes without the other', async () => {
    const member = await createMember(server, { discoverable: false });
    const { discoverable, showAge } = await member.patch('/me/privacy', { showAge: true });
    assert.deepEqual([discoverable, showAge], [false, true]);
});

test('the daily cap refuses a move of home but no other edit', async () => {
    const member = await createMember(server);
    await consumeQuota(server.context, HOME_MOVE_QUOTA, member.id, HOME_MOVE_QUOTA.limit);
    await assert.rejects(member.put('/me/profile', buildProfile({ homePoint: getPointKmAway(5) })), { status: 429 });
    const user = await member.put('/me/profile', buildProfile({ homePoint: member.user.homePoint, bio: 'Staying' }));
    assert.equal(user.bio, 'Staying');
});

test('after a confirmed change, the new address signs in to the same account', async () => {
    const member = await createMember(server);
    const change = await requestEmailChange(member);
    await member.post('/me/email', change);
    assert.equal((await signInDirectly(server, change.email)).id, member.id);
});

test('the old address is told of a change', async () => {
    const member = await createMember(server);
    await member.post('/me/email', await requestEmailChange(member));
    assert.match(server.mailbox.listMailsTo(member.email).at(-1).subject, /address has changed/);
});

test('the address stays when the old one cannot be told', async (testContext) => {
    const member = await createMember(server);
    const change = await requestEmailChange(member);
    testContext.mock.method(server.context.mailer, 'sendMail', () => Promise.reject(new Error('SMTP is down')));
    testContext.mock.method(server.context.log, 'error', () => {});
    await assert.rejects(member.post('/me/email', change), { code: 'mail_unavailable' });
    assert.equal((await member.get('/me')).email, member.email);
});

test("another member's confirmation code is refused", async () => {
    const [member, other] = await createMembers(server, 2);
    await assert.rejects(other.post('/me/email', await requestEmailChange(member)), { code: 'wrong_code' });
});

test("another account's address is refused only after its code is entered", async () => {
    const [member, other] = await createMembers(server, 2);
    const change = await requestEmailChange(member, other.email);
    await assert.rejects(member.post('/me/email', change), { status: 409, code: 'email_taken' });
});

test('signing out another device ends its session and its socket', async () => {
    const member = await createMember(server);
    const otherDevice = await signInDirectly(server, member.email);
    const socket = await otherDevice.openSocket();
    const { items: sessions } = await member.get('/sessions');
    await member.delete(`/sessions/${sessions.find((session) => !session.isCurrent).id}`);
    assert.equal(await socket.closed, SESSION_ENDED_CLOSE_CODE);
    await assert.rejects(otherDevice.get('/me'), { status: 401 });
    assert.equal((await member.get('/sessions')).items.length, 1);
});

test("a member cannot end another member's session", async () => {
    const [member, other] = await createMembers(server, 2);
    const { items: sessions } = await other.get('/sessions');
    await assert.rejects(member.delete(`/sessions/${sessions[0].id}`), { status: 404 });
});
