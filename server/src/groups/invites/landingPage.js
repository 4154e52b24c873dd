import { formatInviteCode, normalizeInviteCode } from '@sevenish/core/invites/codes';
import { findStatusRefusal, getInviteLeadIn } from '@sevenish/core/invites/inviteText';
import { inviteRefusals } from '@sevenish/core/invites/refusals';
import { html } from 'ghtml';
import { sendHtmlPage } from '../../platform/http/htmlPage.js';
import { PHONE_APP_URL } from '../../platform/phoneAppUrl.js';
import { COVER_STYLES, renderHobbyCover } from './hobbyCover.js';
import { findInvitePreview } from './redemption.js';

const STYLES = `
main { max-width: 440px; }
.lead-in { margin: 0; color: var(--brand); font-weight: 600; }
.description { display: -webkit-box; margin: 0; overflow: hidden; white-space: pre-line; -webkit-box-orient: vertical; -webkit-line-clamp: 4; }
.facts { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; margin: 16px 0; }
.facts div { padding: 10px 12px; border-radius: 12px; background: var(--page); }
.facts dt { color: var(--quiet); font-size: 12px; }
.facts dd { margin: 0; font-size: 14px; font-weight: 600; }
.ticket { margin-top: 20px; padding: 16px; border: 2px dashed var(--brand); border-radius: 16px; text-align: center; }
.ticket p { margin: 4px 0 0; font-size: 14px; }
.code { font: 700 26px/1.3 ui-monospace, Menlo, monospace; letter-spacing: 2px; user-select: all; -webkit-user-select: all; }
`;

const renderFact = ({ label, value }) =>
    html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
    </div>`;

const renderAppLinks = (context, code) =>
    html` <a class="button" href="${PHONE_APP_URL}/invites/${code}">Open in the app</a>
        <a class="button outlined" href="${context.settings.webAppUrl}/invites/${code}">Continue in the browser</a>`;

function renderNextStep(context, { code, status }) {
    const refusal = findStatusRefusal(status);
    if (refusal) {
        return html`<div class="ticket"><strong>${refusal.message}</strong></div>
            !${renderAppLinks(context, code)}`;
    }
    return html`!${renderAppLinks(context, code)}
        <div class="ticket">
            <div class="code">${formatInviteCode(code)}</div>
            <p class="quiet">Installing Sevenish first? Tap “Have a code?” when it opens and enter this.</p>
        </div>`;
}

/** Link previews in chat apps fetch this page, so it never changes the invite. */
export async function sendLandingPage(context, reply, typedCode) {
    const preview = await findInvitePreview(context, normalizeInviteCode(typedCode));
    reply.header('cache-control', 'no-store');
    if (!preview) {
        const bodyHtml = html`<h1>Invite not found</h1>
            <p class="quiet">${inviteRefusals.notFound().message}</p>
            <a class="button outlined" href="${context.settings.webAppUrl}">Open Sevenish</a>`;
        return sendHtmlPage(reply.code(404), { title: 'Invite not found', bodyHtml, styles: STYLES });
    }
    const bodyHtml = html`!${renderHobbyCover(preview.hobbyName)}
        <p class="lead-in">${getInviteLeadIn(preview)}</p>
        <h1 dir="auto">${preview.title}</h1>
        <p class="description quiet" dir="auto">${preview.description}</p>
        <dl class="facts">!${preview.facts.map(renderFact)}</dl>
        !${renderNextStep(context, preview)}`;
    return sendHtmlPage(reply, { title: preview.title, bodyHtml, styles: STYLES + COVER_STYLES });
}
