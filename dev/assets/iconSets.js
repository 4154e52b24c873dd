import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../environment/loadEnvironment.js';

const require = createRequire(import.meta.url);

const NAME_LITERAL_PATTERN = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

/** A set's subset holds each glyph that a string literal in `sourceDirectories` names, with each of `suffixes`. */
export const ICON_SETS = [
    {
        name: 'interfaceIcons',
        subsetDirectory: path.join(ROOT_DIRECTORY, 'app/src/assets/icons'),
        fontPath: require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
        glyphMap: require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json'),
        sourceDirectories: ['app/src', 'core/src', 'server/src', 'dev/app'],
        // Tabs append "-outline" to their icon's name while they are not selected.
        suffixes: ['', '-outline'],
    },
    {
        name: 'hobbyIcons',
        subsetDirectory: path.join(ROOT_DIRECTORY, 'core/src/hobbies/icons'),
        fontPath: require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
        glyphMap: require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'),
        sourceDirectories: ['core/src/hobbies'],
        suffixes: [''],
    },
];

async function listNameLiterals(sourceDirectory) {
    const directory = path.join(ROOT_DIRECTORY, sourceDirectory);
    const fileNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.js'));
    const sources = await Promise.all(fileNames.map((name) => readFile(path.join(directory, name), 'utf8')));
    return sources.flatMap((source) => source.match(NAME_LITERAL_PATTERN) ?? []);
}

/** Returns the sorted names of the glyphs of one of ICON_SETS that the source code uses. */
export async function listUsedGlyphNames({ glyphMap, sourceDirectories, suffixes }) {
    const literals = (await Promise.all(sourceDirectories.map(listNameLiterals))).flat();
    const candidateNames = new Set(literals.flatMap((literal) => suffixes.map((suffix) => literal + suffix)));
    return Object.keys(glyphMap)
        .filter((name) => candidateNames.has(name))
        .sort();
}
