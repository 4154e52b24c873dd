const TEXT_HOST_TYPES = new Set(['Text', 'TextInput']);

/** Returns the strings in `node`, a tree from `toJSON`, whose parent is not a text component. */
function listStrayTexts(node, parentType) {
    if (typeof node === 'string') {
        return TEXT_HOST_TYPES.has(parentType) ? [] : [node];
    }
    return node?.children?.flatMap((child) => listStrayTexts(child, node.type)) ?? [];
}

/** Reports text outside <Text> as the phone's renderer does. The test renderer accepts it. */
export function reportStrayTexts(tree) {
    for (const text of listStrayTexts(tree)) {
        console.error(`The string "${text}" must be rendered within a <Text> component.`);
    }
}
