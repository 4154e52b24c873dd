import path from 'node:path';
import { z } from 'zod';

const listSchema = z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean));

const webUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PUBLIC_URL: webUrlSchema,
    WEB_APP_URL: webUrlSchema.optional(),
    SECRET_KEY: z.string().min(32),
    FILES_DIR: z.string().min(1),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    MAP_TILE_URL: z.string().default(''),
    MAP_ATTRIBUTION: z.string().default(''),
    MODERATOR_EMAILS: listSchema,
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates environment variables and throws one error that names every invalid variable. */
export function parseSettings(environment) {
    const { data, error } = environmentSchema.safeParse(environment);
    if (error) {
        const problems = error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
        throw new Error(`Invalid settings:\n${problems.join('\n')}`);
    }
    return {
        databaseUrl: data.DATABASE_URL,
        smtpUrl: data.SMTP_URL,
        mailFrom: data.MAIL_FROM,
        publicUrl: data.PUBLIC_URL,
        webAppUrl: data.WEB_APP_URL ?? `${data.PUBLIC_URL}/app`,
        secretKey: data.SECRET_KEY,
        filesDirectory: path.resolve(data.FILES_DIR),
        host: data.HOST,
        port: data.PORT,
        mapTileUrl: data.MAP_TILE_URL,
        mapAttribution: data.MAP_ATTRIBUTION,
        moderatorEmails: data.MODERATOR_EMAILS.map((email) => email.toLowerCase()),
        logLevel: data.LOG_LEVEL,
    };
}
