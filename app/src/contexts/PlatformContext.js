import { createContext, useContext } from 'react';

/**
 * The external parts that an entry point passes to createApp: everything in `platform/phone/index.js` or
 * its browser counterpart, plus `apiUrl`, `crashReporter`, and the optional `pushService` and `SignInFooter`.
 */
export const PlatformContext = createContext(null);

export const usePlatform = () => useContext(PlatformContext);
