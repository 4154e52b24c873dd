import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { HistoryRow } from '../../components/tournaments/HistoryRow';
import { useApiList } from '../../hooks/useApiList';
import { useLiveResource } from '../../hooks/useLiveResource';
import { tournamentQueries } from '../../services/tournamentService';

export const TournamentHistoryScreen = ({ route }) => {
    const { eventId } = route.params;
    useLiveResource('events', eventId);
    const query = useApiList(tournamentQueries.history(eventId));
    return (
        <Screen title="History">
            <QueryList
                query={query}
                keyExtractor={(entry) => `${entry.id}`}
                renderItem={(entry) => (
                    <Card>
                        <HistoryRow entry={entry} />
                    </Card>
                )}
                empty={
                    <EmptyState
                        icon="time-outline"
                        title="Nothing yet"
                        message="From the draw on, every result and change is listed here with who made it."
                    />
                }
                tabIndex={0}
            />
        </Screen>
    );
};
