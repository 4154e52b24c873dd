import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { CATALOG_HOBBIES } from '@sevenish/core/hobbies/catalog';
import { ICON_SETS, listUsedGlyphNames } from '../assets/iconSets.js';

async function listMissingGlyphNames(setName, glyphNames) {
    const { subsetDirectory } = ICON_SETS.find(({ name }) => name === setName);
    const glyphMap = JSON.parse(await readFile(path.join(subsetDirectory, `${setName}.json`), 'utf8'));
    return glyphNames.filter((name) => !Object.hasOwn(glyphMap, name));
}

for (const iconSet of ICON_SETS) {
    test(`${iconSet.name} has every glyph that the source code names`, async () => {
        const missingNames = await listMissingGlyphNames(iconSet.name, await listUsedGlyphNames(iconSet));
        assert.deepEqual(missingNames, [], `Run "npm run icons" to add: ${missingNames.join(', ')}`);
    });
}

test('every catalogue hobby names an existing glyph', async () => {
    const glyphNames = CATALOG_HOBBIES.map((hobby) => hobby.icon);
    assert.deepEqual(await listMissingGlyphNames('hobbyIcons', glyphNames), []);
});
