import { capitalize } from '@sevenish/core/common/text';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { EntrantDetails } from '../../components/tournaments/entrants/EntrantDetails';
import { getEntrantNoun } from '../../components/tournaments/tournamentTexts';
import { useTournament } from '../../hooks/tournaments/useTournament';
import { useApiQuery } from '../../hooks/useApiQuery';
import { tournamentQueries } from '../../services/tournamentService';

export const EntrantScreen = ({ route }) => {
    const { eventId, entrantId } = route.params;
    const tournamentQuery = useTournament(eventId);
    const entrantQuery = useApiQuery(tournamentQueries.entrant(eventId, entrantId));
    return (
        <Screen title={tournamentQuery.data ? capitalize(getEntrantNoun(tournamentQuery.data)) : 'Entry'}>
            <QueryView query={tournamentQuery}>
                {(tournament) => (
                    <QueryView query={entrantQuery}>
                        {(entrant) => <EntrantDetails tournament={tournament} entrant={entrant} />}
                    </QueryView>
                )}
            </QueryView>
        </Screen>
    );
};
