import { formatMoney } from '@sevenish/core/business/money';
import { sendHtmlPage } from '@sevenish/server/platform/http/htmlPage';
import { html } from 'ghtml';

export const PAGES_PATH = '/dev/payments';

// The server's `form-action 'self'` policy would block the redirect to the dev app, which has another origin.
const ROUTE_OPTIONS = { schema: { hide: true }, helmet: { contentSecurityPolicy: false } };

const OUTCOMES_BY_ACTION = { confirm: 'succeeded', refuse: 'failed' };

const STYLES = 'body > header { display: none; } h1 { font-size: 32px; } main { text-align: center; }';

const renderAction = (path, label, className = 'button') =>
    html`<form method="post" action="${path}"><button class="${className}">${label}</button></form>`;

const renderReturnLink = (returnUrl) => html`<p><a href="${returnUrl}">Back to Sevenish</a></p>`;

const sendPage = (reply, title, contentHtml) =>
    sendHtmlPage(reply, {
        title,
        styles: STYLES,
        bodyHtml: html`<p class="quiet">Test payment service. No money moves.</p>
            <h1>${title}</h1>
            !${contentHtml}`,
    });

const sendExpiredPage = (reply) => sendPage(reply, 'This page has expired', '<p>Go back and start again.</p>');

function registerCheckoutPages(app, processor) {
    const route = `${PAGES_PATH}/checkouts/:attemptId`;

    app.get(route, ROUTE_OPTIONS, ({ params, url }, reply) => {
        const order = processor.findOrder(params.attemptId);
        if (order?.outcome !== 'pending') {
            return sendExpiredPage(reply);
        }
        return sendPage(reply, formatMoney(order.amountMinor, order.currency), [
            html`<p>${order.description}</p>`,
            renderAction(`${url}/confirm`, 'Confirm payment'),
            renderAction(`${url}/refuse`, 'Refuse payment', 'button outlined'),
            renderReturnLink(order.returnUrl),
        ]);
    });

    for (const [action, outcome] of Object.entries(OUTCOMES_BY_ACTION)) {
        app.post(`${route}/${action}`, ROUTE_OPTIONS, async ({ params }, reply) => {
            const order = processor.findOrder(params.attemptId);
            if (!order) {
                return sendExpiredPage(reply);
            }
            if (order.outcome === 'pending') {
                await processor.deliverConfirmation(processor.settleOrder(order.attemptId, outcome));
            }
            return reply.redirect(order.returnUrl, 303);
        });
    }
}

function registerOnboardingPages(app, processor) {
    const route = `${PAGES_PATH}/accounts/:accountRef`;

    app.get(route, ROUTE_OPTIONS, ({ params, url }, reply) => {
        const account = processor.findAccount(params.accountRef);
        if (!account) {
            return sendExpiredPage(reply);
        }
        return sendPage(reply, 'Payout method', [
            html`<p>Choose where ${account.businessName} receives its money.</p>`,
            renderAction(url, 'Connect a test bank account'),
            renderReturnLink(account.returnUrl),
        ]);
    });

    app.post(route, ROUTE_OPTIONS, async ({ params }, reply) => {
        const account = processor.findAccount(params.accountRef);
        if (!account) {
            return sendExpiredPage(reply);
        }
        await processor.deliverConfirmation(processor.connectAccount(account.accountRef));
        return reply.redirect(account.returnUrl, 303);
    });
}

/** Registers the pages that a real processor would host. */
export function registerStandInPages(app, processor) {
    // The forms have no fields, so their bodies are not read.
    app.addContentTypeParser('application/x-www-form-urlencoded', (request, payload, done) => done(null));
    registerCheckoutPages(app, processor);
    registerOnboardingPages(app, processor);
}
