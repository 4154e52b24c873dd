import { useEffect } from 'react';
import { memberStorage } from '../../services/storage';

const STORAGE_KEY = 'setupDraft';

// The home is left out, because its exact point is never stored.
const pickDraft = ({ homePoint, cityLabel, ...draft }) => draft;

/** Keeps the setup `form`'s entries across a restart of the app. */
export function useSetupDraft({ getValues, reset, subscribe }) {
    useEffect(() => {
        memberStorage.load(STORAGE_KEY).then((draft) => draft && reset({ ...getValues(), ...draft }));
        const unsubscribe = subscribe({
            formState: { values: true },
            callback: ({ values }) => memberStorage.save(STORAGE_KEY, pickDraft(values)),
        });
        return () => {
            unsubscribe();
            memberStorage.remove(STORAGE_KEY);
        };
    }, [getValues, reset, subscribe]);
}
