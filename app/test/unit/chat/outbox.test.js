import { chatRefusals } from '@sevenish/core/chat/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { fileRefusals } from '@sevenish/core/files/refusals';
import { ACK_TIMEOUT_MS, RETRY_DELAY_MS } from '../../../src/services/chat/Outbox';
import { deliverPendingEvents, getBodies, reconnectDevice, startStandInChat } from '../../support/standInChat';

const PICKED_FILE = { type: 'document', uri: 'cache:rules.pdf', name: 'rules.pdf' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getBubbles = (device) => ({
    sent: getBodies(device.sync.timeline.messages),
    pending: getBodies(device.engine.outbox.state),
});

async function sendMessages(device, bodies) {
    for (const body of bodies) {
        await device.sendMessage(body);
    }
    await deliverPendingEvents();
}

test('an ack and an echo make one bubble', async () => {
    const { device } = await startStandInChat();

    await sendMessages(device, ['Hello']);

    expect(getBubbles(device)).toEqual({ sent: ['Hello'], pending: [] });
});

test('a message written offline waits, and is sent on reconnection', async () => {
    const { server, device } = await startStandInChat();
    server.goOffline();
    await sendMessages(device, ['Hello']);
    expect(getBubbles(device)).toEqual({ sent: [], pending: ['Hello'] });

    await reconnectDevice(server, device);

    expect(getBubbles(device)).toEqual({ sent: ['Hello'], pending: [] });
});

test('a message whose ack is lost is sent again, and makes one row and one bubble', async () => {
    const { server, device } = await startStandInChat();
    server.losesAcks = true;
    await sendMessages(device, ['Hello']);

    server.losesAcks = false;
    await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

    expect(getBodies(server.messages)).toEqual(['Hello']);
    expect(getBubbles(device)).toEqual({ sent: ['Hello'], pending: [] });
});

test('history that holds a message before its ack makes one bubble, marked sent', async () => {
    const { server, device } = await startStandInChat();
    server.losesAcks = true;
    await sendMessages(device, ['Hello']);

    await device.sync.catchUp();

    expect(getBubbles(device)).toEqual({ sent: ['Hello'], pending: [] });
});

test('1, 2 and 3 arrive in order after the first times out and the app restarts', async () => {
    const { server, device } = await startStandInChat();
    server.socket.isSilent = true;
    await sendMessages(device, ['1', '2', '3']);
    await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

    await device.restartApp();
    await deliverPendingEvents();

    expect(getBodies(server.messages)).toEqual(['1', '2', '3']);
});

test('a server error delays a message without letting later ones overtake it', async () => {
    const { server, device } = await startStandInChat();
    server.getRefusal = jest.fn().mockReturnValueOnce(commonRefusals.serverError());

    await sendMessages(device, ['1', '2']);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getBodies(server.messages)).toEqual(['1', '2']);
});

test('a permanent refusal fails that message alone', async () => {
    const { server, device } = await startStandInChat();
    server.getRefusal = ({ body }) => (body === '2' ? chatRefusals.silenced() : null);

    await sendMessages(device, ['1', '2', '3']);

    expect(getBodies(server.messages)).toEqual(['1', '3']);
    expect(device.engine.outbox.state).toMatchObject([{ body: '2', errorMessage: chatRefusals.silenced().message }]);
});

test('a refused message can be tried again', async () => {
    const { server, device } = await startStandInChat();
    server.getRefusal = jest.fn().mockReturnValueOnce(chatRefusals.silenced());
    await sendMessages(device, ['Hello']);

    device.engine.outbox.retryEntry(device.engine.outbox.state[0].clientId);
    await deliverPendingEvents();

    expect(getBubbles(device)).toEqual({ sent: ['Hello'], pending: [] });
});

test('a message that cannot be stored is rejected and not sent', async () => {
    const { server, device } = await startStandInChat();
    jest.spyOn(device.storage, 'save').mockRejectedValueOnce(new Error('Disk full'));

    await expect(device.sendMessage('Hello')).rejects.toThrow('Disk full');

    await deliverPendingEvents();
    expect(server.messages).toEqual([]);
});

test('an attachment survives a restart, and keeps its position before later text', async () => {
    const uploadFile = jest.fn(async () => ({ id: 'file-1' }));
    const { server, device } = await startStandInChat({ uploadFile });
    server.goOffline();
    await device.sendMessage('The rules', { file: PICKED_FILE });
    await device.sendMessage('Read them');

    await device.restartApp();
    await reconnectDevice(server, device);

    expect(uploadFile.mock.calls[0][0].uri).toMatch(/^stored:/);
    expect(server.messages).toMatchObject([{ body: 'The rules', fileId: 'file-1' }, { body: 'Read them' }]);
});

test("a sent attachment's stored copy is deleted", async () => {
    const { device } = await startStandInChat({ uploadFile: async () => ({ id: 'file-1' }) });

    await device.sendMessage('', { file: PICKED_FILE });
    await deliverPendingEvents();

    expect(device.fileStore.ids.size).toBe(0);
});

test('an interrupted upload is repeated', async () => {
    const uploadFile = jest
        .fn()
        .mockRejectedValueOnce(fileRefusals.storageUnavailable())
        .mockResolvedValue({ id: 'file-1' });
    const { server, device } = await startStandInChat({ uploadFile });

    await device.sendMessage('', { file: PICKED_FILE });
    await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);

    expect(server.messages).toMatchObject([{ fileId: 'file-1' }]);
});

test('a refused upload fails its message alone', async () => {
    const { device } = await startStandInChat({ uploadFile: () => Promise.reject(fileRefusals.unsupportedType()) });

    await device.sendMessage('A program', { file: PICKED_FILE });
    await sendMessages(device, ['Never mind']);

    expect(getBubbles(device)).toEqual({ sent: ['Never mind'], pending: ['A program'] });
});
