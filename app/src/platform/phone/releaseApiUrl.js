import { isLoopbackHost } from '@sevenish/core/common/loopback';

/** Returns the origin of `apiUrl`. It throws for plain HTTP beyond loopback, which would expose session tokens. */
export function parseReleaseApiUrl(apiUrl) {
    if (!apiUrl) {
        throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
    }
    const { protocol, hostname, origin } = new URL(apiUrl);
    if (protocol !== 'https:' && !isLoopbackHost(hostname)) {
        throw new Error(`EXPO_PUBLIC_API_URL must use https:// beyond loopback, but is ${apiUrl}`);
    }
    return origin;
}
