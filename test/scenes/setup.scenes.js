import { getLatestBirthDate } from '@sevenish/core/accounts/age';
import { signInDirectly } from '@sevenish/dev/client/members';
import { pressButton } from '../browser/actions.js';
import { advanceToAreaStep, fillAboutStep, pickCity, pickHobbies } from '../browser/setupActions.js';

// An account without a profile is invisible to the demo's members.
const startScene = {
    name: 'start',
    getMember: (demo) => signInDirectly(demo.server, 'newcomer@demo.sevenish.example'),
    getPath: () => '/setup',
    expectedText: 'Welcome to Sevenish',
};

async function fillHobbiesStep(page) {
    await fillAboutStep(page);
    await pressButton(page, 'Continue');
    await pickHobbies(page);
}

export const scenes = [
    startScene,
    { ...startScene, name: 'photo', interact: (page) => pressButton(page, 'Add a photo') },
    {
        ...startScene,
        name: 'under-18',
        interact: (page) => fillAboutStep(page, { birthDate: getLatestBirthDate(15, new Date()) }),
    },
    { ...startScene, name: 'hobbies', interact: fillHobbiesStep },
    {
        ...startScene,
        name: 'times',
        async interact(page) {
            await fillHobbiesStep(page);
            await pressButton(page, 'Continue');
            await page.getByRole('radio', { name: 'Intermediate' }).first().click();
            await page.getByRole('checkbox', { name: 'Weekday evenings' }).click();
        },
    },
    {
        ...startScene,
        name: 'area',
        async interact(page) {
            await advanceToAreaStep(page);
            await pickCity(page);
        },
    },
];
