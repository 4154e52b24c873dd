import { REGION_NAMES } from './regionNames.js';
import { listNearestTowns } from './towns.js';

const MIN_REFERENCE_POPULATION = 50_000;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export const getRegionLabel = (town) =>
    [REGION_NAMES[town.country]?.[town.regionCode], countryNames.of(town.country)].filter(Boolean).join(', ');

export const presentTown = (town) => ({ ...town, regionLabel: getRegionLabel(town) });

function addReferenceTown(town) {
    const isReference = (other) => other.population >= MIN_REFERENCE_POPULATION && other.name !== town.name;
    const [referenceTown] = listNearestTowns(town.point, 1, isReference);
    return { ...town, regionLabel: `Near ${referenceTown.name}, ${town.regionLabel}` };
}

/** Presents `towns`. A small town that shares its name and region with another also names a large neighbour. */
export function presentDistinctTowns(towns) {
    const presentedTowns = towns.map(presentTown);
    const isAmbiguous = (town) =>
        presentedTowns.some(
            (other) =>
                other.id !== town.id &&
                other.name === town.name &&
                other.regionLabel === town.regionLabel &&
                town.population < Math.max(other.population, MIN_REFERENCE_POPULATION),
        );
    return presentedTowns.map((town) => (isAmbiguous(town) ? addReferenceTown(town) : town));
}
