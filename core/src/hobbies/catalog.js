import { capitalize, collapseWhitespace, foldText } from '../common/text.js';
import { HOBBY_FAMILIES } from './families.js';

const CUSTOM_HOBBY = { category: 'other', icon: 'star-four-points' };

export const CATALOG_HOBBIES = HOBBY_FAMILIES.flatMap(({ category, iconsByHobby }) =>
    Object.entries(iconsByHobby).map(([name, icon]) => ({ key: foldText(name), name, category, icon })),
);

const hobbiesByKey = new Map(CATALOG_HOBBIES.map((hobby) => [hobby.key, hobby]));

/** Returns `{ key, name, category, icon }` for any spelling of a catalogue or freely typed hobby. */
export function describeHobby(typedName) {
    const key = foldText(typedName);
    const name = collapseWhitespace(typedName);
    return hobbiesByKey.get(key) ?? { key, name: capitalize(name), ...CUSTOM_HOBBY };
}

/** Returns the catalogue hobbies that contain `query`, prefix matches first. */
export function searchCatalog(query) {
    const key = foldText(query);
    return CATALOG_HOBBIES.filter((hobby) => hobby.key.includes(key)).sort(
        (left, right) => left.key.indexOf(key) - right.key.indexOf(key),
    );
}
