const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

/** Returns a comparison key that ignores case, accents and spacing. */
export const foldText = (text) =>
    collapseWhitespace(text).normalize('NFKD').replace(LATIN_DIACRITICS, '').toLowerCase();

/** Cuts between code points, because half of a surrogate pair is not valid text. */
export const truncateText = (text, maxLength) => [...text].slice(0, maxLength).join('');

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/**
 * Keeps right-to-left `text` from reordering the English sentence around it, with a left-to-right mark (U+200E)
 * and a bidirectional isolate (U+2068 to U+2069). Other text is returned unchanged.
 */
export const isolateRightToLeft = (text) => (RIGHT_TO_LEFT_LETTER.test(text) ? `\u200e\u2068${text}\u2069` : text);

export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
