const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

const listWords = (displayName) => displayName.split(' ').filter((part) => LETTER_OR_DIGIT_PATTERN.test(part));

/** Returns the first word that holds a letter or digit, or all of `displayName` if no word does. */
export const getFirstName = (displayName) => listWords(displayName)[0] ?? displayName;

/** Returns the initials of the first and last word that hold a letter or digit, or "" if no word does. */
export function getInitials(displayName) {
    const initials = listWords(displayName).map((word) => word.match(LETTER_OR_DIGIT_PATTERN)[0]);
    const outerInitials = initials.length > 1 ? [initials[0], initials[initials.length - 1]] : initials;
    return outerInitials.join('').toUpperCase();
}
