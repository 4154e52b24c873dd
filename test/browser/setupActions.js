import { findField, pressButton } from './actions.js';

export async function fillAboutStep(page, { displayName = 'Jo Rivera', birthDate = '1994-05-17' } = {}) {
    await findField(page, 'Your name').fill(displayName);
    await findField(page, 'Birth date').fill(birthDate);
    await page.getByRole('checkbox', { name: /^I accept/ }).click();
}

export async function pickHobbies(page, hobbyNames = ['Tennis', 'Chess']) {
    for (const name of hobbyNames) {
        await findField(page, 'Search or type a hobby').fill(name);
        await page.getByRole('checkbox', { name, exact: true }).click();
    }
}

export async function pickCity(page, cityName = 'Bristol') {
    await findField(page, 'Search for your city').fill(cityName);
    await page.getByRole('button', { name: cityName }).first().click();
}

/** Goes from the first step of profile setup to the last, with default answers where `profile` has none. */
export async function advanceToAreaStep(page, profile = {}) {
    await fillAboutStep(page, profile);
    await pressButton(page, 'Continue');
    await pickHobbies(page, profile.hobbyNames);
    await pressButton(page, 'Continue');
    await page.getByRole('checkbox', { name: 'Weekday evenings' }).click();
    await pressButton(page, 'Continue');
}

/** `profile` may hold `displayName`, `birthDate`, `hobbyNames` and `cityName`. */
export async function completeProfileSetup(page, profile = {}) {
    await advanceToAreaStep(page, profile);
    await pickCity(page, profile.cityName);
    await pressButton(page, 'Finish');
}
