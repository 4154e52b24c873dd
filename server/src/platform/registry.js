/** Gives earlier features access to what later features declare, without importing them. */
export function createRegistry(features) {
    const mergedSections = new Map();

    const listSections = (sectionName) => features.map((feature) => feature[sectionName]).filter(Boolean);

    function mergeSections(sectionName) {
        const merged = Object.create(null);
        for (const [key, value] of listSections(sectionName).flatMap(Object.entries)) {
            if (key in merged) {
                throw new Error(`Two features declare ${sectionName}["${key}"]`);
            }
            merged[key] = value;
        }
        return merged;
    }

    return {
        listSections,
        /** Returns one object with every feature's entries under `sectionName`. */
        getEntries(sectionName) {
            if (!mergedSections.has(sectionName)) {
                mergedSections.set(sectionName, mergeSections(sectionName));
            }
            return mergedSections.get(sectionName);
        },
    };
}

/** Calls every feature's `hooks[hookName]` in feature order, in the caller's transaction, and returns the results. */
export async function runHooks(context, hookName, payload) {
    const results = [];
    for (const hooks of context.registry.listSections('hooks')) {
        if (hooks[hookName]) {
            results.push(await hooks[hookName](context, payload));
        }
    }
    return results;
}
