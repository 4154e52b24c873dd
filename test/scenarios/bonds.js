export { createBond } from '@sevenish/dev/client/bonds';
