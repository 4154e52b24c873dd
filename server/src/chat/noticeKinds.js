import { getMessagePreview } from '@sevenish/core/chat/previews';
import { isAnyOf } from '../platform/database/expressions.js';
import { createMessagePresenter, selectMessages } from './presentMessages.js';

// One text serves every recipient of a notice, so it names only those whom every member may see.
const ANY_MEMBER = { userId: null, isModerator: false };

/** A notice stores ids only. Its text is read from the message, so it follows edits, deletions and erasure. */
async function addMessagePreviews(context, dataList) {
    const messageIds = dataList.map((data) => data.messageId);
    const rows = await selectMessages(context)
        .innerJoin('threads', 'threads.id', 'messages.threadId')
        .select('threads.title')
        .where(isAnyOf('messages.id', messageIds))
        .execute();
    const { present } = await createMessagePresenter(context, rows);
    const detailsById = new Map(
        rows.map((row) => [
            row.id,
            { title: row.title, preview: row.deletedAt ? null : getMessagePreview(present(row, ANY_MEMBER)) },
        ]),
    );
    return dataList.map((data) => ({ ...data, ...detailsById.get(data.messageId) }));
}

const formatLocation = ({ title }) => (title ? ` in ${title}` : '');

const SHARED_FIELDS = {
    category: 'messages',
    isDigested: true,
    expandData: addMessagePreviews,
    getPath: ({ threadId }) => `threads/${threadId}`,
};

export const chatNoticeKinds = {
    'chat.message': {
        ...SHARED_FIELDS,
        icon: 'chatbubble',
        getText: ({ actorName, data }) =>
            data.preview
                ? `${actorName}${formatLocation(data)}: ${data.preview}`
                : `${actorName} sent a message${formatLocation(data)}`,
    },
    'chat.mention': {
        ...SHARED_FIELDS,
        icon: 'at',
        getText: ({ actorName, data }) =>
            `${actorName} mentioned you${formatLocation(data)}${data.preview ? `: ${data.preview}` : ''}`,
    },
};
