import { useApiQuery } from '../../hooks/useApiQuery';
import { useNow } from '../../hooks/useNow';
import { proposalQueries } from '../../services/proposalService';
import { describeStanding, hasUnansweredOption } from '../../utils/proposals/labels';
import { JumpBar } from '../chat/JumpBar';
import { Tag } from '../common/Tag';

/** Pins a thread's open proposals above its messages. */
export const OpenProposalsBar = ({ thread, onJump }) => {
    const now = useNow();
    const proposals = useApiQuery(proposalQueries.openProposals(thread.id)).data?.items ?? [];
    const items = proposals
        .filter(({ closesAt }) => new Date(closesAt) > now)
        .map((proposal) => ({
            seq: proposal.seq,
            text: describeStanding(proposal),
            trailing: hasUnansweredOption(proposal, now) ? <Tag label="Answer" color="brandText" /> : null,
        }));
    return <JumpBar icon="calendar" label="Open proposal" items={items} onJump={onJump} />;
};
