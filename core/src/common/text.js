const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

export const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

/** Returns a comparison key that ignores case, accents and spacing. */
export const foldText = (text) =>
    collapseWhitespace(text).normalize('NFKD').replace(LATIN_DIACRITICS, '').toLowerCase();

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
