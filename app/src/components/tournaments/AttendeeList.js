import { useSearchableList } from '../../hooks/useSearchableList';
import { tournamentQueries } from '../../services/tournamentService';
import { Banner } from '../common/Banner';
import { Column } from '../common/Column';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { ShowMoreButton } from '../common/ShowMoreButton';

/** A searchable list of the people who are going, for a sheet. `renderPerson` returns a keyed row. */
export const AttendeeList = ({ tournament, withoutTeam = false, emptyMessage, renderPerson }) => {
    const { query, isSearching, searchProps } = useSearchableList((searchQuery) =>
        tournamentQueries.attendees(tournament.eventId, { query: searchQuery, withoutTeam }),
    );
    return (
        <>
            <SearchField label="Search people going" {...searchProps} />
            <QueryView query={query}>
                {({ items }) =>
                    items.length > 0 ? (
                        <Column gap={4}>{items.map(renderPerson)}</Column>
                    ) : (
                        <Banner
                            icon="people-outline"
                            color="quiet"
                            message={isSearching ? 'Nobody has that name.' : emptyMessage}
                        />
                    )
                }
            </QueryView>
            <ShowMoreButton query={query} />
        </>
    );
};
