import { splitMentions } from '@sevenish/core/chat/mentions';
import { collapseWhitespace, foldText } from '@sevenish/core/common/text';
import { tokenize } from 'linkifyjs';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;
const LEADING_WORD_COUNT = 8;

const splitLinks = (text) =>
    tokenize(text).map((token) => {
        const url = token.isLink ? token.toHref('https') : '';
        return OPENABLE_URL_PATTERN.test(url) ? { text: token.toString(), url } : { text: token.toString() };
    });

/** Splits a message's body into `{ text }` segments. A mention also has `userId`, and a link has `url`. */
export const getTextSegments = (message) =>
    splitMentions(message).flatMap((segment) => (segment.userId ? [segment] : splitLinks(segment.text)));

/** Splits `text` into `{ text, isMatch }` words, from shortly before the first one that contains a word of `query`. */
export function getExcerptWords(text, query) {
    const queryWords = foldText(query).split(' ').filter(Boolean);
    const words = collapseWhitespace(text)
        .split(' ')
        .map((word) => ({
            text: `${word} `,
            isMatch: queryWords.some((queryWord) => foldText(word).includes(queryWord)),
        }));
    const startIndex = words.findIndex((word) => word.isMatch) - LEADING_WORD_COUNT;
    return startIndex > 0 ? [{ text: '…', isMatch: false }, ...words.slice(startIndex)] : words;
}
