import { rankOptions } from '@sevenish/core/proposals/rules';
import { Banner } from '../../components/common/Banner';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { OutdatedState } from '../../components/proposals/OutdatedState';
import { RankedOptionCard } from '../../components/proposals/RankedOptionCard';
import { useProposal } from '../../hooks/proposals/useProposal';
import { useNow } from '../../hooks/useNow';

export const PickWinnerScreen = ({ navigation, route }) => {
    const { proposalId } = route.params;
    const proposalQuery = useProposal(proposalId);
    const now = useNow();

    const renderOptions = (proposal) => (
        <ScrollContent>
            <Banner message="You can check the event before it goes out." />
            {rankOptions(proposal.options, now).map((option) => (
                <RankedOptionCard
                    key={option.id}
                    proposal={proposal}
                    option={option}
                    onPress={() => navigation.navigate('ProposalEvent', { proposalId, optionId: option.id })}
                />
            ))}
        </ScrollContent>
    );

    return (
        <Screen title="Pick the winner">
            <QueryView query={proposalQuery}>
                {(proposal) => (proposal.canPick ? renderOptions(proposal) : <OutdatedState proposal={proposal} />)}
            </QueryView>
        </Screen>
    );
};
