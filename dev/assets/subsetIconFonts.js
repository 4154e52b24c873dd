import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ICON_SETS, listUsedGlyphNames } from './iconSets.js';

async function writeSubset(iconSet) {
    const glyphNames = await listUsedGlyphNames(iconSet);
    const glyphMap = Object.fromEntries(glyphNames.map((name) => [name, iconSet.glyphMap[name]]));
    const characters = String.fromCodePoint(...Object.values(glyphMap));
    const font = await subsetFont(await readFile(iconSet.fontPath), characters, { targetFormat: 'sfnt' });
    await writeFile(path.join(iconSet.subsetDirectory, `${iconSet.name}.ttf`), font);
    await writeFile(
        path.join(iconSet.subsetDirectory, `${iconSet.name}.json`),
        `${JSON.stringify(glyphMap, null, 4)}\n`,
    );
    console.log(`${iconSet.name}: ${glyphNames.length} glyphs, ${font.length} bytes`);
}

for (const iconSet of ICON_SETS) {
    await writeSubset(iconSet);
}
