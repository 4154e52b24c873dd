/**
 * Returns what a feature declared under `noticeKinds[kind]`:
 * `{ category, icon, isUrgent?, isDigested?, getText({ actorName, data, now }), getPath(data) }`.
 * The text is also a mail's subject, so it has no final full stop.
 * A path is a screen's URL below /app, such as "threads/<id>". A leading slash is optional.
 * The optional `expandData(context, dataList)` resolves to the data that those functions get, in the same order.
 */
export function getNoticeKind(context, kind) {
    const definition = context.registry.getEntries('noticeKinds')[kind];
    if (!definition) {
        throw new Error(`No feature declares noticeKinds["${kind}"]`);
    }
    return definition;
}

export const listMailedCategories = (context) =>
    Object.values(context.registry.getEntries('noticeKinds'))
        .filter(({ isUrgent, isDigested }) => isUrgent || isDigested)
        .map(({ category }) => category);
