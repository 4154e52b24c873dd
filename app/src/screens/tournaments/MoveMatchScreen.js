import { QueryScreen } from '../../components/common/QueryScreen';
import { MoveMatchForm } from '../../components/tournaments/matches/MoveMatchForm';
import { TournamentQueryScreen } from '../../components/tournaments/TournamentQueryScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { tournamentQueries } from '../../services/tournamentService';

export const MoveMatchScreen = ({ route }) => {
    const { eventId, matchNumber } = route.params;
    const matchQuery = useApiQuery(tournamentQueries.match(eventId, matchNumber));
    const title = `Move match ${matchNumber}`;
    return (
        <TournamentQueryScreen title={title} route={route} isHostOnly>
            {(tournament) => (
                <QueryScreen title={title} query={matchQuery} waitsForRefetch>
                    {(match) => <MoveMatchForm tournament={tournament} match={match} />}
                </QueryScreen>
            )}
        </TournamentQueryScreen>
    );
};
