import { BondProposalPanel } from '../../components/proposals/BondProposalPanel';
import { BondProposalRow } from '../../components/proposals/BondProposalRow';
import { OpenProposalsBar } from '../../components/proposals/OpenProposalsBar';
import { ProposalCard } from '../../components/proposals/ProposalCard';
import { AddOptionScreen } from '../../screens/proposals/AddOptionScreen';
import { EditOptionScreen } from '../../screens/proposals/EditOptionScreen';
import { EditProposalScreen } from '../../screens/proposals/EditProposalScreen';
import { OptionScreen } from '../../screens/proposals/OptionScreen';
import { PickWinnerScreen } from '../../screens/proposals/PickWinnerScreen';
import { ProposalEventScreen } from '../../screens/proposals/ProposalEventScreen';
import { ProposeBondScreen } from '../../screens/proposals/ProposeBondScreen';
import { ProposeMeetupScreen } from '../../screens/proposals/ProposeMeetupScreen';

const OPTION_PATH = 'proposals/:proposalId/options/:optionId';

export const proposalNavigation = {
    memberRoutes: [
        { name: 'ProposeMeetup', path: 'threads/:threadId/propose', component: ProposeMeetupScreen },
        { name: 'ProposeBond', path: 'members/:userId/propose', component: ProposeBondScreen },
        { name: 'EditProposal', path: 'proposals/:proposalId/edit', component: EditProposalScreen },
        { name: 'PickWinner', path: 'proposals/:proposalId/pick', component: PickWinnerScreen },
        { name: 'AddProposalOption', path: 'proposals/:proposalId/add', component: AddOptionScreen },
        { name: 'ProposalOption', path: OPTION_PATH, component: OptionScreen },
        { name: 'EditProposalOption', path: `${OPTION_PATH}/edit`, component: EditOptionScreen },
        { name: 'ProposalEvent', path: `${OPTION_PATH}/event`, component: ProposalEventScreen },
    ],
    slots: {
        'thread.top': [OpenProposalsBar],
        'thread.cards': [{ kind: 'proposal', Card: ProposalCard }],
        'composer.actions': [
            {
                icon: 'calendar',
                label: 'Propose meetup',
                onPress: (navigation, thread) => navigation.navigate('ProposeMeetup', { threadId: thread.id }),
            },
        ],
        'bondRequest.extras': [BondProposalRow],
        'bondRequest.details': [BondProposalPanel],
    },
};
