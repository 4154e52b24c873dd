import { NOTICE_CATEGORY_LABELS } from '@sevenish/core/notices/categories';
import { html } from 'ghtml';
import { sendHtmlPage } from '../platform/http/htmlPage.js';
import { saveNoticeSetting } from './noticeSettings.js';
import { verifyUnsubscribeQuery } from './unsubscribe.js';

const config = { access: 'public' };

const renderCategoryList = (categories) =>
    html`<ul>
        !${categories.map((category) => html`<li>${NOTICE_CATEGORY_LABELS[category]}</li>`)}
    </ul>`;

function sendUnsubscribePage(reply, title, contentHtml) {
    const settingsUrl = `${reply.request.context.settings.webAppUrl}/settings/notices`;
    const bodyHtml = html`<h1>${title}</h1>
        !${contentHtml}
        <a class="button outlined" href="${settingsUrl}">Notification settings</a>`;
    return sendHtmlPage(reply, { title, bodyHtml });
}

const sendInvalidLinkPage = (reply) =>
    sendUnsubscribePage(
        reply.code(404),
        "This link doesn't work",
        html`<p>Part of it may be missing. You can still turn e-mails off in your settings.</p>`,
    );

// Mail scanners open every link, so a GET only asks for confirmation.
async function sendConfirmationPage({ context, query }, reply) {
    const link = await verifyUnsubscribeQuery(context, query);
    if (!link) {
        return sendInvalidLinkPage(reply);
    }
    const contentHtml = html`<p>We'll stop e-mailing you about:</p>
        !${renderCategoryList(link.categories)}
        <form method="post"><button class="button">Unsubscribe</button></form>`;
    return sendUnsubscribePage(reply, 'Stop these e-mails?', contentHtml);
}

async function unsubscribeUser({ context, query }, reply) {
    const link = await verifyUnsubscribeQuery(context, query);
    if (!link) {
        return sendInvalidLinkPage(reply);
    }
    for (const category of link.categories) {
        await saveNoticeSetting(context, link.userId, { category, channel: 'email', isEnabled: false });
    }
    const contentHtml = html`<p>We won't e-mail you about:</p>
        !${renderCategoryList(link.categories)}`;
    return sendUnsubscribePage(reply, "You're unsubscribed", contentHtml);
}

export function registerUnsubscribeRoutes(app) {
    // RFC 8058 allows a multipart or a URL-encoded body. The URL carries all the input, so either is discarded.
    app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

    app.get('/unsubscribe', { config, schema: { summary: 'Show the unsubscribe page' } }, sendConfirmationPage);
    app.post('/unsubscribe', { config, schema: { summary: 'Unsubscribe in one click (RFC 8058)' } }, unsubscribeUser);
}
