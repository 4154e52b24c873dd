import { html } from 'ghtml';
import { z } from 'zod';
import { sendHtmlPage } from '../../platform/http/htmlPage.js';
import { renderChildSafetyPage } from './childSafetyPage.js';
import { renderContactPage } from './contactPage.js';
import { renderPrivacyPage } from './privacyPage.js';
import { renderTermsPage } from './termsPage.js';

const PAGES = {
    terms: { title: 'Terms of use', renderBody: renderTermsPage },
    privacy: { title: 'Privacy policy', renderBody: renderPrivacyPage },
    'child-safety': { title: 'Child safety standards', renderBody: renderChildSafetyPage },
    contact: { title: 'Contact', renderBody: renderContactPage },
};

const STYLES = `
h2 + * { margin-top: 0; }
ul { padding-left: 20px; }
li { margin: 6px 0; }
nav { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 24px; padding-top: 8px; border-top: 1px solid var(--outline); }
nav a { padding: 10px 0; }
`;

const renderLinks = (currentName) =>
    Object.entries(PAGES)
        .filter(([name]) => name !== currentName)
        .map(([name, { title }]) => html`<a href="${name}">${title}</a>`);

export function registerLegalRoutes(app) {
    app.get(
        '/legal/:page',
        {
            config: { access: 'public' },
            schema: {
                summary: 'The terms, privacy, child safety and contact pages',
                params: z.object({ page: z.enum(Object.keys(PAGES)) }),
            },
        },
        ({ context, params }, reply) => {
            const { title, renderBody } = PAGES[params.page];
            const bodyHtml = html`<h1>${title}</h1>
                !${renderBody(context.settings)}
                <nav aria-label="Other pages">!${renderLinks(params.page)}</nav>`;
            return sendHtmlPage(reply, { title, bodyHtml, styles: STYLES });
        },
    );
}
