import { readFileSync } from 'node:fs';
import { Refusal } from '@sevenish/core/common/Refusal';

/** Returns Fastify's options for the server's own certificate and for the proxies whose headers it trusts. */
export const createTransportOptions = ({ tlsCertFile, tlsKeyFile, trustedProxies }) => ({
    https: tlsCertFile ? { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) } : null,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
});

/** An onRequest hook for a server with an https PUBLIC_URL. Load balancers may probe /health without TLS. */
export async function refusePlainHttp(request) {
    if (request.protocol !== 'https' && request.routeOptions.url !== '/health') {
        throw new Refusal(403, 'https_required', 'This server accepts only HTTPS.');
    }
}
