import { getKmPerPixel } from './viewport.js';

/** Returns the longest round length (1, 2 or 5 times a power of ten) that spans at most `maxPixels`. */
export function getRoundLengthKm(camera, maxPixels) {
    const maxLengthKm = getKmPerPixel(camera) * maxPixels;
    const magnitude = 10 ** Math.floor(Math.log10(maxLengthKm));
    return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLengthKm) ?? 1);
}
