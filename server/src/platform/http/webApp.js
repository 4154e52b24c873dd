import fastifyStatic from '@fastify/static';

// Expo puts a content hash in the name of every script, style sheet and asset.
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[^/\\]*$/;

function setCacheHeaders(response, filePath) {
    const isImmutable = HASHED_FILE_PATTERN.test(filePath);
    response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    response.setHeader('Vary', 'Accept-Encoding');
}

/** Serves the browser build. Its screens live under /app, apart from the API's paths. */
export async function registerWebApp(app, { webDirectory }) {
    await app.register(fastifyStatic, {
        root: webDirectory,
        wildcard: false,
        index: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders: setCacheHeaders,
    });

    const options = { schema: { hide: true } };
    const sendIndexPage = (request, reply) => reply.sendFile('index.html');
    app.get('/', options, (request, reply) => reply.redirect('/app'));
    app.get('/app', options, sendIndexPage);
    app.get('/app/*', options, sendIndexPage);
}
