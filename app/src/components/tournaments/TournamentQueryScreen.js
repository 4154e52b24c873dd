import { useTournament } from '../../hooks/tournaments/useTournament';
import { isAwaitingRefetch, QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { HostsOnlyState } from '../events/HostsOnlyState';

/** Loads the tournament of `route` for a screen whose `children(tournament)` render their own frame. */
export const TournamentQueryScreen = ({ title, route, isHostOnly = false, waitsForRefetch = false, children }) => {
    const query = useTournament(route.params.eventId);
    const isWaiting = waitsForRefetch && isAwaitingRefetch(query);
    const isAvailable = query.data !== undefined && !isWaiting && query.error?.status !== 404;
    if (isAvailable && (query.data.isHost || !isHostOnly)) {
        return children(query.data);
    }
    return (
        <Screen title={title}>
            <QueryView query={query} waitsForRefetch={waitsForRefetch}>
                {() => <HostsOnlyState />}
            </QueryView>
        </Screen>
    );
};
