import { findButton, findField, pressButton } from './actions.js';
import { tapPointField } from './mapActions.js';

export const findSuggestedTimes = (page) => page.getByRole('group', { name: 'Suggested times' }).getByRole('checkbox');

export async function openProposalForm(page) {
    await pressButton(page, 'Add to message');
    // An empty thread shows the same button above the tray.
    await findButton(page, 'Propose meetup').last().click();
}

/** Selects the first `timeCount` suggested times, types the place and taps its spot on the map. */
export async function fillProposalForm(page, { place, timeCount }) {
    for (let index = 0; index < timeCount; index += 1) {
        await findSuggestedTimes(page).nth(index).click();
    }
    await findField(page, 'Place').fill(place);
    await tapPointField(page);
}

/** `answerLabel` is "Yes", "Maybe" or "No". */
export const findVoteButton = (page, optionIndex, answerLabel) =>
    page.getByRole('radio', { name: new RegExp(`^${answerLabel}( \\d+)?$`) }).nth(optionIndex);
