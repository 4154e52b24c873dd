import { loadPersonLookup } from '../accounts/users.js';
import { getNoticeKind } from './noticeKinds.js';

/** Converts rows of `notices` to noticeSchema. Text is rendered on read, so no member's name is stored. */
export async function presentNotices(context, rows) {
    const getPerson = await loadPersonLookup(context, rows.map((row) => row.actorId).filter(Boolean));
    const now = context.clock.getNow();
    return rows.map(({ id, kind, actorId, data, readAt, createdAt }) => {
        const { category, icon, isUrgent = false, getText, getPath } = getNoticeKind(context, kind);
        const actor = getPerson(actorId);
        return {
            id,
            kind,
            category,
            icon,
            text: getText({ actorName: actor.displayName, data, now }),
            path: getPath(data),
            actor: actor.id ? actor : null,
            isUrgent,
            isRead: Boolean(readAt),
            createdAt,
        };
    });
}
