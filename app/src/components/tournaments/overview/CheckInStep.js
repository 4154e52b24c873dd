import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { checkEveryoneIn } from '../../../services/tournamentService';
import { Button } from '../../common/Button';
import { StepText } from './StepText';

export const CheckInStep = ({ tournament, onChangeTab }) => {
    const { checkedIn, entered } = tournament.counts;
    const openScreen = useOpenTournamentScreen(tournament);
    const checkIn = useTournamentMutation(tournament, checkEveryoneIn);
    const canDraw = checkedIn >= 2;
    const isComplete = canDraw && checkedIn === entered;
    return (
        <>
            <StepText
                title={`${checkedIn} of ${entered} checked in`}
                message={
                    isComplete
                        ? 'Everyone is here. Pick a format that fits your time, then make the draw.'
                        : 'Only those who check in go into the draw, and it needs at least two.'
                }
            />
            {canDraw ? (
                <Button
                    label="Choose a format"
                    icon="git-network-outline"
                    onPress={() => openScreen('TournamentPlanner')}
                />
            ) : null}
            {checkedIn < entered ? (
                <Button
                    label="Check everyone in"
                    icon="checkmark-done"
                    variant={canDraw ? 'tinted' : 'solid'}
                    isBusy={checkIn.isPending}
                    onPress={() => checkIn.mutate()}
                />
            ) : null}
            <Button
                label={isComplete ? 'Review the seeding' : 'Tick them off one by one'}
                variant="plain"
                onPress={() => onChangeTab('entrants')}
            />
        </>
    );
};
