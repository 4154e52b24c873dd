import { SECOND_MS } from '@sevenish/core/common/durations';
import { isLoopbackHost } from '@sevenish/core/common/loopback';
import nodemailer from 'nodemailer';

// Shorter than the app's 15 s request timeout, so a stalled SMTP server produces a clear error.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createMailer({ smtpUrl, mailFrom }) {
    return nodemailer.createTransport(
        {
            url: smtpUrl,
            requireTLS: !isLoopbackHost(new URL(smtpUrl).hostname),
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
        },
        { from: mailFrom },
    );
}
