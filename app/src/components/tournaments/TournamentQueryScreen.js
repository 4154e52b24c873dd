import { useTournament } from '../../hooks/tournaments/useTournament';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';

/** Loads the tournament of `route` for a screen whose `children(tournament)` render their own frame. */
export const TournamentQueryScreen = ({ title, route, isHostOnly = false, children }) => {
    const query = useTournament(route.params.eventId);
    const isAvailable = query.data !== undefined && query.error?.status !== 404;
    if (isAvailable && (query.data.isHost || !isHostOnly)) {
        return children(query.data);
    }
    return (
        <Screen title={title}>
            <QueryView query={query}>
                {() => (
                    <EmptyState
                        icon="lock-closed-outline"
                        title="For hosts only"
                        message="Only a host of this tournament can change this."
                    />
                )}
            </QueryView>
        </Screen>
    );
};
