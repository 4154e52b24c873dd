import path from 'node:path';
import { environmentSchema, listCombinationProblems } from './settingsRules.js';

export class SettingsError extends Error {}

/** Validates environment variables and throws one SettingsError that names every problem. */
export function parseSettings(environment) {
    const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
    const { data, error } = environmentSchema.safeParse(setVariables, {
        error: (issue) => (issue.input === undefined ? 'Required' : undefined),
    });
    const problems = [
        ...(error?.issues ?? []).map((issue) => `${issue.path[0]}: ${issue.message}`),
        ...listCombinationProblems(setVariables),
    ];
    if (problems.length > 0) {
        throw new SettingsError(['Invalid settings:', ...problems].join('\n  '));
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
        tlsCertFile: data.TLS_CERT_FILE,
        tlsKeyFile: data.TLS_KEY_FILE,
        trustedProxies: data.TRUSTED_PROXIES,
        mapTileUrl: data.MAP_TILE_URL,
        mapAttribution: data.MAP_ATTRIBUTION,
        moderatorEmails: data.MODERATOR_EMAILS,
        operatorName: data.OPERATOR_NAME ?? `the team at ${new URL(data.PUBLIC_URL).hostname}`,
        operatorAddress: data.OPERATOR_ADDRESS,
        contactEmail: data.CONTACT_EMAIL ?? data.MAIL_FROM.match(/[^\s<]*@[^\s>]*/)[0],
        appleTeamId: data.APPLE_TEAM_ID,
        androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
        logLevel: data.LOG_LEVEL,
    };
}
