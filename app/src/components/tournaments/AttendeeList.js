import { MAX_ENTRANT_NAME_LENGTH } from '@sevenish/core/tournaments/inputSchemas';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiList } from '../../hooks/useApiList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { tournamentQueries } from '../../services/tournamentService';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';

/** A searchable list of the people who are going, for a sheet. `renderPerson` returns a keyed row. */
export const AttendeeList = ({ tournament, withoutTeam = false, emptyMessage, renderPerson }) => {
    const [searchText, setSearchText] = useState('');
    const searchQuery = useDebouncedValue(searchText);
    const request = tournamentQueries.attendees(tournament.eventId, { query: searchQuery, withoutTeam });
    const query = useApiList(request, { placeholderData: keepPreviousData });
    return (
        <>
            <SearchField
                label="Search people going"
                value={searchText}
                onChange={setSearchText}
                maxLength={MAX_ENTRANT_NAME_LENGTH}
            />
            <QueryView query={query}>
                {({ items }) =>
                    items.length > 0 ? (
                        <Column gap={4}>{items.map(renderPerson)}</Column>
                    ) : (
                        <Banner
                            icon="people-outline"
                            color="quiet"
                            message={searchQuery ? 'Nobody has that name.' : emptyMessage}
                        />
                    )
                }
            </QueryView>
            {query.hasNextPage ? (
                <Button
                    label="Show more"
                    variant="plain"
                    isBusy={query.isFetchingNextPage}
                    onPress={() => query.fetchNextPage()}
                />
            ) : null}
        </>
    );
};
