import { pressButton } from './actions.js';

export const openMatch = (page, number) => pressButton(page, new RegExp(`^Match ${number},`));

export async function fillScore(page, label, [home, away]) {
    const fields = page.getByRole('textbox', { name: `${label}:` });
    await fields.nth(0).fill(`${home}`);
    await fields.nth(1).fill(`${away}`);
}
