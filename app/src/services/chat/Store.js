/** An immutable value with change listeners, in the form that useSyncExternalStore reads. */
export class Store {
    #listeners = new Set();

    constructor(state) {
        this.state = state;
    }

    setState(state) {
        this.state = state;
        this.#listeners.forEach((listener) => listener());
    }

    /** Returns a function that removes the listener. */
    subscribe = (listener) => {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    };
}
