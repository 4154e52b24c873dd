import { scanHobby } from './scanHobby.js';

const WIDENING_RADII_METERS = [2000, 8000];
// A page of neighbours who share more hobbies than this is too unlikely to be worth the extra queries.
const MAX_SHARED_COUNT_FOR_WIDENING = 3;

const compareMatches = (left, right) =>
    right.sharedCount - left.sharedCount ||
    left.distanceMeters - right.distanceMeters ||
    (left.userId < right.userId ? -1 : 1);

/** Returns the radius within which a member who shares at most `maxSharedCount` could still enter `matches`. */
function getCompetitiveRadiusMeters(search, matches, maxSharedCount) {
    const lastMatch = matches[search.limit - 1];
    if (!lastMatch || lastMatch.sharedCount < maxSharedCount) {
        return search.radiusMeters;
    }
    return lastMatch.sharedCount === maxSharedCount ? lastMatch.distanceMeters + 1 : 0;
}

/** Returns the best of `previousMatches` and the members that the hobby at `hobbyIndex` adds. */
async function addHobbyMatches(context, search, hobbyIndex, previousMatches) {
    const maxSharedCount = Math.min(search.hobbyNumbers.length - hobbyIndex, search.position?.sharedCount ?? Infinity);
    const wideningRadii = maxSharedCount <= MAX_SHARED_COUNT_FOR_WIDENING ? WIDENING_RADII_METERS : [];
    let matches = previousMatches;
    let scannedRadiusMeters = 0;

    for (const stepRadiusMeters of [...wideningRadii, Infinity]) {
        const radiusMeters = Math.min(stepRadiusMeters, getCompetitiveRadiusMeters(search, matches, maxSharedCount));
        if (radiusMeters <= scannedRadiusMeters) {
            break;
        }
        const minSharedCount = matches[search.limit - 1]?.sharedCount ?? 1;
        const newMatches = await scanHobby(context, search, { hobbyIndex, minSharedCount, radiusMeters });
        matches = [...previousMatches, ...newMatches].sort(compareMatches).slice(0, search.limit);
        scannedRadiusMeters = radiusMeters;
    }
    return matches;
}

/**
 * A top-k search that returns `{ userId, sharedCount, distanceMeters }` in Discover's order. It scans the viewer's
 * hobbies rarest first. With m hobbies left, no unseen member shares more than m, so the popular hobbies,
 * which hold most of the rows, are scanned in a small radius or not at all.
 */
export async function findTopMatches(context, search) {
    let matches = [];
    for (const [hobbyIndex, hobbyNumber] of search.hobbyNumbers.entries()) {
        matches = await addHobbyMatches(context, search, hobbyIndex, matches);
        if (hobbyNumber === search.requiredHobbyNumber) {
            break;
        }
    }
    return matches;
}
