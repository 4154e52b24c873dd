import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { finishSwiss, pairNextRound } from '../../../services/tournamentService';
import { showErrorToast } from '../../../utils/toasts';
import { ActionSheet } from '../../common/ActionSheet';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';
import { StepText } from './StepText';

/** The step between two Swiss rounds. */
export const NextRoundStep = ({ tournament }) => {
    const round = tournament.counts.swissRounds;
    const openScreen = useOpenTournamentScreen(tournament);
    const rematchSheet = useDisclosure();
    const finish = useTournamentMutation(tournament, finishSwiss);
    const pair = useTournamentMutation(tournament, pairNextRound, {
        onError: (error) => (error.code === 'rematch_needed' ? rematchSheet.open() : showErrorToast(error)),
    });
    const confirmFinish = () =>
        finish.confirmAndMutate({
            title: `Finish after round ${round}?`,
            message: 'The standings become final, and no more rounds can be paired.',
            confirmLabel: 'Finish now',
        });

    return (
        <>
            <StepText
                title={`Round ${round} of ${tournament.format.roundCount} is complete`}
                message="Add late entries and withdraw anyone who has left, then pair the next round."
            />
            <Button
                label={`Pair round ${round + 1}`}
                icon="shuffle"
                isBusy={pair.isPending}
                onPress={() => pair.mutate({})}
            />
            <Row>
                <Button
                    label="Late entry"
                    variant="tinted"
                    isCompact
                    fills
                    onPress={() => openScreen('TournamentPaste')}
                />
                <Button
                    label="Finish early"
                    variant="tinted"
                    isCompact
                    fills
                    isBusy={finish.isPending}
                    onPress={confirmFinish}
                />
            </Row>
            <ActionSheet
                title="No round without a rematch exists"
                isOpen={rematchSheet.isOpen}
                onClose={rematchSheet.close}
                actions={[
                    {
                        icon: 'repeat',
                        title: 'Allow rematches',
                        description: 'As few as possible',
                        onPress: () => pair.mutate({ allowsRematches: true }),
                    },
                    {
                        icon: 'trophy-outline',
                        title: 'Finish now',
                        description: `The standings after round ${round} decide`,
                        onPress: confirmFinish,
                    },
                ]}
            />
        </>
    );
};
