import { useNavigation } from '@react-navigation/native';
import { summarizeProposal } from '@sevenish/core/proposals/summary';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { describeClosure } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';

/** A proposal that was declined, was withdrawn or ran out of time. */
export const ClosedProposalCard = ({ proposal, note, canPropose }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { title, message } = describeClosure(proposal);
    return (
        <Column style={styles.card}>
            {note}
            <Row gap={12}>
                <IconDisc icon={proposal.status === 'expired' ? 'hourglass-outline' : 'close'} color="quiet" />
                <Column gap={0} fills>
                    <AppText isBold>{title}</AppText>
                    <AppText variant="small" color="quiet">
                        {summarizeProposal(proposal)}
                    </AppText>
                </Column>
            </Row>
            <AppText variant="small">{message}</AppText>
            {canPropose ? (
                <Button
                    label="Propose another time"
                    icon="calendar-outline"
                    variant="tinted"
                    isCompact
                    onPress={() => navigation.navigate('ProposeMeetup', { threadId: proposal.threadId })}
                />
            ) : null}
        </Column>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { padding: 12, borderWidth: 1, borderRadius: 16, borderColor: colors.outline, backgroundColor: colors.card },
}));
