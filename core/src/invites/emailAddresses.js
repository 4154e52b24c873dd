import { emailSchema } from '../accounts/schemas.js';

const SEPARATOR_PATTERN = /[\s,;:|/<>()[\]"“”、•]+/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const OUTER_PUNCTUATION_PATTERN = /^['*.-]{1,3}|['*.!?]{1,3}$/g;
const DOMAIN_ENDING_PATTERN = /\.(com|org|net|edu|co\.[a-z]{2})$/;

function splitIntoWords(text) {
    return text
        .normalize('NFKC')
        .replace(INVISIBLE_CHARACTER_PATTERN, '')
        .replace(/[‘’]/g, "'")
        .toLowerCase()
        .split(SEPARATOR_PATTERN)
        .map((word) => word.replace(OUTER_PUNCTUATION_PATTERN, ''));
}

const resemblesAddress = (word) => word.includes('@') || DOMAIN_ENDING_PATTERN.test(word);

const isValidAddress = (word) => emailSchema.safeParse(word).success;

/**
 * Extracts the distinct `addresses` from `text` pasted from a mail client, a spreadsheet or a note. Names and
 * headings are skipped. A word that resembles an address but is not a valid one is returned in `invalidWords`.
 */
export function parseEmailAddresses(text) {
    const words = [...new Set(splitIntoWords(text).filter(resemblesAddress))];
    return { addresses: words.filter(isValidAddress), invalidWords: words.filter((word) => !isValidAddress(word)) };
}
