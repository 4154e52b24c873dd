import { sendHtmlPage } from '@sevenish/server/platform/http/htmlPage';
import { html } from 'ghtml';

const SHOWN_MAIL_COUNT = 50;

const renderMail = ({ to, subject, text }) =>
    html`<h2>${subject}</h2>
        <p class="quiet">To ${to}</p>
        <pre>${text}</pre>`;

export function registerMailboxRoutes(app, mailbox) {
    app.get('/dev/mailbox', { schema: { hide: true } }, (request, reply) =>
        sendHtmlPage(reply, {
            title: 'Mailbox',
            styles: 'pre { font: inherit; white-space: pre-wrap; }',
            bodyHtml: html`<h1>Mailbox</h1>
                <p class="quiet">Mail sent by the local server, newest first. Reload to see more.</p>
                !${mailbox.mails.slice(-SHOWN_MAIL_COUNT).reverse().map(renderMail)}`,
        }),
    );
}
