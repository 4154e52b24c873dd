import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../environment/ports.js';

/** Starts an SMTP server on loopback that keeps each mail in `mails` as `{ to, subject, text, html, headerLines }`. */
export async function startMailbox({ port = 0, onMail } = {}) {
    const mails = [];

    async function receiveMail(stream, { envelope }) {
        const { subject, text, html, headerLines } = await simpleParser(stream);
        const mail = { to: envelope.rcptTo[0].address, subject, text, html, headerLines };
        mails.push(mail);
        onMail?.(mail);
    }

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData: (stream, session, callback) => receiveMail(stream, session).then(() => callback(), callback),
    });
    smtpServer.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
    const tcpServer = smtpServer.listen(port, LOOPBACK_HOST);
    await once(tcpServer, 'listening');

    return {
        mails,
        smtpUrl: `smtp://${LOOPBACK_HOST}:${tcpServer.address().port}`,
        listMailsTo: (email) => mails.filter((mail) => mail.to === email),
        close: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
