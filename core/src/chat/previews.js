import { collapseWhitespace } from '../common/text.js';
import { getPlainText } from './mentions.js';

export const DELETED_MESSAGE_TEXT = 'This message was deleted';

const MAX_PREVIEW_LENGTH = 120;
const ATTACHMENT_LABELS = { image: 'Photo', document: 'Document' };

/** Returns one short line that stands for a message or a quote in lists and notices. */
export function getMessagePreview(message) {
    if (message.deletedAt) {
        return DELETED_MESSAGE_TEXT;
    }
    const characters = [...collapseWhitespace(getPlainText(message))];
    if (characters.length === 0) {
        return ATTACHMENT_LABELS[message.attachmentType] ?? 'Meetup';
    }
    const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
    return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}
