import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The input component for TextField. A sheet supplies its own, which lifts the sheet above the keyboard. */
export const TextInputContext = createContext({ Input: TextInput });
