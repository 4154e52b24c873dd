import { groupQueries } from '../../services/groupService';
import { useApiQuery } from '../useApiQuery';
import { useLiveResource } from '../useLiveResource';

/** Reads a group and keeps it, and its member lists, up to date. */
export function useGroup(groupId) {
    useLiveResource('groups', groupId);
    return useApiQuery(groupQueries.group(groupId));
}
