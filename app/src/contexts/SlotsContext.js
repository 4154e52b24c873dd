import { createContext, useContext } from 'react';

const NO_ENTRIES = [];

/** Lets a later feature add to an earlier feature's screen without that screen importing it. */
export const SlotsContext = createContext({});

/** Returns what the features declare under `slots[name]` in `navigation/features/`, in feature order. */
export const useSlotEntries = (name) => useContext(SlotsContext)[name] ?? NO_ENTRIES;
