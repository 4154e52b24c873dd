import { sql } from 'kysely';
import { z } from 'zod';

const config = { access: 'public' };

const healthSchema = z.object({ status: z.literal('ok') });
const clientConfigSchema = z.object({ mapTileUrl: z.string(), mapAttribution: z.string() });

export function registerSystemRoutes(app) {
    let openApiJson = null;

    app.get(
        '/health',
        { config, schema: { summary: 'Check that the server is ready', response: { 200: healthSchema } } },
        async ({ context }) => {
            await sql`SELECT 1`.execute(context.db);
            return { status: 'ok' };
        },
    );

    app.get(
        '/config',
        { config, schema: { summary: 'Get the settings that clients need', response: { 200: clientConfigSchema } } },
        ({ context: { settings } }) => ({ mapTileUrl: settings.mapTileUrl, mapAttribution: settings.mapAttribution }),
    );

    app.get(
        '/openapi.json',
        { config, schema: { summary: 'Get this document', response: { 200: z.looseObject({}) } } },
        (request, reply) => {
            openApiJson ??= JSON.stringify(app.swagger());
            return reply.type('application/json').send(openApiJson);
        },
    );
}
