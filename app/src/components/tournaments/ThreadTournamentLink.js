import { useOpenTournamentScreen } from '../../hooks/tournaments/useOpenTournamentScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { tournamentQueries } from '../../services/tournamentService';
import { Button } from '../common/Button';
import { NotEnteredBanner } from './NotEnteredBanner';
import { canEnter } from './tournamentRights';

/** The tournament's part of its event's card in a thread. */
export const ThreadTournamentLink = ({ event }) => {
    const isTournament = event.format === 'tournament';
    const { data: tournament } = useApiQuery(tournamentQueries.tournament(event.id), { enabled: isTournament });
    const openScreen = useOpenTournamentScreen({ eventId: event.id });
    if (!tournament) {
        return null;
    }
    return (
        <>
            <NotEnteredBanner event={event} tournament={tournament} />
            <Button
                label={canEnter(tournament) ? 'Go to the entries' : 'Open the tournament'}
                icon="trophy-outline"
                variant="tinted"
                isCompact
                onPress={() => openScreen('Tournament')}
            />
        </>
    );
};
