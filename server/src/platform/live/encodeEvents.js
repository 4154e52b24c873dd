import { Sender } from 'ws';

const TEXT_FRAME_OPTIONS = { fin: true, opcode: 1 };

/** Returns the bytes of one WebSocket text frame for each of `events`. Any number of connections can share them. */
export const encodeEvents = (events) =>
    Buffer.concat(events.flatMap((event) => Sender.frame(Buffer.from(JSON.stringify(event)), TEXT_FRAME_OPTIONS)));
