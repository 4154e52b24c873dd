import { useNavigation } from '@react-navigation/native';
import { rankOptions } from '@sevenish/core/proposals/rules';
import { useNow } from '../../hooks/useNow';
import { describeSettings } from '../../utils/proposals/labels';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { CardFrame } from './CardFrame';
import { ProposalActions } from './ProposalActions';
import { ThresholdProgress } from './ThresholdProgress';
import { VotingOption } from './VotingOption';

/** An open proposal in a group's or an event's thread. */
export const GroupProposalCard = ({ proposal, note }) => {
    const navigation = useNavigation();
    const now = useNow();
    const { id: proposalId, options, threshold, canAddOption, canPick } = proposal;
    const rankedOptions = rankOptions(options, now);

    const addOption = () => navigation.navigate('AddProposalOption', { proposalId });

    const pickWinner = () =>
        rankedOptions.length === 1
            ? navigation.navigate('ProposalEvent', { proposalId, optionId: rankedOptions[0].id })
            : navigation.navigate('PickWinner', { proposalId });

    return (
        <CardFrame
            hobbyName={proposal.hobby.name}
            title={proposal.title}
            subtitle={describeSettings(proposal, false)}
            actions={<ProposalActions proposal={proposal} />}
        >
            {note}
            {threshold ? (
                <ThresholdProgress threshold={threshold} yesCount={rankedOptions[0]?.counts.yes ?? 0} />
            ) : null}
            {options.map((option) => (
                <VotingOption key={option.id} proposal={proposal} option={option} now={now} />
            ))}
            {canAddOption || canPick ? (
                <Row>
                    {canAddOption ? (
                        <Button label="Add option" icon="add" variant="plain" isCompact fills onPress={addOption} />
                    ) : null}
                    {canPick ? <Button label="Pick winner" icon="trophy" isCompact fills onPress={pickWinner} /> : null}
                </Row>
            ) : null}
        </CardFrame>
    );
};
