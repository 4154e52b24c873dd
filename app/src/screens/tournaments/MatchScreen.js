import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { MatchDetails } from '../../components/tournaments/matches/MatchDetails';
import { useTournament } from '../../hooks/tournaments/useTournament';
import { useApiQuery } from '../../hooks/useApiQuery';
import { tournamentQueries } from '../../services/tournamentService';

export const MatchScreen = ({ route }) => {
    const { eventId, matchNumber } = route.params;
    const tournamentQuery = useTournament(eventId);
    const matchQuery = useApiQuery(tournamentQueries.match(eventId, matchNumber));
    return (
        <Screen title={`Match ${matchNumber}`}>
            <QueryView query={tournamentQuery}>
                {(tournament) => (
                    <QueryView query={matchQuery} waitsForRefetch>
                        {(match) => (
                            <MatchDetails key={`${eventId} ${match.number}`} tournament={tournament} match={match} />
                        )}
                    </QueryView>
                )}
            </QueryView>
        </Screen>
    );
};
