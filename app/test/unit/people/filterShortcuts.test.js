import { listFilterShortcuts } from '../../../src/utils/people/filterShortcuts';

const NO_FILTERS = { hobby: null, levels: [], freeTimes: [] };
const TENNIS = { name: 'Tennis', level: 'advanced' };
const CHESS = { name: 'Chess', level: 'beginner' };
const MEMBER = { hobbies: [TENNIS, CHESS], freeTimes: ['tue-evening', 'thu-evening'] };

const listLabels = (member, filters) => listFilterShortcuts(member, filters).map(({ label }) => label);

const findShortcut = (label, filters) =>
    listFilterShortcuts(MEMBER, { ...NO_FILTERS, ...filters }).find((shortcut) => shortcut.label === label);

test('a single hobby has a level shortcut instead of its own', () => {
    expect(listLabels({ hobbies: [TENNIS], freeTimes: [] }, NO_FILTERS)).toEqual(['My level']);
});

test("the level shortcut selects the member's level in the selected hobby", () => {
    expect(findShortcut('My level', { hobby: 'Chess' }).changes).toEqual({ levels: ['beginner'] });
});

test('switching to another hobby clears the levels', () => {
    const { changes } = findShortcut('Chess', { hobby: 'Tennis', levels: ['advanced'] });
    expect(changes).toEqual({ hobby: 'Chess', levels: [] });
});

test("the free times shortcut is selected by the member's times in any order", () => {
    expect(findShortcut('Both free', { freeTimes: ['thu-evening', 'tue-evening'] }).isSelected).toBe(true);
});
