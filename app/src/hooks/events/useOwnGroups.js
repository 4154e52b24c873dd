import { GROUPS_PATH } from '../../services/groupService';
import { useApiQuery } from '../useApiQuery';

const OWN_GROUPS_REQUEST = { path: GROUPS_PATH, params: { limit: 100 } };

/** Returns the groups in which the member is active, or an empty list while they load. */
export function useOwnGroups() {
    const groups = useApiQuery(OWN_GROUPS_REQUEST).data?.items ?? [];
    return groups.filter((group) => group.role);
}
