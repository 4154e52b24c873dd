/** Returns a Map from each key to its items, in order of first appearance. */
export function groupItems(items, getKey) {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) {
            groups.set(key, []);
        }
        groups.get(key).push(item);
    }
    return groups;
}

export const sumValues = (items, getValue = (item) => item) => items.reduce((total, item) => total + getValue(item), 0);

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
    const movedItems = items.filter((_, index) => index !== fromIndex);
    movedItems.splice(toIndex, 0, items[fromIndex]);
    return movedItems;
}
