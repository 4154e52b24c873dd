const EMPTY_SET = new Set();

/** A map from a key to a set of values, which drops a key when its set becomes empty. */
export class SetMap {
    #setsByKey = new Map();

    get(key) {
        return this.#setsByKey.get(key) ?? EMPTY_SET;
    }

    add(key, value) {
        const values = this.#setsByKey.get(key) ?? new Set();
        this.#setsByKey.set(key, values.add(value));
    }

    delete(key, value) {
        const values = this.#setsByKey.get(key);
        if (values?.delete(value) && values.size === 0) {
            this.#setsByKey.delete(key);
        }
    }

    listValues() {
        return [...this.#setsByKey.values()].flatMap((values) => [...values]);
    }
}
