import { collapseWhitespace, truncateText } from '../common/text.js';
import { getPlainText } from './mentions.js';

export const DELETED_MESSAGE_TEXT = 'This message was deleted';

const MAX_PREVIEW_LENGTH = 120;
const ATTACHMENT_LABELS = { image: 'Photo', document: 'Document' };

/** Returns one short line that stands for a message or a quote in lists and notices. */
export function getMessagePreview(message) {
    if (message.deletedAt) {
        return DELETED_MESSAGE_TEXT;
    }
    const text = collapseWhitespace(getPlainText(message));
    if (text === '') {
        return ATTACHMENT_LABELS[message.attachmentType] ?? 'Meetup';
    }
    const preview = truncateText(text, MAX_PREVIEW_LENGTH);
    return preview === text ? text : `${preview}…`;
}
