import { existsSync } from 'node:fs';
import { emailSchema } from '@sevenish/core/accounts/schemas';
import { isLoopbackHost } from '@sevenish/core/common/loopback';
import { z } from 'zod';

const DEFAULT_HOST = '127.0.0.1';

const createListSchema = (itemSchema) =>
    z
        .string()
        .default('')
        .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
        .pipe(z.array(itemSchema));

const webUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const filePathSchema = z.string().refine(existsSync, 'No such file');
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or CIDR ranges');
const fingerprintSchema = z
    .string()
    .toUpperCase()
    .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Expected SHA-256 fingerprints');

export const environmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    SMTP_URL: z
        .url({ protocol: /^smtps?$/ })
        .refine((url) => !/(ignore|require|opportunistic)TLS/i.test(url), 'Must not set TLS options'),
    MAIL_FROM: z.string().includes('@'),
    PUBLIC_URL: webUrlSchema,
    WEB_APP_URL: webUrlSchema.optional(),
    SECRET_KEY: z.string().min(32),
    FILES_DIR: z.string(),
    HOST: z.string().default(DEFAULT_HOST),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TLS_CERT_FILE: filePathSchema.optional(),
    TLS_KEY_FILE: filePathSchema.optional(),
    TRUSTED_PROXIES: createListSchema(proxySchema),
    MAP_TILE_URL: z
        .string()
        .regex(/^https:\/\/.*\{z\}/, 'Expected an https:// template with {z}, {x} and {y}')
        .default(''),
    MAP_ATTRIBUTION: z.string().default(''),
    MODERATOR_EMAILS: createListSchema(emailSchema),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_ADDRESS: z.string().optional(),
    CONTACT_EMAIL: emailSchema.optional(),
    APPLE_TEAM_ID: z
        .string()
        .regex(/^[A-Z\d]{10}$/, 'Expected ten letters and digits')
        .optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function isBeyondLoopback({ HOST = DEFAULT_HOST, PUBLIC_URL }) {
    const hasPublicUrl = URL.canParse(PUBLIC_URL) && !isLoopbackHost(new URL(PUBLIC_URL).hostname);
    return hasPublicUrl || !isLoopbackHost(HOST);
}

/** Checks the rules that span variables. It reads raw values, so its problems are reported with the schema's. */
export function listCombinationProblems(variables) {
    const { PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES, MODERATOR_EMAILS, MAP_TILE_URL } = variables;
    const isPublic = isBeyondLoopback(variables);
    return [
        Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE) && 'TLS_CERT_FILE, TLS_KEY_FILE: Set both or neither',
        isPublic && !PUBLIC_URL?.startsWith('https://') && 'PUBLIC_URL: Must use https:// beyond loopback',
        isPublic && !TLS_CERT_FILE && !TRUSTED_PROXIES && 'TLS_CERT_FILE or TRUSTED_PROXIES: Required beyond loopback',
        isPublic && !MODERATOR_EMAILS?.includes('@') && 'MODERATOR_EMAILS: Required beyond loopback',
        isPublic && !MAP_TILE_URL && 'MAP_TILE_URL: Required beyond loopback',
    ].filter(Boolean);
}
