import { useEntrantSearch } from '../../../hooks/tournaments/useEntrantSearch';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { changeEntrant } from '../../../services/tournamentService';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { SearchField } from '../../common/SearchField';
import { getEntrantNoun } from '../tournamentTexts';
import { EntrantRow } from './EntrantRow';
import { EntrantTools } from './EntrantTools';

const MIN_ENTRANT_COUNT_FOR_SEARCH = 12;

export const EntrantsTab = ({ tournament }) => {
    const { query, entrants, searchText, setSearchText } = useEntrantSearch(tournament);
    const checkIn = useTournamentMutation(tournament, changeEntrant);
    const isSearchable = searchText !== '' || query.data?.items.length >= MIN_ENTRANT_COUNT_FOR_SEARCH;
    const noun = getEntrantNoun(tournament);
    return (
        <QueryList
            query={query}
            items={entrants}
            renderItem={(entrant) => (
                <EntrantRow
                    tournament={tournament}
                    entrant={entrant}
                    onChangeCheckIn={(isCheckedIn) => checkIn.mutate({ entrantId: entrant.id, isCheckedIn })}
                />
            )}
            header={
                <Column gap={12}>
                    {tournament.isHost && tournament.acceptsEntries ? <EntrantTools tournament={tournament} /> : null}
                    {isSearchable ? (
                        <SearchField label={`Search ${noun}s`} value={searchText} onChange={setSearchText} />
                    ) : null}
                </Column>
            }
            empty={
                searchText ? (
                    <EmptyState
                        icon="search-outline"
                        title={`No ${noun} has that name`}
                        message="Check the spelling, or try part of the name."
                    />
                ) : (
                    <EmptyState
                        icon="people-outline"
                        title="No entries yet"
                        message={
                            tournament.isHost
                                ? 'Invite people to the event, or paste a list of names.'
                                : 'Be the first: enter from the Overview.'
                        }
                    />
                )
            }
        />
    );
};
