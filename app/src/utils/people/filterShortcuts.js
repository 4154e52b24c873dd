const hasSameItems = (left, right) => left.length === right.length && left.every((item) => right.includes(item));

/** Toggles the list filter `filterName` between `values` and empty. */
function buildListShortcut(filters, { label, filterName, values }) {
    const isSelected = hasSameItems(filters[filterName], values);
    return { label, isSelected, changes: { [filterName]: isSelected ? [] : values } };
}

function buildHobbyShortcut(filters, hobbyName) {
    const isSelected = filters.hobby === hobbyName;
    // Levels that were chosen for one hobby do not apply to the next.
    const levels = filters.hobby === null ? filters.levels : [];
    return { label: hobbyName, hobbyName, isSelected, changes: { hobby: isSelected ? null : hobbyName, levels } };
}

/**
 * Returns Discover's one-tap filters for a member: Chip props, plus the `changes` to `filters` that a tap makes.
 * "My level" follows the selected hobby, or replaces the hobby's shortcut if the member has only one.
 */
export function listFilterShortcuts({ hobbies, freeTimes }, filters) {
    const hasSingleHobby = hobbies.length === 1;
    const shortcuts = [];
    for (const { name, level } of hobbies) {
        if (!hasSingleHobby) {
            shortcuts.push(buildHobbyShortcut(filters, name));
        }
        if (level && (hasSingleHobby || filters.hobby === name)) {
            shortcuts.push(buildListShortcut(filters, { label: 'My level', filterName: 'levels', values: [level] }));
        }
    }
    if (freeTimes.length > 0) {
        shortcuts.push(buildListShortcut(filters, { label: 'Both free', filterName: 'freeTimes', values: freeTimes }));
    }
    return shortcuts;
}
