import fastifyStatic from '@fastify/static';

/** Serves the browser build. Its screens live under /app, apart from the API's paths. */
export async function registerWebApp(app, { webDirectory }) {
    await app.register(fastifyStatic, { root: webDirectory, wildcard: false, index: false });

    const options = { schema: { hide: true } };
    const sendIndexPage = (request, reply) => reply.sendFile('index.html');
    app.get('/', options, (request, reply) => reply.redirect('/app'));
    app.get('/app', options, sendIndexPage);
    app.get('/app/*', options, sendIndexPage);
}
