import { usePlatform } from '../contexts/PlatformContext';
import { useApiMutation } from './useApiMutation';

/** `mutate({ path, name, mimeType })` downloads an API path and opens the share sheet, or saves it in a browser. */
export const useShareFile = () => useApiMutation(usePlatform().shareFile);
