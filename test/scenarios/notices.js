import { sendNotice } from '@sevenish/server/notices/sendNotice';
import { runInTransaction } from '@sevenish/server/platform/database/transactions';

/** Returns the member's newest notices, all of them or those of `kind`. */
export async function listNotices(member, kind) {
    const { items } = await member.get('/notices', { limit: 100 });
    return items.filter((notice) => kind === undefined || notice.kind === kind);
}

/** Declares a kind on `server` whose text is `data.text`, with "{actor}" replaced, and returns its name. */
function declareTestKind(server, { category = 'groups', isUrgent, isDigested, expandData }) {
    const kind = ['test', category, isUrgent && 'urgent', isDigested && 'digested'].filter(Boolean).join('.');
    server.context.registry.getEntries('noticeKinds')[kind] = {
        category,
        icon: 'people',
        isUrgent,
        isDigested,
        expandData,
        getText: ({ actorName, data }) => data.text.replace('{actor}', actorName),
        getPath: (data) => data.path,
    };
    return kind;
}

/** Sends `recipients` a notice that depends on no other feature. Other `options` go to declareTestKind. */
export function sendTestNotice(server, recipients, options = {}) {
    const { actor, text = 'Something happened', path = 'settings/notices', collapseKey, skipIfUnread } = options;
    return runInTransaction(server.context, (tx) =>
        sendNotice(tx, {
            userIds: recipients.map((recipient) => recipient.id),
            kind: declareTestKind(server, options),
            actorId: actor?.id,
            data: { text, path },
            collapseKey,
            skipIfUnread,
        }),
    );
}

export const muteCategory = (member, category, channel) =>
    member.patch('/notice-settings', { category, channel, isEnabled: false });
