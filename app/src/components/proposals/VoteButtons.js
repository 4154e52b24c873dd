import { StyleSheet } from 'react-native';
import { useProposalMutation } from '../../hooks/proposals/useProposalMutation';
import { castVote } from '../../services/proposalService';
import { describeOption, VOTE_CHOICES } from '../../utils/proposals/labels';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

/** Yes, Maybe and No with their counts. Pressing the selected one again takes the vote back. */
export const VoteButtons = ({ proposalId, option }) => {
    const vote = useProposalMutation(proposalId, (answer) => castVote({ proposalId, optionId: option.id }, answer));
    const selectedAnswer = vote.isPending ? vote.variables : option.myAnswer;

    const renderChoice = ({ answer, label, color }) => {
        const isSelected = answer === selectedAnswer;
        const othersCount = option.counts[answer] - (answer === option.myAnswer ? 1 : 0);
        const count = othersCount + (isSelected ? 1 : 0);
        return (
            <Button
                key={answer}
                role="radio"
                aria-checked={isSelected}
                label={count > 0 ? `${label} ${count}` : label}
                variant={isSelected ? 'solid' : 'tinted'}
                color={color}
                isCompact
                style={styles.button}
                onPress={() => vote.mutate(isSelected ? null : answer)}
            />
        );
    };

    return (
        <Row gap={6} role="radiogroup" aria-label={describeOption(option)}>
            {VOTE_CHOICES.map(renderChoice)}
        </Row>
    );
};

const styles = StyleSheet.create({
    button: { flex: 1, paddingHorizontal: 2, borderRadius: 10 },
});
