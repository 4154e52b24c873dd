import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { selectNearestRows } from './nearestRows.js';

export async function listGroupItems(context, search) {
    const rows = await selectNearestRows(context, 'groups', search)
        .select(['name as title', 'areaLabel as locationLabel', 'type as groupType', 'memberCount', 'coverFileId'])
        .where('closedAt', 'is', null)
        .$if(Boolean(search.groupType), (builder) => builder.where('type', '=', search.groupType))
        .execute();
    return rows.map((row) => ({ ...row, kind: 'group', coverUrl: getFileUrl(row.coverFileId) }));
}
