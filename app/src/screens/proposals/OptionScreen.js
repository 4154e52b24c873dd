import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { OptionOverview } from '../../components/proposals/OptionOverview';
import { OutdatedState } from '../../components/proposals/OutdatedState';
import { VoterList } from '../../components/proposals/VoterList';
import { useProposal } from '../../hooks/proposals/useProposal';

export const OptionScreen = ({ route }) => {
    const { proposalId, optionId } = route.params;
    const proposalQuery = useProposal(proposalId);

    const renderOption = (proposal) => {
        const option = proposal.options.find(({ id }) => id === optionId);
        if (!option) {
            return <OutdatedState proposal={proposal} />;
        }
        const overview = <OptionOverview proposal={proposal} option={option} />;
        return proposal.isPrivate ? (
            <ScrollContent>{overview}</ScrollContent>
        ) : (
            <VoterList proposalId={proposalId} option={option} header={overview} />
        );
    };

    return (
        <Screen title={proposalQuery.data?.title ?? 'Option'} background="card">
            <QueryView query={proposalQuery}>{renderOption}</QueryView>
        </Screen>
    );
};
