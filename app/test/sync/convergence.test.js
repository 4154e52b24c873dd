import '../support/nodeNetwork';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { REACTION_EMOJIS } from '@sevenish/core/chat/schemas';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { createChatApi } from '../../src/services/chatService';
import { ChatDevice } from '../support/ChatDevice';
import { UnreliableNetwork } from './UnreliableNetwork';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 6, endOnFailure: true };
// More than one page, so that some changes fall outside a client's timeline.
const INITIAL_MESSAGE_COUNT = 70;

let serverProcess;
let serverInfo;

beforeAll(async () => {
    serverProcess = fork(require.resolve('@sevenish/test/support/serveChatThreads'));
    [serverInfo] = await once(serverProcess, 'message');
});

afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
});

const pickItem = (items, number) => items[number % items.length];

const pickRecentMessage = ({ device }, number, predicate = () => true) =>
    pickItem(device.sync.timeline?.messages.filter(predicate).slice(-8) ?? [], number);

const pickOwnMessage = (client, number) =>
    pickRecentMessage(client, number, ({ senderId }) => senderId === client.member.id);

async function sendMessage(client, fields) {
    const saved = client.device.sendMessage('Text', fields);
    client.sentClientIds.push(client.device.engine.outbox.state.at(-1).clientId);
    await saved;
}

async function changeMessage({ network }, message, { method, path = '', data }) {
    // A 409 means that the message was deleted, which this client may not know yet.
    const validateStatus = (status) => status === 200 || status === 409;
    if (message) {
        await network.directClient.request({ method, url: `/messages/${message.id}${path}`, data, validateStatus });
    }
}

/** Each action gets a client and a random natural number. Those that return no promise overlap later steps. */
const ACTIONS = {
    send: (client) => sendMessage(client),
    reply: (client, number) => sendMessage(client, { replyTo: pickRecentMessage(client, number) }),
    edit: (client, number) =>
        changeMessage(client, pickOwnMessage(client, number), { method: 'patch', data: { body: `Edit ${number}` } }),
    delete: (client, number) => changeMessage(client, pickOwnMessage(client, number), { method: 'delete' }),
    react: (client, number) =>
        changeMessage(client, pickRecentMessage(client, number), {
            method: 'put',
            path: '/reaction',
            data: { emoji: pickItem(REACTION_EMOJIS, number) },
        }),
    rename: ({ network, member }, number) =>
        network.directClient.put('/me/profile', { ...member.profile, displayName: `Name ${number}` }),
    read: ({ device: { engine, thread } }) => thread && engine.threadList.markRead(thread.id, thread.lastSeq),
    scroll({ device: { sync } }, number) {
        pickItem(
            [() => sync.loadOlder(), () => sync.loadNewer(), () => sync.loadAround(3), () => sync.loadLatest()],
            number,
        )();
    },
    loseFrames({ network }, number) {
        network.lostFrameCount = 1 + (number % 4);
    },
    delayResponses({ network }, number) {
        network.responseDelayMs = number % 40;
    },
    disconnect: ({ network }) => network.goOffline(),
    reconnect({ network, device }) {
        network.isOnline = true;
        device.socket.checkConnection();
    },
    saveCache: ({ device }) => device.engine.saveCache(),
    restart: ({ device }) => device.restartApp(),
    wait: () => sleep(15),
};

const stepArbitrary = fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS), 'send', 'send', 'reconnect', 'reconnect'),
    clientIndex: fc.nat(2),
    number: fc.nat(1000),
});

async function startClient(member, threadId) {
    const network = new UnreliableNetwork(serverInfo.apiUrl, member.token);
    const device = new ChatDevice({
        userId: member.id,
        threadId,
        api: createChatApi(network),
        openSocket: () => network.openSocket(),
    });
    await device.launchApp();
    return { member, threadId, network, device, sentClientIds: [] };
}

async function expectEqualToFreshFetch({ member, threadId, network, device, sentClientIds }) {
    device.socket.checkConnection();
    // Only the authors of newly read messages get `thread.read`, so `othersReadSeq` may lag for other members.
    const { othersReadSeq, ...thread } = await network.get(`/threads/${threadId}`);
    const messages = (await network.get(`/threads/${threadId}/messages?limit=200`)).items.reverse();
    const ownMessages = messages.slice(INITIAL_MESSAGE_COUNT).filter(({ senderId }) => senderId === member.id);
    const { timeline } = device.sync;

    expect(ownMessages.map(({ clientId }) => clientId)).toEqual(sentClientIds);
    expect(device.engine.outbox.state).toEqual([]);
    expect(timeline.messages).toEqual(messages.slice(timeline.firstSeq - 1, timeline.lastSeq ?? messages.length));
    expect(device.thread).toMatchObject(thread);
}

async function checkConvergence(steps) {
    serverProcess.send({ messageCount: INITIAL_MESSAGE_COUNT });
    const [{ threadId }] = await once(serverProcess, 'message');
    const clients = await Promise.all(serverInfo.members.map((member) => startClient(member, threadId)));
    try {
        for (const { actionName, clientIndex, number } of steps) {
            await ACTIONS[actionName](clients[clientIndex], number);
        }
        clients.forEach(({ network }) => network.endFaults());
        await waitFor(() => Promise.all(clients.map(expectEqualToFreshFetch)), { timeout: 10_000 });
    } finally {
        clients.forEach(({ device }) => device.quitApp());
    }
}

test('after lost acks, disconnects and restarts, every client equals a fresh fetch', () =>
    fc.assert(
        fc.asyncProperty(fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }), checkConvergence),
        PROPERTY_OPTIONS,
    ));
