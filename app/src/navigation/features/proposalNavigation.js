import { BondProposalRow } from '../../components/proposals/BondProposalRow';
import { deferComponent } from '../deferComponent';

const OPTION_PATH = 'proposals/:proposalId/options/:optionId';

export const proposalNavigation = {
    memberRoutes: [
        { name: 'ProposeMeetup', path: 'threads/:threadId/propose', component: deferComponent('ProposeMeetupScreen') },
        { name: 'ProposeBond', path: 'members/:userId/propose', component: deferComponent('ProposeBondScreen') },
        { name: 'EditProposal', path: 'proposals/:proposalId/edit', component: deferComponent('EditProposalScreen') },
        { name: 'PickWinner', path: 'proposals/:proposalId/pick', component: deferComponent('PickWinnerScreen') },
        { name: 'AddProposalOption', path: 'proposals/:proposalId/add', component: deferComponent('AddOptionScreen') },
        { name: 'ProposalOption', path: OPTION_PATH, component: deferComponent('OptionScreen') },
        { name: 'EditProposalOption', path: `${OPTION_PATH}/edit`, component: deferComponent('EditOptionScreen') },
        { name: 'ProposalEvent', path: `${OPTION_PATH}/event`, component: deferComponent('ProposalEventScreen') },
    ],
    slots: {
        'thread.top': [deferComponent('OpenProposalsBar')],
        'thread.cards': [{ kind: 'proposal', Card: deferComponent('ProposalCard') }],
        'composer.actions': [
            {
                icon: 'calendar',
                label: 'Propose meetup',
                onPress: (navigation, thread) => navigation.navigate('ProposeMeetup', { threadId: thread.id }),
            },
        ],
        'bondRequest.extras': [BondProposalRow],
        'bondRequest.details': [deferComponent('BondProposalPanel')],
    },
};
