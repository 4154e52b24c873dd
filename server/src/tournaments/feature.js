import { tournamentHooks } from './hooks.js';
import { tournamentNoticeKinds } from './notices.js';
import { createResultsPageCache } from './publicPage/resultsPageCache.js';
import { registerDrawRoutes } from './routes/drawRoutes.js';
import { registerEntrantRoutes } from './routes/entrantRoutes.js';
import { registerMatchRoutes } from './routes/matchRoutes.js';
import { registerPublicPageRoutes } from './routes/publicPageRoutes.js';
import { registerTournamentRoutes } from './routes/tournamentRoutes.js';
import { tournamentLineKinds } from './threadLines.js';

export const tournamentsFeature = {
    routes: [
        registerTournamentRoutes,
        registerEntrantRoutes,
        registerDrawRoutes,
        registerMatchRoutes,
        registerPublicPageRoutes,
    ],
    services: { resultsPageCache: createResultsPageCache },
    hooks: tournamentHooks,
    noticeKinds: tournamentNoticeKinds,
    lineKinds: tournamentLineKinds,
};
