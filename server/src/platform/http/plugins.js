import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { sendError } from './errors.js';
import { addIdempotency } from './idempotency.js';
import { compileValidator } from './input.js';
import { createRequestQueueHook } from './requestQueue.js';
import { refusePlainHttp } from './transport.js';

const MAX_SOCKET_FRAME_BYTES = 64 * 1024;
const MAX_REQUESTS_PER_MINUTE = 3000;

const OPENAPI_DOCUMENT = {
    info: { title: 'Sevenish API', version: '1.0.0' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
};

const CONTENT_SECURITY_DIRECTIVES = {
    // Map tiles come from the operator's provider; photos are fetched with the token and shown as blobs.
    imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    upgradeInsecureRequests: null,
};

/** Registers the behaviour that every route shares. */
export async function registerHttpPlugins(app, context) {
    app.setValidatorCompiler(compileValidator);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(sendError);
    app.setNotFoundHandler((request, reply) => sendError(commonRefusals.notFound(), request, reply));

    app.decorateRequest('context', null);
    app.addHook('onRequest', async (request) => {
        request.context = context;
    });
    app.addHook('onRoute', addIdempotency);
    // Added last, so that it wraps addIdempotency and a queued request has no open transaction.
    app.addHook('onRoute', createRequestQueueHook());

    await app.register(helmet, { contentSecurityPolicy: { directives: CONTENT_SECURITY_DIRECTIVES } });
    // Sessions are bearer tokens, never cookies, so another origin gains nothing from being allowed.
    await app.register(cors, { origin: '*', methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
    await app.register(rateLimit, {
        hook: 'preParsing',
        max: MAX_REQUESTS_PER_MINUTE,
        timeWindow: MINUTE_MS,
        keyGenerator: (request) => request.user?.id ?? request.ip,
    });
    // Connection.sendFrames relies on compression being off.
    await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES, perMessageDeflate: false } });
    if (context.settings.publicUrl.startsWith('https:')) {
        app.addHook('onRequest', refusePlainHttp);
    }
    await app.register(swagger, { openapi: OPENAPI_DOCUMENT, transform: jsonSchemaTransform });
}
