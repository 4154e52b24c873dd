/**
 * Returns what a feature declared under `noticeKinds[kind]`:
 * `{ category, icon, isUrgent?, isDigested?, getText({ actorName, data, now }), getPath(data) }`.
 */
export function getNoticeKind(context, kind) {
    const definition = context.registry.getEntries('noticeKinds')[kind];
    if (!definition) {
        throw new Error(`No feature declares noticeKinds["${kind}"]`);
    }
    return definition;
}

function listCategories(context, predicate) {
    const definitions = Object.values(context.registry.getEntries('noticeKinds'));
    return [...new Set(definitions.filter(predicate).map((definition) => definition.category))];
}

export const listDigestedCategories = (context) => listCategories(context, ({ isDigested }) => isDigested);

export const listMailedCategories = (context) =>
    listCategories(context, ({ isUrgent, isDigested }) => isUrgent || isDigested);
