import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { closeResults } from '../../../services/tournamentService';
import { Button } from '../../common/Button';
import { StepText } from './StepText';

export const ChampionStep = ({ tournament }) => {
    const close = useTournamentMutation(tournament, closeResults, { successMessage: 'Results closed.' });
    return (
        <>
            <StepText title="Every result is in" message="Scores can still be corrected until you close the results." />
            <Button
                label="Close the results"
                icon="lock-closed-outline"
                variant="tinted"
                isBusy={close.isPending}
                onPress={() => close.mutate()}
            />
        </>
    );
};
