import { readdir } from 'node:fs/promises';

/** Imports the files in `directoryUrl` that end in `suffix`, and returns `[name, module]` pairs in name order. */
export async function importDirectory(directoryUrl, suffix) {
    const fileNames = (await readdir(directoryUrl)).filter((fileName) => fileName.endsWith(suffix)).sort();
    return Promise.all(
        fileNames.map(async (fileName) => [
            fileName.slice(0, -suffix.length),
            await import(new URL(fileName, directoryUrl)),
        ]),
    );
}
