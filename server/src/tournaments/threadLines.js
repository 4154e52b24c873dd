import { postLine } from '../chat/posts.js';

export const tournamentLineKinds = {
    'tournament.drawn': ({ data }) => `${data.title}: the draw is out`,
    'tournament.roundPaired': ({ data }) => `${data.title}: round ${data.round} is paired`,
    'tournament.roundFinished': ({ data }) => `${data.title}: ${data.roundLabel} complete`,
    'tournament.won': ({ personName, data }) => `🏆 ${data.entrantName ?? personName} won ${data.title}`,
};

export async function postTournamentLine(tx, { event }, { data, ...line }) {
    if (event.threadId) {
        await postLine(tx, { ...line, threadId: event.threadId, data: { title: event.title, ...data } });
    }
}
