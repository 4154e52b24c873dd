import { isUpcomingOption } from '@sevenish/core/proposals/rules';
import { StyleSheet } from 'react-native';
import { useProposalMutation } from '../../hooks/proposals/useProposalMutation';
import { castVote } from '../../services/proposalService';
import { AGREED_MESSAGE } from '../../utils/proposals/labels';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { AcceptOptionButton } from './AcceptOptionButton';
import { OptionLink } from './OptionLink';

/** An option between two members. The one who did not suggest it can accept it. */
export const PairOption = ({ proposalId, option, now }) => {
    const acceptance = useProposalMutation(proposalId, () => castVote({ proposalId, optionId: option.id }, 'yes'), {
        successMessage: AGREED_MESSAGE,
    });
    const isUpcoming = isUpcomingOption(option, now);
    const canAccept = isUpcoming && option.myAnswer !== 'yes';
    return (
        <Row>
            <OptionLink proposalId={proposalId} option={option} style={styles.link}>
                {isUpcoming ? null : <Tag label="Passed" />}
                {canAccept ? null : <Icon name="chevron-forward" size={16} color="quiet" />}
            </OptionLink>
            {canAccept ? (
                <AcceptOptionButton option={option} isBusy={acceptance.isPending} onPress={() => acceptance.mutate()} />
            ) : null}
        </Row>
    );
};

const styles = StyleSheet.create({
    link: { flex: 1 },
});
