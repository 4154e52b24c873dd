import * as deferredComponents from '../../navigation/deferredComponents';

/** A phone has the whole bundle installed, so there is nothing to wait for. */
export const DeferredComponentsLoader = ({ children }) => children(deferredComponents);
