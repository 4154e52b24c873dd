import { commonRefusals } from '@sevenish/core/common/refusals';
import { cuss } from 'cuss';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import {
    ALLOWED_NAMES,
    ALLOWED_PHRASES,
    IGNORED_CUSS_TERMS,
    OFFENSIVE_PREFIXES,
    OFFENSIVE_SUFFIXES,
    UNAMBIGUOUS_STEMS,
} from './wordFilterTerms.js';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Matches any of `terms` as a whole word, singular or plural. */
const buildWordPattern = (terms, flags) => new RegExp(`(?<![\\p{L}\\d])(?:${terms.join('|')})s?(?![\\p{L}\\d])`, flags);

const ALLOWED_NAME_PATTERN = buildWordPattern(ALLOWED_NAMES, 'gu');
const ALLOWED_PHRASE_PATTERN = buildWordPattern(ALLOWED_PHRASES, 'giu');
const UNAMBIGUOUS_STEM_PATTERN = new RegExp(UNAMBIGUOUS_STEMS.join('|'), 'i');
const WORD_START_PATTERN = new RegExp(`(?<!\\p{L})(?:${OFFENSIVE_PREFIXES.join('|')})?$`, 'iu');
// Starts at the last character of a match, which may be repeated.
const WORD_END_PATTERN = new RegExp(`^(.)\\1*(?:${OFFENSIVE_SUFFIXES.join('|')})?s?(?!\\p{L})`, 'iu');
// Longer than any prefix, so that the character before the prefix is tested too.
const LOOKBEHIND_LENGTH = 10;

// The highest of the ratings 0 to 2 in cuss: "likely a profanity".
const LIKELY_PROFANE_RATING = 2;
const IGNORED_CUSS_TERM_PATTERN = new RegExp(`^(?:${IGNORED_CUSS_TERMS.join('|')})s?$`);
// cuss adds the slurs that obscenity lacks. They count only as spelt, since many are one letter from a name.
const CUSS_TERMS = new Set(
    Object.keys(cuss).filter((term) => cuss[term] === LIKELY_PROFANE_RATING && !IGNORED_CUSS_TERM_PATTERN.test(term)),
);

function hasCussTerm(text) {
    const words = text.toLowerCase().split(/[^\p{L}\p{M}\d]+/u);
    return words.some((word, index) => CUSS_TERMS.has(word) || CUSS_TERMS.has(`${word} ${words[index + 1]}`));
}

/** obscenity also matches inside words such as "Penistone", so a match counts only as a whole, inflected word. */
function isWholeWord(text, { startIndex, endIndex }) {
    const precedingText = text.slice(Math.max(0, startIndex - LOOKBEHIND_LENGTH), startIndex);
    return WORD_START_PATTERN.test(precedingText) && WORD_END_PATTERN.test(text.slice(endIndex));
}

export function isOffensive(text) {
    if (!text) {
        return false;
    }
    const checkedText = text.replace(ALLOWED_NAME_PATTERN, ' ').replace(ALLOWED_PHRASE_PATTERN, ' ');
    return (
        UNAMBIGUOUS_STEM_PATTERN.test(checkedText) ||
        hasCussTerm(checkedText) ||
        matcher.getAllMatches(checkedText).some((match) => isWholeWord(checkedText, match))
    );
}

/** Refuses offensive words in text that strangers can read. Null and undefined `texts` are skipped. */
export function assertAcceptableText(...texts) {
    if (texts.some(isOffensive)) {
        throw commonRefusals.invalidInput('Please reword that: other people can see it.');
    }
}
