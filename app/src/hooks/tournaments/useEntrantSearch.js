import { foldText } from '@sevenish/core/common/text';
import { useState } from 'react';
import { tournamentQueries } from '../../services/tournamentService';
import { useApiList } from '../useApiList';

/** Loads the entrants and filters them by `searchText`, ignoring case and accents. */
export function useEntrantSearch({ eventId }, options) {
    const query = useApiList(tournamentQueries.entrants(eventId), options);
    const [searchText, setSearchText] = useState('');
    const searchKey = foldText(searchText);
    const entrants = (query.data?.items ?? []).filter(
        (entrant) => searchKey === '' || foldText(entrant.name).includes(searchKey),
    );
    return { query, entrants, searchText, setSearchText };
}
