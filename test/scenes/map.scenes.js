import { findButton, findText, pressButton } from '../browser/actions.js';

const mapScene = { getPath: () => '/map', expectedText: 'Within 25 km of home' };

export const scenes = [
    { ...mapScene, name: 'pins' },
    {
        ...mapScene,
        name: 'radius',
        hasBrowserOnlySteps: true,
        interact: (page) => findButton(page, 'Zoom out').click({ clickCount: 3 }),
    },
    {
        ...mapScene,
        name: 'preview',
        hasBrowserOnlySteps: true,
        interact: (page) =>
            page
                .getByRole('button', { name: /, .+ (group|event)$/ })
                .first()
                .click(),
    },
    {
        ...mapScene,
        name: 'spot',
        getMember: (demo) => demo.accounts.teen,
        hasBrowserOnlySteps: true,
        // The junior tennis group and its three weekly sessions share one point.
        async interact(page) {
            await pressButton(page, '4 pins here');
            await findText(page, 'At this spot').waitFor();
        },
    },
    { ...mapScene, name: 'list', hasBrowserOnlySteps: true, interact: (page) => pressButton(page, 'List') },
    { ...mapScene, name: 'filters', interact: (page) => pressButton(page, 'Filters') },
];
