import { sumValues } from '@sevenish/core/common/collections';

// A colour is +1 for white (the home side) and -1 for black.
export const COLOURS = [1, -1];

const ABSOLUTE_STRENGTH = 3;

/**
 * Returns the colour that is due after `colours`, multiplied by a strength: 1 to alternate, 2 to level the count,
 * and 3 to prevent a third in a row or a difference of three. It is 0 before the first game.
 */
export function getColourPreference(colours) {
    if (colours.length === 0) {
        return 0;
    }
    const balance = sumValues(colours, (colour) => colour);
    const lastColour = colours.at(-1);
    if (Math.abs(balance) >= 2) {
        return -Math.sign(balance) * ABSOLUTE_STRENGTH;
    }
    if (lastColour === colours.at(-2)) {
        return -lastColour * ABSOLUTE_STRENGTH;
    }
    return balance === 0 ? -lastColour : -balance * 2;
}

/** Returns the strength of the preference that a game between two players has to deny, from 0 to 3. */
export function getDeniedStrength(first, second) {
    const isSameColourDue = first.colourPreference * second.colourPreference > 0;
    return isSameColourDue ? Math.min(Math.abs(first.colourPreference), Math.abs(second.colourPreference)) : 0;
}

/** Returns `[white, black]`. The stronger preference wins, then the higher rank; first-round boards alternate. */
export function assignColours(higher, lower, boardIndex) {
    const preference = higher.colourPreference - lower.colourPreference || higher.colourPreference;
    const isHigherWhite = preference === 0 ? boardIndex % 2 === 0 : preference > 0;
    return isHigherWhite ? [higher, lower] : [lower, higher];
}
