import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { enterTournament } from '../../../services/tournamentService';
import { FreePlayersSheet } from './FreePlayersSheet';

/** Lets a host enter attendees as individual players. */
export const EnterAttendeesSheet = ({ tournament, isOpen, onClose }) => {
    const enter = useTournamentMutation(tournament, enterTournament);
    return (
        <FreePlayersSheet
            title="Going, but not entered"
            tournament={tournament}
            isOpen={isOpen}
            onClose={onClose}
            isBusy={enter.isPending}
            onAdd={(userId) => enter.mutate({ userId })}
        />
    );
};
