import { useSyncExternalStore } from 'react';

/** Subscribes to one of the chat engine's stores. `getValue` must return the same value for the same state. */
export const useStoreValue = (store, getValue = () => store.state) => useSyncExternalStore(store.subscribe, getValue);
