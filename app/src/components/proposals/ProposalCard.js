import { useProposal } from '../../hooks/proposals/useProposal';
import { MessageText } from '../chat/messages/MessageText';
import { ThreadEventCard } from '../events/ThreadEventCard';
import { AgreedMeetupCard } from './AgreedMeetupCard';
import { ClosedProposalCard } from './ClosedProposalCard';
import { GroupProposalCard } from './GroupProposalCard';
import { PairProposalCard } from './PairProposalCard';
import { PlaceholderCard } from './PlaceholderCard';

/** A proposal's live card in a thread. */
export const ProposalCard = ({ id, message, canPost }) => {
    const proposalQuery = useProposal(id);
    const proposal = proposalQuery.data;
    if (!proposal) {
        return <PlaceholderCard message={message} query={proposalQuery} />;
    }

    const note = proposal.hasNote ? <MessageText message={message} /> : null;
    if (proposal.status === 'open') {
        const OpenCard = proposal.isPrivate ? PairProposalCard : GroupProposalCard;
        return <OpenCard proposal={proposal} note={note} />;
    }
    if (proposal.status === 'agreed') {
        const EventCard = proposal.isPrivate ? AgreedMeetupCard : ThreadEventCard;
        return <EventCard id={proposal.eventId} message={message} note={note} />;
    }
    return <ClosedProposalCard proposal={proposal} note={note} canPropose={canPost} />;
};
