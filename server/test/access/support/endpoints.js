import Fastify from 'fastify';

/** Maps each route ("GET /me") and socket event ("SOCKET ping") that the features declare to its schemas. */
export async function loadEndpointSchemas(registry) {
    const schemasByEndpoint = new Map();
    const app = Fastify({ exposeHeadRoutes: false });
    app.addHook('onRoute', ({ method, url, schema }) => {
        schemasByEndpoint.set(`${method} ${url}`, schema);
    });
    for (const registerRoutes of registry.listSections('routes').flat()) {
        await app.register(async (scope) => registerRoutes(scope));
    }
    for (const [type, { schema }] of Object.entries(registry.getEntries('socketEvents'))) {
        schemasByEndpoint.set(`SOCKET ${type}`, { body: schema });
    }
    return schemasByEndpoint;
}
