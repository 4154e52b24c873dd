import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

/** Holds the text of a SearchField, which takes `searchProps`. `searchQuery` is that text, trimmed and debounced. */
export function useSearch() {
    const [text, setText] = useState('');
    return { searchQuery: useDebouncedValue(text.trim()), searchProps: { value: text, onChange: setText } };
}
