import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useProposalMutation } from '../../hooks/proposals/useProposalMutation';
import { useNow } from '../../hooks/useNow';
import { declineProposal } from '../../services/proposalService';
import { hasUnansweredOption } from '../../utils/proposals/labels';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { CardFrame } from './CardFrame';
import { OptionsMap } from './OptionsMap';
import { PairOption } from './PairOption';
import { ProposalActions } from './ProposalActions';

/** An open proposal in a private thread. The proposer can withdraw it, and the other member can decline it. */
export const PairProposalCard = ({ proposal, note }) => {
    const navigation = useNavigation();
    const now = useNow();
    const { id: proposalId, hobby, options } = proposal;
    const decline = useProposalMutation(proposalId, declineProposal);
    return (
        <CardFrame
            hobbyName={hobby.name}
            title={proposal.title}
            subtitle={hasUnansweredOption(proposal, now) ? 'Can you make it?' : 'Waiting for an answer'}
            actions={<ProposalActions proposal={proposal} />}
        >
            {note}
            <OptionsMap options={options} hobbyName={hobby.name} />
            {options.map((option) => (
                <PairOption key={option.id} proposalId={proposalId} option={option} now={now} />
            ))}
            <Row wraps>
                {proposal.canAddOption ? (
                    <Button
                        label="Suggest another"
                        variant="tinted"
                        isCompact
                        style={styles.button}
                        onPress={() => navigation.navigate('AddProposalOption', { proposalId })}
                    />
                ) : null}
                {proposal.canWithdraw ? null : (
                    <Button
                        label="Decline"
                        variant="tinted"
                        color="quiet"
                        isCompact
                        style={styles.button}
                        isBusy={decline.isPending}
                        onPress={() => decline.mutate(proposalId)}
                    />
                )}
            </Row>
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, marginTop: 4 },
});
