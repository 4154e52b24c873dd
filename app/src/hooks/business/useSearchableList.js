import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiList } from '../useApiList';
import { useDebouncedValue } from '../useDebouncedValue';

const MAX_SEARCH_LENGTH = 100;

/** Reads the list `getRequest(searchText)`. `searchProps` go to a SearchField. */
export function useSearchableList(getRequest, options) {
    const [typedText, setTypedText] = useState('');
    const searchText = useDebouncedValue(typedText.trim());
    const query = useApiList(getRequest(searchText), { placeholderData: keepPreviousData, ...options });
    return {
        query,
        isSearching: searchText !== '',
        searchProps: { value: typedText, onChange: setTypedText, maxLength: MAX_SEARCH_LENGTH },
    };
}
