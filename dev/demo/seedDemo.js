import { importDirectory } from '../environment/importDirectory.js';
import { createRandom } from './random.js';

const RANDOM_SEED = 7;

/**
 * Fills an empty database through the API by running the files in `steps/` in order. Each exports
 * `seed(demo)`, and what it returns is added to `demo` for later steps and for the screenshot scenes.
 */
export async function seedDemo(server) {
    const demo = { server };
    for (const [, step] of await importDirectory(new URL('steps/', import.meta.url), '.js')) {
        Object.assign(demo, await step.seed({ ...demo, random: createRandom(RANDOM_SEED) }));
        server.clock.reset();
    }
    return demo;
}
