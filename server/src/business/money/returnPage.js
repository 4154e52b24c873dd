import { html } from 'ghtml';
import { sendHtmlPage } from '../../platform/http/htmlPage.js';
import { PHONE_APP_URL } from '../../platform/phoneAppUrl.js';

export const RETURN_SCREENS = ['payments', 'business'];

/** Processors accept only web addresses, so a phone returns through a page that links to the app. */
export const getReturnUrl = ({ settings }, client, screen) =>
    client === 'browser' ? `${settings.webAppUrl}/${screen}` : `${settings.publicUrl}/payments/return?screen=${screen}`;

export const sendReturnPage = (reply, screen) =>
    sendHtmlPage(reply, {
        title: 'Back to the app',
        bodyHtml: html`<h1>You can go back to the app</h1>
            <p class="quiet">Sevenish shows the result as soon as the payment service reports it.</p>
            <a class="button" href="${PHONE_APP_URL}/${screen}">Open Sevenish</a>`,
    });
