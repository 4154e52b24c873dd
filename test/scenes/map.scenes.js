import { findButton, pressButton } from '../browser/actions.js';

const mapScene = { getPath: () => '/map', expectedText: 'Within 25 km of home' };

export const scenes = [
    { ...mapScene, name: 'pins' },
    {
        ...mapScene,
        name: 'radius',
        interact: (page) => findButton(page, 'Zoom out').click({ clickCount: 3 }),
    },
    {
        ...mapScene,
        name: 'preview',
        interact: (page) =>
            page
                .getByRole('button', { name: /, .+ (group|event)$/ })
                .first()
                .click(),
    },
    { ...mapScene, name: 'list', interact: (page) => pressButton(page, 'List') },
    { ...mapScene, name: 'filters', interact: (page) => pressButton(page, 'Filters') },
];
