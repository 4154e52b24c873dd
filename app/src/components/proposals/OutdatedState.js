import { useShowProposal } from '../../hooks/proposals/useShowProposal';
import { EmptyState } from '../common/EmptyState';

/** Fills a screen whose option was edited or removed, or whose proposal has closed. */
export const OutdatedState = ({ proposal }) => {
    const showProposal = useShowProposal();
    return (
        <EmptyState
            icon="swap-horizontal-outline"
            title="This proposal has changed"
            message="The chat has the latest."
            action={{ label: 'Back to the chat', icon: 'chatbubbles', onPress: () => showProposal(proposal) }}
        />
    );
};
