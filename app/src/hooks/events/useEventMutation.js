import { EVENT_PATHS } from '../../services/eventService';
import { useApiMutation } from '../useApiMutation';

export const useEventMutation = (write, options) => useApiMutation(write, { invalidates: EVENT_PATHS, ...options });
