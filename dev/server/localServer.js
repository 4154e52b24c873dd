import { createServer } from '@sevenish/server/createServer';
import { createMailer } from '@sevenish/server/platform/mailer';
import { parseSettings } from '@sevenish/server/platform/settings';
import { DEMO_ACCOUNTS } from '../demo/accounts.js';
import { findFreePort, LOOPBACK_HOST } from '../environment/ports.js';
import { startMailbox } from '../mail/mailbox.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createStandIns } from './standIns.js';

const DEFAULT_VARIABLES = {
    MAIL_FROM: 'Sevenish <hello@sevenish.example>',
    SECRET_KEY: 'local-only-secret-key-0123456789abcdef',
    MODERATOR_EMAILS: DEMO_ACCOUNTS.moderator.email,
    OPERATOR_NAME: 'Sevenish Demo Ltd',
    LOG_LEVEL: 'error',
};

/**
 * Starts the real server with a local mailbox and the stand-ins, on a free port unless `variables.PORT` is set.
 * `variables` are server settings, `parts` override createServer's arguments, and `extendServer` may add routes.
 */
export async function startLocalServer({ variables, parts, onMail, extendServer }) {
    const mailbox = await startMailbox({ onMail });
    const port = variables.PORT ?? (await findFreePort());
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const settings = parseSettings({
        ...DEFAULT_VARIABLES,
        SMTP_URL: mailbox.smtpUrl,
        PUBLIC_URL: url,
        PORT: port,
        ...variables,
    });
    const clock = createAdjustableClock();
    const standIns = createStandIns({ settings, serverUrl: url });
    const server = await createServer({ settings, mailer: createMailer(settings), clock, ...standIns.parts, ...parts });
    const localServer = {
        ...server,
        url,
        clock,
        mailbox,
        paymentProcessor: standIns.paymentProcessor,
        async close() {
            await server.close();
            await mailbox.close();
        },
    };

    await server.app.register(async (scope) => standIns.registerRoutes(scope));
    extendServer?.(localServer);
    await server.listen();
    return localServer;
}
