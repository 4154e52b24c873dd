import { findField, findText, pressButton } from './actions.js';

export async function sendText(page, text) {
    await findField(page, 'Message').fill(text);
    await pressButton(page, 'Send');
}

/** Finds the member's own messages whose delivery mark is `label`, such as "Sent". */
export const findDeliveryMarks = (page, label) =>
    page.getByRole('button', { name: new RegExp(`^Message options: .*, ${label}$`) });

export async function openMessageMenu(page, text) {
    // A menu that is still closing shows the same text.
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await findText(page, text, { exact: true }).last().click();
}

export async function chooseMessageAction(page, text, actionTitle) {
    await openMessageMenu(page, text);
    await pressButton(page.getByRole('dialog'), actionTitle);
}

/** Attaches `upload` (`{ name, bytes }`) through the tray's button `label`. */
export async function attachFile(page, label, { name, bytes }, mimeType) {
    await pressButton(page, 'Add to message');
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, label)]);
    await fileChooser.setFiles({ name, mimeType, buffer: bytes });
}
