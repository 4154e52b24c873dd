import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { sendMessage } from '@sevenish/dev/client/messages';
import { startMailbox } from '@sevenish/dev/mail/mailbox';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { listMessages, waitForMessage } from '@sevenish/test/scenarios/chat';
import { answerEvent, cancelEvent, createEvent, listAttendeeNames } from '@sevenish/test/scenarios/events';
import { buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { generateEmail } from '@sevenish/test/scenarios/members';
import { createDeployment } from '@sevenish/test/support/deployment';
import { waitUntil } from '@sevenish/test/support/waitUntil';
import pg from 'pg';

const deployment = await createDeployment();
const database = new pg.Client(deployment.variables.DATABASE_URL);
await database.connect();
after(async () => {
    await database.end();
    await deployment.close();
});

const server = await deployment.startProcess();

const createMembers = (count) => Promise.all(Array.from({ length: count }, () => deployment.createMember(server)));

async function createConversation() {
    const [sender, recipient] = await createMembers(2);
    const { threadId } = await createBond(sender, recipient);
    const outbox = Array.from({ length: 100 }, (_, index) => ({
        threadId,
        clientId: randomUUID(),
        body: `Message ${index}`,
    }));
    return { sender, recipient, threadId, outbox };
}

const sendEntry = (socket, { threadId, body, clientId }) => sendMessage(socket, threadId, body, { clientId });

async function listStoredBodies(member, threadId) {
    const messages = await listMessages(member, threadId);
    return messages.map(({ body }) => body).filter((body) => body.startsWith('Message'));
}

const terminateServerConnections = () =>
    database.query(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);

/** Repeats `sendRequest` while the server reports an outage, as the app does. Any other refusal is thrown. */
const retryDuringOutage = (sendRequest) =>
    waitUntil(() => sendRequest().catch((error) => (error.status === 503 ? null : Promise.reject(error))));

/** Sends `outbox` through a process that is killed midway, and returns the messages that it acknowledged. */
async function sendUntilKilled(sender, outbox) {
    const killedServer = await deployment.startProcess();
    const socket = await killedServer.createClient(sender).openSocket();
    outbox.forEach((entry) => socket.send({ type: 'message.send', ...entry }));
    await socket.waitForEvent('message.ack');
    await killedServer.stop('SIGKILL');
    await socket.closed;
    return socket.listEvents('message.ack').map(({ message }) => message);
}

test('SIGKILL under chat load loses no acknowledged message, and a resend doubles none', async () => {
    const { sender, recipient, threadId, outbox } = await createConversation();
    const acknowledged = await sendUntilKilled(sender, outbox);

    const socket = await sender.openSocket();
    const resent = await Promise.all(outbox.map((entry) => sendEntry(socket, entry)));

    const listIds = (messages) => messages.map(({ id }) => id);
    assert.deepEqual(listIds(resent.slice(0, acknowledged.length)), listIds(acknowledged));
    assert.deepEqual(
        await listStoredBodies(recipient, threadId),
        outbox.map(({ body }) => body),
    );
});

test('messages retried across lost database connections are stored once', async () => {
    const { sender, recipient, threadId, outbox } = await createConversation();
    const socket = await sender.openSocket();

    const sends = outbox.map((entry) => retryDuringOutage(() => sendEntry(socket, entry)));
    await Promise.all([...sends, terminateServerConnections()]);

    const storedBodies = await retryDuringOutage(() => listStoredBodies(recipient, threadId));
    assert.deepEqual(storedBodies.sort(), outbox.map(({ body }) => body).sort());
});

test('live delivery resumes on open sockets after the database connections are lost', async () => {
    const { sender, recipient, outbox } = await createConversation();
    const [senderSocket, recipientSocket] = await Promise.all([sender.openSocket(), recipient.openSocket()]);

    await terminateServerConnections();
    await recipientSocket.waitForEvent('sync.required');
    const message = await retryDuringOutage(() => sendEntry(senderSocket, outbox[0]));

    assert.equal((await waitForMessage(recipientSocket, message)).message.body, outbox[0].body);
});

test('RSVPs retried across lost database connections fill exactly the capacity', async () => {
    const [host, ...guests] = await createMembers(9);
    const event = await createEvent(host, { capacity: 3 });

    const answers = Promise.allSettled(guests.map((guest) => retryDuringOutage(() => answerEvent(guest, event))));
    await terminateServerConnections();

    const refusalCodes = (await answers).filter(({ reason }) => reason).map(({ reason }) => reason.code);
    assert.deepEqual(refusalCodes, Array(5).fill('event_full'));
    assert.equal((await retryDuringOutage(() => listAttendeeNames(host, event))).length, 3);
});

test('uploads are refused clearly while FILES_DIR is unwritable, and then resume', async () => {
    const [member] = await createMembers(1);
    const photo = await buildPhotoUpload();
    // A regular file at the directory's path blocks writes for root too, unlike permission bits.
    await writeFile(deployment.variables.FILES_DIR, '');
    await assert.rejects(member.uploadFile('avatar', photo), { status: 503, code: 'storage_unavailable' });

    await rm(deployment.variables.FILES_DIR);

    assert.equal((await member.uploadFile('avatar', photo)).type, 'image');
});

test('while SMTP is stopped', async (suite) => {
    const [host, guest] = await createMembers(2);
    const event = await createEvent(host);
    await answerEvent(guest, event);
    await deployment.mailbox.close();

    await suite.test('sign-in is refused with the cause', () =>
        assert.rejects(server.anonymous.post('/auth/code', { email: generateEmail() }), {
            status: 503,
            code: 'mail_unavailable',
        }),
    );

    await suite.test('urgent mail is kept, and delivered once SMTP returns', async (subtest) => {
        await cancelEvent(host, event);
        await waitUntil(
            async () =>
                (await database.query('SELECT 1 FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).rowCount,
        );

        const mailbox = await startMailbox({ port: Number(new URL(deployment.mailbox.smtpUrl).port) });
        subtest.after(() => mailbox.close());

        const mail = await waitUntil(() => mailbox.listMailsTo(guest.email)[0]);
        assert.match(mail.subject, /cancelled/);
    });
});
