import { useNavigation } from '@react-navigation/native';
import { useProposalMutation } from '../../hooks/proposals/useProposalMutation';
import { useShowProposal } from '../../hooks/proposals/useShowProposal';
import { removeOption } from '../../services/proposalService';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

/** `target` is `{ proposalId, optionId }`. */
export const OptionEditButtons = ({ target, canRemove }) => {
    const navigation = useNavigation();
    const removal = useProposalMutation(target.proposalId, removeOption, { onSuccess: useShowProposal() });

    const confirmRemoval = () => {
        const question = {
            title: 'Remove this option?',
            message: 'Its answers go with it.',
            confirmLabel: 'Remove',
        };
        removal.confirmAndMutate(question, target);
    };

    return (
        <Row>
            <Button
                label="Edit"
                icon="create-outline"
                variant="tinted"
                isCompact
                fills
                onPress={() => navigation.navigate('EditProposalOption', target)}
            />
            {canRemove ? (
                <Button
                    label="Remove"
                    icon="trash-outline"
                    variant="tinted"
                    color="quiet"
                    isCompact
                    fills
                    isBusy={removal.isPending}
                    onPress={confirmRemoval}
                />
            ) : null}
        </Row>
    );
};
