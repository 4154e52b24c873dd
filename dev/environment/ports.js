import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { SetupError } from './SetupError.js';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the range from which systems assign outgoing connections, which could take the port before it is used.
const FREE_PORT_RANGE = [11_000, 32_000];

async function bindAndRelease(port, host) {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening');
    await once(server.close(), 'close');
}

export async function findFreePort() {
    const port = randomInt(...FREE_PORT_RANGE);
    try {
        await bindAndRelease(port, LOOPBACK_HOST);
        return port;
    } catch (error) {
        if (error.code !== 'EADDRINUSE') {
            throw error;
        }
        return findFreePort();
    }
}

export async function assertPortFree({ port, host, variableName }) {
    try {
        await bindAndRelease(port, host);
    } catch (error) {
        throw new SetupError(
            `Port ${port} is not available (${error.code}). Stop the program that uses it, or put this in .env:\n` +
                `  ${variableName}=${await findFreePort()}`,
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
