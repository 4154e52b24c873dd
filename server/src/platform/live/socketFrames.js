import { commonRefusals } from '@sevenish/core/common/refusals';
import { toRefusal } from '../http/errors.js';
import { assertStorableInput, parseInput } from '../http/input.js';

function parseFrame(frame) {
    try {
        return JSON.parse(frame.toString());
    } catch {
        throw commonRefusals.invalidInput('A socket frame must be a JSON object.');
    }
}

/** Validates one frame and calls its `socketEvents` handler. A failure is sent back as an `error` event. */
export async function handleSocketFrame(context, connection, frame) {
    let event = null;
    try {
        event = parseFrame(frame);
        assertStorableInput(event);
        const definition = typeof event?.type === 'string' && context.registry.getEntries('socketEvents')[event.type];
        if (!definition) {
            throw commonRefusals.invalidInput('type: unknown socket event.');
        }
        await definition.handle(context, connection, parseInput(definition.schema, event));
    } catch (error) {
        const { status, code, message } = toRefusal(error, context.log);
        const clientId = typeof event?.clientId === 'string' ? event.clientId : undefined;
        connection.sendEvent({ type: 'error', clientId, status, code, message });
    }
}
