import { html } from 'ghtml';

const STYLES = `
:root { color-scheme: light dark; --brand: #C2185B; --on-brand: #FFF; --page: #F8F9FA; --card: #FFF; --text: #333; --quiet: #666; --outline: #E0E0E0; }
@media screen and (prefers-color-scheme: dark) {
  :root { --brand: #FF4081; --on-brand: #121212; --page: #121212; --card: #1E1E1E; --text: #FFF; --quiet: #AAA; --outline: #333; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, Roboto, sans-serif; overflow-wrap: anywhere; }
body > header { padding: 16px; background: linear-gradient(#C2185B, #AD1457); color: #FFF; font-size: 20px; font-weight: 700; text-align: center; }
main { width: min(640px, 100% - 32px); margin: 16px auto; padding: 20px; border-radius: 16px; background: var(--card); box-shadow: 0 2px 8px #0000001A; }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
h2 { margin: 24px 0 8px; font-size: 18px; }
a { color: var(--brand); }
.quiet { color: var(--quiet); }
.button { display: block; width: 100%; margin-top: 12px; padding: 12px 20px; border: 1px solid var(--brand); border-radius: 24px; background: var(--brand); color: var(--on-brand); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button.outlined { background: none; color: var(--brand); }
@media print { body > header { display: none; } main { width: auto; box-shadow: none; } }
`;

/** Sends a page in the app's look. Build `bodyHtml` with ghtml's `html` tag, which escapes its values. */
export function sendHtmlPage(reply, { title, bodyHtml, styles = '' }) {
    return reply.type('text/html; charset=utf-8').send(
        html`<!doctype html>
            <html lang="en">
                <head>
                    <meta charset="utf-8" />
                    <meta name="viewport" content="width=device-width, initial-scale=1" />
                    <meta name="robots" content="noindex" />
                    <meta property="og:title" content="${title}" />
                    <link rel="icon" href="data:," />
                    <title>${title} · Sevenish</title>
                    !${`<style>${STYLES}${styles}</style>`}
                </head>
                <body>
                    <header>Sevenish</header>
                    <main>!${bodyHtml}</main>
                </body>
            </html>`,
    );
}
