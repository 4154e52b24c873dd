import { isolateRightToLeft } from '@sevenish/core/common/text';
import { loadPersonLookup } from '../accounts/users.js';
import { getNoticeKind } from './noticeKinds.js';

const keepData = (context, dataList) => dataList;

/** Returns a map from each row to its expanded data, calling each kind's `expandData` once. */
async function loadDataByRow(context, rows) {
    const dataByRow = new Map();
    for (const kind of new Set(rows.map((row) => row.kind))) {
        const { expandData = keepData } = getNoticeKind(context, kind);
        const kindRows = rows.filter((row) => row.kind === kind);
        const storedDataList = kindRows.map((row) => row.data);
        const expandedDataList = await expandData(context, storedDataList);
        kindRows.forEach((row, index) => dataByRow.set(row, expandedDataList[index]));
    }
    return dataByRow;
}

/** Converts rows of `notices` to noticeSchema. Text is rendered on read, so no member's name is stored. */
export async function presentNotices(context, rows) {
    const getPerson = await loadPersonLookup(context, rows.map((row) => row.actorId).filter(Boolean));
    const dataByRow = await loadDataByRow(context, rows);
    const now = context.clock.getNow();
    return rows.map((row) => {
        const { id, kind, actorId, readAt, createdAt } = row;
        const data = { ...dataByRow.get(row), viewerTimeZone: row.viewerTimeZone };
        const { category, icon, isUrgent = false, getText, getPath } = getNoticeKind(context, kind);
        const actor = getPerson(actorId);
        return {
            id,
            kind,
            category,
            icon,
            text: getText({ actorName: isolateRightToLeft(actor.displayName), data, now }),
            path: getPath(data),
            actor: actor.id ? actor : null,
            isUrgent,
            isRead: Boolean(readAt),
            createdAt,
        };
    });
}
