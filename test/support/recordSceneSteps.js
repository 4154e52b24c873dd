const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Returns the RegExp `source` and `flags` that match text as Playwright matches it with `matcher`. */
function toPattern(matcher, isExact) {
    if (matcher instanceof RegExp) {
        return { source: matcher.source, flags: matcher.flags };
    }
    const source = escapePattern(matcher);
    return isExact ? { source: `^${source}$`, flags: '' } : { source, flags: 'i' };
}

/** Implements the part of Playwright's Locator that scenes use, and appends each action to `steps`. */
function createRecordingLocator(steps, query) {
    const createChild = (fields) => createRecordingLocator(steps, { ...fields, scopePattern: query?.pattern });
    const selectIndex = (index) => createRecordingLocator(steps, { ...query, index });
    return {
        getByRole: (role, { name, exact } = {}) =>
            createChild({ kind: 'role', role, pattern: name && toPattern(name, exact) }),
        getByLabel: (label, { exact } = {}) => createChild({ kind: 'label', pattern: toPattern(label, exact) }),
        getByText: (text, { exact } = {}) => createChild({ kind: 'text', pattern: toPattern(text, exact) }),
        // Scenes filter only by visibility, and Testing Library already skips hidden screens.
        filter: () => createRecordingLocator(steps, query),
        first: () => selectIndex(0),
        last: () => selectIndex(-1),
        nth: selectIndex,
        click: () => steps.push({ action: 'press', query }),
        fill: (text) => steps.push({ action: 'fill', query, text }),
        waitFor({ state = 'visible' } = {}) {
            if (state === 'visible') {
                steps.push({ action: null, query });
            }
        },
        scrollIntoViewIfNeeded: () => steps.push({ action: null, query }),
        evaluate: () => steps.push({ action: null, query }),
    };
}

/** Returns the actions of `scene.interact` as data, which the phone tests replay. */
export async function recordSceneSteps(scene, demo) {
    const steps = [];
    if (!scene.hasBrowserOnlySteps) {
        await scene.interact?.(createRecordingLocator(steps, null), demo);
    }
    return steps;
}
