import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const toRegExp = (pattern) => pattern && new RegExp(pattern.source, pattern.flags);

// A phone's date field is a button whose label ends with its placeholder.
const stripDatePlaceholder = (label) => label.replace(/: Choose a date$/, '');

const ELEMENT_FINDERS = {
    role: (scope, { role, pattern }) => scope.getAllByRole(role, { name: toRegExp(pattern) }),
    label: (scope, { pattern }) => scope.getAllByLabelText(toRegExp(pattern), { normalizer: stripDatePlaceholder }),
    text: (scope, { pattern }) => scope.getAllByText(toRegExp(pattern)),
};

const ACTIONS = {
    press: (element) => fireEvent.press(element),
    fill: (element, text) => fireEvent(element, element.type === 'TextInput' ? 'changeText' : 'change', text),
};

/** The default is the last match, because a sheet renders after the screen that it covers. */
function getElement({ kind, scopePattern, index = -1, ...query }) {
    const scope = scopePattern ? within(screen.getByLabelText(toRegExp(scopePattern))) : screen;
    return ELEMENT_FINDERS[kind](scope, query).at(index);
}

/** Replays the steps from recordSceneSteps. A step without an `action` only waits for its element. */
export async function replaySteps(steps) {
    for (const { action, query, text } of steps) {
        const element = await waitFor(() => getElement(query));
        if (action) {
            ACTIONS[action](element, text);
            // A sheet mounts its content on the next frame.
            await act(() => new Promise(requestAnimationFrame));
        }
    }
}
