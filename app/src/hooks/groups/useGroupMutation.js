import { GROUPS_PATH } from '../../services/groupService';
import { useApiMutation } from '../useApiMutation';

/** A useApiMutation that refetches every group and list of groups. */
export const useGroupMutation = (write, options) => useApiMutation(write, { invalidates: [GROUPS_PATH], ...options });
