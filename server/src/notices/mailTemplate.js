import { html } from 'ghtml';

// Many mail clients drop style sheets, so every style is inline.
const STYLES = {
    page: 'margin:0;padding:24px 12px;background:#F8F9FA;color:#333;font:16px/1.5 system-ui,Roboto,Arial,sans-serif',
    card: 'max-width:520px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFF;border:1px solid #E0E0E0',
    header: 'padding:18px 24px;background:#C2185B;color:#FFF;font-size:20px;font-weight:700',
    body: 'padding:24px;word-break:break-word',
    heading: 'margin:0 0 16px;font-size:22px;line-height:1.25',
    item: 'display:block;margin-bottom:8px;padding:14px 16px;border-radius:12px;background:#FCE4EC;color:#333;text-decoration:none',
    button: 'display:block;margin-top:20px;padding:12px 20px;border-radius:24px;background:#C2185B;color:#FFF;font-weight:600;text-align:center;text-decoration:none',
    footer: 'margin:16px 0 0;color:#666;font-size:13px;text-align:center',
    footerLink: 'color:#666',
};

const renderItemHtml = ({ text, url }) => html`<a href="${url}" style="${STYLES.item}">${text}</a>`;

const renderFooterHtml = (settingsUrl, unsubscribeUrl) =>
    html`<p style="${STYLES.footer}">
        <a href="${settingsUrl}" style="${STYLES.footerLink}">Choose what we send</a> ·
        <a href="${unsubscribeUrl}" style="${STYLES.footerLink}">Unsubscribe</a>
    </p>`;

/** Without `unsubscribeUrl`, as in a mail to a non-member, there is no footer. */
export const renderMailHtml = ({ heading, items, buttonUrl, settingsUrl, unsubscribeUrl }) =>
    html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
            </head>
            <body style="${STYLES.page}">
                <div style="${STYLES.card}">
                    <div style="${STYLES.header}">Sevenish</div>
                    <div style="${STYLES.body}">
                        <h1 style="${STYLES.heading}">${heading}</h1>
                        !${items.map(renderItemHtml)}
                        <a href="${buttonUrl}" style="${STYLES.button}">Open Sevenish</a>
                    </div>
                </div>
                !${unsubscribeUrl ? renderFooterHtml(settingsUrl, unsubscribeUrl) : ''}
            </body>
        </html>`;

export const renderMailText = ({ heading, items, settingsUrl, unsubscribeUrl }) =>
    [
        heading,
        ...items.map(({ text, url }) => `${text}\n${url}`),
        ...(unsubscribeUrl ? [`Choose what we send: ${settingsUrl}`, `Unsubscribe: ${unsubscribeUrl}`] : []),
    ].join('\n\n');
