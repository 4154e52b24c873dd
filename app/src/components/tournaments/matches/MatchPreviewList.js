import { useApiList } from '../../../hooks/useApiList';
import { tournamentQueries } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { QueryView } from '../../common/QueryView';
import { MatchCard } from './MatchCard';

/** A titled list of the matches that pass `filter`, for a scrolling page. With `onShowAll` it does not load more. */
export const MatchPreviewList = ({ tournament, title, filter, onShowAll }) => {
    const query = useApiList(tournamentQueries.matches(tournament.eventId, filter));
    return (
        <Column gap={12}>
            <AppText role="heading" aria-level={2} variant="subtitle">
                {title}
            </AppText>
            <QueryView query={query}>
                {({ items }) =>
                    items.length > 0 ? (
                        items.map((match) => <MatchCard key={match.number} tournament={tournament} match={match} />)
                    ) : (
                        <AppText variant="small" color="quiet">
                            None at the moment.
                        </AppText>
                    )
                }
            </QueryView>
            {query.hasNextPage ? (
                <Button
                    label={onShowAll ? 'See the whole schedule' : 'Show more'}
                    variant="plain"
                    isCompact
                    isBusy={query.isFetchingNextPage}
                    onPress={onShowAll ?? (() => query.fetchNextPage())}
                />
            ) : null}
        </Column>
    );
};
