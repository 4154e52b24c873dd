import fc from 'fast-check';
import { z } from 'zod';
import { FORGED_CURSORS, listExtremeValues, WRONG_TYPE_VALUES } from './badValues.js';

// Mutations per request. Those that validation accepts reach the handler, so they get the largest sample.
const SAMPLE_SIZES = { accepted: 6, rejected: 1, malformed: 1 };

const REQUEST_PARTS_BY_SCHEMA_KEY = { params: 'params', querystring: 'query', body: 'body' };

const MALFORMED_BODIES = [
    '{"unfinished":',
    'null',
    '[]',
    '{"__proto__":{"isActive":true}}',
    `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
];

/** Lists `{ path, jsonSchema, validValue }` for every field at or below `jsonSchema`. */
function listFields(jsonSchema, validValue, path) {
    if (jsonSchema.anyOf) {
        return jsonSchema.anyOf.flatMap((variant) => listFields(variant, validValue, path));
    }
    const childSchemas = jsonSchema.items ? [[0, jsonSchema.items]] : Object.entries(jsonSchema.properties ?? {});
    const childFields = childSchemas.flatMap(([key, child]) => listFields(child, validValue?.[key], [...path, key]));
    return [{ path, jsonSchema, validValue }, ...childFields];
}

function replaceAtPath(container, [key, ...restPath], value) {
    const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
    copy[key] = restPath.length === 0 ? value : replaceAtPath(copy[key], restPath, value);
    return copy;
}

function listFieldMutations(schema, part, request, knownIds) {
    const rootSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    const [, ...fields] = listFields(rootSchema, request[part], [part]);
    return fields.flatMap(({ path, jsonSchema, validValue }) => {
        const extremeValues = listExtremeValues(jsonSchema, validValue, knownIds);
        return [...extremeValues, ...WRONG_TYPE_VALUES].map((value) => ({
            path,
            value,
            passesValidation: schema.safeParse(replaceAtPath(request, path, value)[part]).success,
        }));
    });
}

function sampleItems(items, maxCount, seed) {
    const count = Math.min(items.length, maxCount);
    const subarrays = fc.noBias(fc.subarray(items, { minLength: count, maxLength: count }));
    return fc.sample(subarrays, { seed, numRuns: 1 })[0];
}

/** Returns a sample of `{ path, value }` changes to a valid `request`. An id may become one of `knownIds`. */
export function sampleMutations(schemas, request, { knownIds, seed }) {
    const mutations = Object.entries(REQUEST_PARTS_BY_SCHEMA_KEY)
        .filter(([schemaKey]) => schemas[schemaKey])
        .flatMap(([schemaKey, part]) => listFieldMutations(schemas[schemaKey], part, request, knownIds));
    const acceptedMutations = mutations.filter((mutation) => mutation.passesValidation);
    const rejectedMutations = mutations.filter((mutation) => !mutation.passesValidation);
    const malformedBodies = schemas.body || request.rawBody ? MALFORMED_BODIES : [];
    const forgedCursors = schemas.querystring?.shape.cursor ? FORGED_CURSORS : [];
    return [
        ...sampleItems(acceptedMutations, SAMPLE_SIZES.accepted, seed),
        ...sampleItems(rejectedMutations, SAMPLE_SIZES.rejected, seed),
        ...sampleItems(malformedBodies, SAMPLE_SIZES.malformed, seed).map((value) => ({ path: ['rawBody'], value })),
        ...forgedCursors.map((value) => ({ path: ['query', 'cursor'], value })),
    ];
}

export const applyMutation = (request, { path, value }) => replaceAtPath(request, path, value);
