import { toMentionToken } from '@sevenish/core/chat/mentions';

// An "@" at the start of a word, followed by up to two words of a name.
const OPEN_MENTION_PATTERN = /(?:^|\s)@((?:[^\s@]{1,20}(?: [^\s@]{1,20})?)?)$/;

/** Returns where the edit from `previousText` to `text` ended. Selection events would arrive too late on iOS. */
function getCaretIndex(previousText, text) {
    const sharedLength = Math.min(previousText.length, text.length);
    let prefixLength = 0;
    while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) {
        prefixLength += 1;
    }
    let suffixLength = 0;
    while (
        prefixLength + suffixLength < sharedLength &&
        previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
    ) {
        suffixLength += 1;
    }
    return text.length - suffixLength;
}

/** Returns `{ query, startIndex, endIndex }` of the mention that is being typed, or null. */
export function findOpenMention(previousText, text) {
    const endIndex = getCaretIndex(previousText, text);
    const query = text.slice(0, endIndex).match(OPEN_MENTION_PATTERN)?.[1];
    return query === undefined ? null : { query, startIndex: endIndex - query.length - 1, endIndex };
}

export const completeMention = (text, { startIndex, endIndex }, person) =>
    `${text.slice(0, startIndex)}@${person.displayName} ${text.slice(endIndex).replace(/^ /, '')}`;

const isLetter = (character = '') => character.toLowerCase() !== character.toUpperCase();

/** Converts typed text to a message body, by replacing "@Name" with the token of each of `mentions`. */
export function encodeMentions({ text, mentions }) {
    // The longest name goes first, so that "@Ana Lee" is not read as "@Ana".
    const people = [...mentions].sort((left, right) => right.displayName.length - left.displayName.length);
    const encodePerson = (body, person) =>
        body.replaceAll(`@${person.displayName}`, (match, index) =>
            isLetter(body[index + match.length]) ? match : toMentionToken(person.id),
        );
    return people.reduce(encodePerson, text.trim());
}
