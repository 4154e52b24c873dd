import { html } from 'ghtml';

// Many mail clients drop style sheets, so every style is inline.
const STYLES = {
    page: 'margin:0;padding:24px 12px;background:#F8F9FA;color:#333;font:16px/1.5 system-ui,Roboto,Arial,sans-serif',
    card: 'max-width:520px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFF;border:1px solid #E0E0E0',
    header: 'padding:18px 24px;background:#C2185B;color:#FFF;font-size:20px;font-weight:700',
    body: 'padding:24px;word-break:break-word',
    heading: 'margin:0 0 16px;font-size:22px;line-height:1.25',
    paragraph: 'margin:0 0 12px;white-space:pre-line',
    code: 'margin:0 0 16px;padding:14px 8px;border-radius:12px;background:#FCE4EC;font:700 24px/1.3 ui-monospace,Menlo,monospace;letter-spacing:3px;text-align:center',
    item: 'display:block;margin-bottom:8px;padding:14px 16px;border-radius:12px;background:#FCE4EC;color:#333;text-decoration:none',
    button: 'display:block;margin-top:20px;padding:12px 20px;border-radius:24px;background:#C2185B;color:#FFF;font-weight:600;text-align:center;text-decoration:none',
    footer: 'margin:16px 0 0;color:#666;font-size:13px;text-align:center',
    footerLink: 'color:#666',
};

const renderLink = ({ text, url }, style) => html`<a href="${url}" style="${style}">${text}</a>`;

const renderParagraph = (text, style) => html`<p style="${style}">${text}</p>`;

const renderHtml = ({ heading, code, paragraphs, items, button, footerLinks }) =>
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
                        !${code ? renderParagraph(code, STYLES.code) : ''}
                        !${paragraphs.map((text) => renderParagraph(text, STYLES.paragraph))}
                        !${items.map((item) => renderLink(item, STYLES.item))}
                        !${button ? renderLink(button, STYLES.button) : ''}
                    </div>
                </div>
                <p style="${STYLES.footer}">
                    !${footerLinks.map((link) => renderLink(link, STYLES.footerLink)).join(' · ')}
                </p>
            </body>
        </html>`;

function renderText({ heading, code, paragraphs, items, button, footerLinks }) {
    const itemTexts = items.map(({ text, url }) => `${text}\n${url}`);
    const linkTexts = [button, ...footerLinks].filter(Boolean).map(({ text, url }) => `${text}: ${url}`);
    return [heading, code, ...paragraphs, ...itemTexts, ...linkTexts].filter(Boolean).join('\n\n');
}

/** Returns a mail's `text` and `html`. Each of `items`, `button` and `footerLinks` is a `{ text, url }` link. */
export function renderMail({ heading, code = null, paragraphs = [], items = [], button = null, footerLinks = [] }) {
    const content = { heading, code, paragraphs, items, button, footerLinks };
    return { text: renderText(content), html: renderHtml(content) };
}
