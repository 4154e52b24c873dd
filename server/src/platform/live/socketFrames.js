import { SECOND_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { toRefusal } from '../http/errors.js';
import { assertStorableInput, parseInput } from '../http/input.js';

export const FLOOD_CLOSE_CODE = 4429;

const CLOSE_TIMEOUT_MS = SECOND_MS;

function parseFrame(frame) {
    try {
        return JSON.parse(frame.toString());
    } catch {
        throw commonRefusals.invalidInput('A socket frame must be a JSON object.');
    }
}

function getEventDefinition(context, event) {
    const definition = typeof event?.type === 'string' && context.registry.getEntries('socketEvents')[event.type];
    if (!definition) {
        throw commonRefusals.invalidInput('type: unknown socket event.');
    }
    return definition;
}

function sendRefusal(connection, { status, code, message }, clientId) {
    connection.sendEvent({ type: 'error', clientId, status, code, message });
}

function dropFloodingConnection(connection) {
    const { webSocket } = connection;
    sendRefusal(connection, commonRefusals.rateLimited('Too many socket events at once.'));
    webSocket.close(FLOOD_CLOSE_CODE);
    // Nothing more is read, so the closing handshake cannot finish. The delay lets the client read the refusal.
    webSocket.pause();
    setTimeout(() => webSocket.terminate(), CLOSE_TIMEOUT_MS).unref();
}

/**
 * Validates one frame and calls the handler in `socketEvents[type]`: `{ schema, handle, isPipelined? }`.
 * A socket's events run one at a time, except pipelined ones. A failure is sent back as an `error` event.
 */
export async function handleSocketFrame(context, connection, frame) {
    // A client can keep sending after the server has closed its socket.
    if (!connection.isOpen) {
        return;
    }
    if (connection.floodGuard.isExceeded) {
        dropFloodingConnection(connection);
        return;
    }
    connection.floodGuard.startFrame();
    let event = null;
    try {
        event = parseFrame(frame);
        assertStorableInput(event);
        const { schema, handle, isPipelined = false } = getEventDefinition(context, event);
        const input = parseInput(schema, event);
        const runHandler = () => handle(context, connection, input);
        await (isPipelined ? runHandler() : connection.runInOrder(runHandler));
        connection.floodGuard.finishFrame({ isExempt: isPipelined });
    } catch (error) {
        connection.floodGuard.finishFrame({ isExempt: false });
        const clientId = typeof event?.clientId === 'string' ? event.clientId : undefined;
        sendRefusal(connection, toRefusal(error, context.log), clientId);
    }
}
