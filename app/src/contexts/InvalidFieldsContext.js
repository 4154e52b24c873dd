import { createContext } from 'react';

/** Holds `registerInvalidField(view)`, which returns a function that unregisters `view`. Null outside a FormScreen. */
export const InvalidFieldsContext = createContext(null);
