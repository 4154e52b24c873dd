import { collapseWhitespace, foldText } from '@sevenish/core/common/text';
import { COUNTRY_ALIASES, TOWN_ALIASES } from './aliases.js';
import { getGazetteer } from './gazetteer.js';
import { getRegionLabel } from './presentTowns.js';

const MAX_RESULT_COUNT = 8;

// A match's score is its population times one of these, so "york" ranks York above New York City.
const MATCH_WEIGHTS = { wholeName: 30, namePrefix: 1, laterWord: 0.1 };
// GeoNames records a population of 0 where it is unknown.
const MIN_SCORED_POPULATION = 1000;

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ı: 'i', ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };
const WORD_ABBREVIATIONS = { saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft' };
const ABBREVIATED_WORD_PATTERN = new RegExp(`\\b(${Object.keys(WORD_ABBREVIATIONS).join('|')})(?= )`, 'g');

let searchEntries = null;

/** Normalizes `text`. Every word of the key follows a space, so `includes` matches only at word starts. */
function toSearchKey(text) {
    const words = foldText(text)
        .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
        .replace(/['‘’ʻ`]|(?<=\b\p{L})\./gu, '')
        .replace(/[^\p{L}\p{N}]+/gu, ' ');
    return ` ${collapseWhitespace(words).replace(ABBREVIATED_WORD_PATTERN, (word) => WORD_ABBREVIATIONS[word])}`;
}

const splitKey = (key) => key.match(/ \S+/g) ?? [];

function buildSearchEntries() {
    const regionKeys = new Map();
    return getGazetteer().towns.flatMap((town) => {
        const regionCodes = `${town.country} ${town.regionCode}`;
        if (!regionKeys.has(regionCodes)) {
            const regionText = [regionCodes, getRegionLabel(town), COUNTRY_ALIASES[town.country]].join(' ');
            regionKeys.set(regionCodes, toSearchKey(regionText));
        }
        const names = [town.name, TOWN_ALIASES[`${town.country}:${town.name}`]].filter(Boolean);
        return names.map((name) => ({ town, nameKey: toSearchKey(name), regionKey: regionKeys.get(regionCodes) }));
    });
}

/** Builds the index, and the gazetteer that it needs, on the first call. */
export function loadTownSearchIndex() {
    searchEntries ??= buildSearchEntries();
    return searchEntries;
}

function getMatchWeight(nameKey, queryKey) {
    if (nameKey === queryKey) {
        return MATCH_WEIGHTS.wholeName;
    }
    return nameKey.startsWith(queryKey) ? MATCH_WEIGHTS.namePrefix : MATCH_WEIGHTS.laterWord;
}

function rankMatches(entries, queryKey) {
    const rankedTowns = entries
        .map(({ town, nameKey }) => ({
            town,
            score: Math.max(town.population, MIN_SCORED_POPULATION) * getMatchWeight(nameKey, queryKey),
        }))
        .sort((left, right) => right.score - left.score)
        .map(({ town }) => town);
    return [...new Set(rankedTowns)].slice(0, MAX_RESULT_COUNT);
}

/** Reads `text` as a name followed by an optional region or country, and tries the longest name first. */
function findMatches(text) {
    const words = splitKey(toSearchKey(text));
    if (words.length === 0) {
        return [];
    }
    const candidates = loadTownSearchIndex().filter(({ nameKey }) => nameKey.includes(words[0]));
    for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
        const queryKey = words.slice(0, nameWordCount).join('');
        const regionWords = words.slice(nameWordCount);
        const matches = candidates.filter(
            ({ nameKey, regionKey }) =>
                nameKey.includes(queryKey) && regionWords.every((word) => regionKey.includes(word)),
        );
        if (matches.length > 0) {
            return rankMatches(matches, queryKey);
        }
    }
    return [];
}

/** Returns the best matches for a full or partial `query` such as "bris", "Bristol, UK" or "portland or". */
export function searchTowns(query) {
    const matches = findMatches(query);
    // The gazetteer has no counties or postcodes, so "Bath, Somerset" matches by its first part alone.
    return matches.length === 0 && query.includes(',') ? findMatches(query.split(',')[0]) : matches;
}
