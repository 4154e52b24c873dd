import { createContext, useContext } from 'react';

export const MeContext = createContext(null);

/** Returns the signed-in member's own record (ownUserSchema), or null when signed out. */
export const useMe = () => useContext(MeContext);
