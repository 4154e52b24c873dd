import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded random source, so that generated data is the same on every run. */
export function createRandom(seed) {
    const generator = mersenne(seed);
    const nextFraction = () => uniformFloat64(generator);
    const nextInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1));
    return {
        nextFraction,
        nextInteger,
        pickOne: (items) => items[nextInteger(0, items.length - 1)],
        pickMany: (items, count) =>
            items
                .map((item) => ({ item, sortKey: nextFraction() }))
                .sort((left, right) => left.sortKey - right.sortKey)
                .slice(0, count)
                .map(({ item }) => item),
    };
}
