import { closeDueProposals } from '@sevenish/server/proposals/closing';
import { castVotes } from '../../client/proposals.js';
import { getDemoTime } from '../city.js';
import { buildDemoOption } from '../content/meetupOptions.js';

/** Returns `missedProposal`. It is dated yesterday, so it is posted before the events step adds today's cards. */
export async function seed({ server, groups }) {
    const { leader, members, threadId } = groups.chess;
    const deadlineAt = getDemoTime(-1, '18:00');
    server.clock.setNow(getDemoTime(-1, '08:40'));
    const missedProposal = await leader.post(`/threads/${threadId}/proposals`, {
        title: 'Lunchtime blitz',
        options: [buildDemoOption('castlePark', 0, '12:30')],
        threshold: { yesCount: 6, deadlineAt },
    });
    await castVotes(members.slice(3, 6), missedProposal);
    server.clock.setNow(deadlineAt);
    await closeDueProposals(server.context);
    return { missedProposal };
}
