import { tournamentHooks } from './hooks.js';
import { tournamentNoticeKinds } from './notices.js';
import { registerDrawRoutes } from './routes/drawRoutes.js';
import { registerEntrantRoutes } from './routes/entrantRoutes.js';
import { registerMatchRoutes } from './routes/matchRoutes.js';
import { registerTournamentRoutes } from './routes/tournamentRoutes.js';
import { tournamentLineKinds } from './threadLines.js';

export const tournamentsFeature = {
    routes: [registerTournamentRoutes, registerEntrantRoutes, registerDrawRoutes, registerMatchRoutes],
    hooks: tournamentHooks,
    noticeKinds: tournamentNoticeKinds,
    lineKinds: tournamentLineKinds,
};
