import { z } from 'zod';
import { sendHtmlPage } from '../../platform/http/htmlPage.js';
import { findPublicTournament } from '../publicPage/publicResults.js';
import { renderMissingPage, RESULTS_STYLES } from '../publicPage/renderResults.js';

const PUBLIC_PAGE_REFRESH_SECONDS = 60;
// The spectators on a venue's network share one IP address.
const MAX_PUBLIC_PAGE_REQUESTS_PER_MINUTE = 300;

async function sendPublicPage({ context, params }, reply) {
    const tournament = await findPublicTournament(context, params.token);
    reply.header('cache-control', 'no-store');
    if (!tournament) {
        return sendHtmlPage(reply.code(404), { title: 'No results here', bodyHtml: renderMissingPage() });
    }
    if (tournament.podium.length === 0) {
        reply.header('refresh', PUBLIC_PAGE_REFRESH_SECONDS);
    }
    const bodyHtml = await context.services.resultsPageCache.loadBodyHtml(tournament);
    return sendHtmlPage(reply, { title: tournament.title, bodyHtml, styles: RESULTS_STYLES });
}

export function registerPublicPageRoutes(app) {
    app.get(
        '/results/:token',
        {
            config: { access: 'public', rateLimit: { max: MAX_PUBLIC_PAGE_REQUESTS_PER_MINUTE } },
            schema: {
                summary: "Show a tournament's public results page",
                params: z.object({ token: z.string().max(100) }),
                response: { 200: z.string() },
            },
        },
        sendPublicPage,
    );
}
