import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { SetupError } from './SetupError.js';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `port` (0 picks a free one), releases it and returns its number. */
export async function probePort(port, host = LOOPBACK_HOST) {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening');
    const boundPort = server.address().port;
    await once(server.close(), 'close');
    return boundPort;
}

export async function assertPortFree({ port, host, variableName }) {
    try {
        await probePort(port, host);
    } catch (error) {
        throw new SetupError(
            `Port ${port} is not available (${error.code}). Stop the program that uses it, or put this in .env:\n` +
                `  ${variableName}=${await probePort(0, host)}`,
        );
    }
}

export function getLanAddress() {
    const addresses = Object.values(os.networkInterfaces()).flat();
    const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
    if (!lanAddress) {
        throw new SetupError('--lan needs a network address. Connect this computer to the same Wi-Fi as the phone.');
    }
    return lanAddress.address;
}
