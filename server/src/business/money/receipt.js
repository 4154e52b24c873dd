import { listChargeDetails } from '@sevenish/core/business/chargeDetails';
import { formatMoney } from '@sevenish/core/business/money';
import { html } from 'ghtml';
import { sendHtmlPage } from '../../platform/http/htmlPage.js';

const STYLES = `
table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 0; border-top: 1px solid var(--outline); }
th { color: var(--quiet); font-weight: 400; text-align: left; white-space: nowrap; }
td { padding-left: 16px; text-align: right; }
`;

const renderDetail = ({ label, value }) =>
    html`<tr>
        <th scope="row">${label}</th>
        <td>${value}</td>
    </tr>`;

/** Sends a self-contained, printable receipt for a presented `charge`. */
export const sendReceipt = (reply, charge, timeZone) =>
    sendHtmlPage(reply.header('cache-control', 'no-store'), {
        title: 'Receipt',
        styles: STYLES,
        bodyHtml: html`<h1>Receipt for ${formatMoney(charge.amountMinor, charge.currency)}</h1>
            <table>
                !${listChargeDetails(charge, timeZone).map(renderDetail)}
            </table>`,
    });
