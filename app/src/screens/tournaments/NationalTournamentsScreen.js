import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { NationalTournamentCard } from '../../components/tournaments/NationalTournamentCard';
import { useApiList } from '../../hooks/useApiList';
import { tournamentQueries } from '../../services/tournamentService';

export const NationalTournamentsScreen = ({ navigation }) => {
    const query = useApiList(tournamentQueries.national);
    return (
        <Screen title="Nationals">
            <QueryList
                query={query}
                renderItem={(event) => <NationalTournamentCard event={event} />}
                empty={
                    <EmptyState
                        icon="trophy-outline"
                        title="None open right now"
                        message="National tournaments in your country appear here, however far away they are."
                        action={{
                            label: 'Host a tournament',
                            icon: 'add',
                            onPress: () => navigation.navigate('CreateEvent', { format: 'tournament' }),
                        }}
                    />
                }
            />
        </Screen>
    );
};
