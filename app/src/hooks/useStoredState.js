import { useCallback, useEffect, useState } from 'react';
import { memberStorage } from '../services/storage';

/** Like useState, but remembered under `key`. Returns `[value, setValue, isLoaded]`. */
export function useStoredState(key, defaultValue, storage = memberStorage) {
    const [entry, setEntry] = useState(null);

    useEffect(() => {
        // A value set while the load was pending is newer than the stored one.
        const applyLoadedValue = (value) => setEntry((current) => (current?.key === key ? current : { key, value }));
        storage.load(key).then(applyLoadedValue, () => applyLoadedValue(null));
    }, [key, storage]);

    const setValue = useCallback(
        (value) => {
            setEntry({ key, value });
            return storage.save(key, value);
        },
        [key, storage],
    );

    const isLoaded = entry?.key === key;
    return [(isLoaded ? entry.value : null) ?? defaultValue, setValue, isLoaded];
}
