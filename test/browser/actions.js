import { readLatestCode } from '../scenarios/members.js';

/** Finds text on the current screen. Screens lower in the stack stay in the DOM, hidden. */
export const findText = (page, text, options) => page.getByText(text, options).filter({ visible: true });

export const findButton = (page, name) => page.getByRole('button', { name, exact: true });

export const findField = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const pressButton = (page, name) => findButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const confirmDialog = (page, confirmLabel) => pressButton(page.getByRole('alertdialog'), confirmLabel);

/** Goes from Welcome through the code screen, with the code from the real mail. */
export async function signInByMail(page, server, email) {
    await findField(page, 'E-mail').fill(email);
    await pressButton(page, 'Send me a code');
    const codeField = findField(page, 'Six-digit code');
    await codeField.waitFor();
    await codeField.fill(readLatestCode(server, email));
}
