import { readFile } from 'node:fs/promises';
import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { HOBBY_HUES } from '@sevenish/core/hobbies/hues';
import { html } from 'ghtml';

const readIconFile = (name) => readFile(new URL(import.meta.resolve(`@sevenish/core/hobbies/icons/${name}`)));

const CODE_POINTS_BY_ICON = JSON.parse(await readIconFile('hobbyIcons.json'));
const FONT_BYTES = await readIconFile('hobbyIcons.ttf');

export const HOBBY_FONT_PATH = '/fonts/hobby-icons.ttf';

export const COVER_STYLES = `
@font-face { font-family: hobby-icons; src: url(${HOBBY_FONT_PATH}); font-display: block; }
.cover {
  display: grid; place-items: center; height: 144px; margin: -20px -20px 16px; border-radius: 16px 16px 0 0; color: #FFF; font: 64px/1 hobby-icons; user-select: none;
  background-image:
    radial-gradient(circle, #FFFFFF29 54px, #FFF0 55px 100px, #FFFFFF40 101px, #FFF0 102px),
    radial-gradient(circle at 0 0, #FFFFFF1A 100px, #FFF0 101px),
    radial-gradient(circle at 100% 100%, #FFFFFF1A 100px, #FFF0 101px);
}
`;

/** The HTML form of the app's HobbyCover. */
export function renderHobbyCover(hobbyName) {
    const { category, icon } = describeHobby(hobbyName);
    const glyph = String.fromCodePoint(CODE_POINTS_BY_ICON[icon]);
    return html`<div class="cover" style="background-color: ${HOBBY_HUES[category]}" aria-hidden="true">${glyph}</div>`;
}

export const sendHobbyFont = (reply) =>
    reply.type('font/ttf').header('cache-control', 'public, max-age=86400').send(FONT_BYTES);
