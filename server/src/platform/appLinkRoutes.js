import { z } from 'zod';

// Equal to the identifier and link paths in app/app.config.js.
const APP_ID = 'app.sevenish';
const LINK_PATH_PATTERNS = ['/app/*', '/i/*'];

const config = { access: 'public' };

function buildAppleAssociation({ appleTeamId }) {
    const components = LINK_PATH_PATTERNS.map((pattern) => ({ '/': pattern }));
    return { applinks: { details: appleTeamId ? [{ appIDs: [`${appleTeamId}.${APP_ID}`], components }] : [] } };
}

const buildAndroidStatements = ({ androidCertFingerprints }) =>
    androidCertFingerprints.map((fingerprint) => ({
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: [fingerprint] },
    }));

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function registerAppLinkRoutes(app) {
    app.get(
        '/.well-known/apple-app-site-association',
        { config, schema: { summary: "Get iOS's universal link association", response: { 200: z.looseObject({}) } } },
        ({ context }) => buildAppleAssociation(context.settings),
    );

    app.get(
        '/.well-known/assetlinks.json',
        {
            config,
            schema: { summary: "Get Android's app link statements", response: { 200: z.array(z.looseObject({})) } },
        },
        ({ context }) => buildAndroidStatements(context.settings),
    );
}
