import { registerBondProposalRoutes } from './bondProposalRoutes.js';
import { handleBondAccepted, handleBondEnded } from './bondProposals.js';
import { closeDueProposals, proposalLineKinds } from './closing.js';
import { createMessageProposal } from './createProposal.js';
import { registerOptionRoutes } from './optionRoutes.js';
import { proposalNoticeKinds } from './proposalNotices.js';
import { registerProposalRoutes } from './proposalRoutes.js';

export const proposalsFeature = {
    routes: [registerProposalRoutes, registerOptionRoutes, registerBondProposalRoutes],
    noticeKinds: proposalNoticeKinds,
    lineKinds: proposalLineKinds,
    hooks: {
        'message.meetupProposed': createMessageProposal,
        'bond.accepted': handleBondAccepted,
        'bond.ended': handleBondEnded,
    },
    jobs: { closeDueProposals: { run: closeDueProposals, cron: '* * * * *' } },
};
