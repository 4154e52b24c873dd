import { commonRefusals } from '@sevenish/core/common/refusals';
import { z } from 'zod';

const MAX_NESTING_DEPTH = 12;

/** Refuses text that PostgreSQL cannot store (NUL, lone surrogates) and excessive nesting. */
export function assertStorableInput(value, depth = 0) {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
        throw commonRefusals.invalidInput("The text contains a character that we can't save.");
    }
    if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) {
        return;
    }
    if (depth >= MAX_NESTING_DEPTH) {
        throw commonRefusals.invalidInput(`JSON can be nested at most ${MAX_NESTING_DEPTH} levels deep.`);
    }
    for (const child of Object.values(value)) {
        assertStorableInput(child, depth + 1);
    }
}

// zod consults this only where the schema has no message of its own.
function describeIssue(issue) {
    const description = z.config().localeError(issue);
    return issue.path?.length ? `${issue.path.join('.')}: ${description}` : description;
}

// Path parameters come from a link that a member opened, so the message is in their words.
const describePathIssue = (issue) => `The ${issue.path[0]} in this link is incomplete or mistyped.`;

/** Parses `input` with a zod `schema`, or throws a 422 refusal with the first problem. */
export function parseInput(schema, input, getMessage = describeIssue) {
    const { data, error } = schema.safeParse(input, { error: getMessage });
    if (error) {
        throw commonRefusals.invalidInput(error.issues[0].message);
    }
    return data;
}

/** Fastify's validator compiler. An absent body is read as `{}`, so a body of optional fields can be omitted. */
export function compileValidator({ schema, httpPart }) {
    const getMessage = httpPart === 'params' ? describePathIssue : describeIssue;
    return (input) => {
        try {
            assertStorableInput(input);
            return { value: parseInput(schema, input ?? {}, getMessage) };
        } catch (error) {
            return { error };
        }
    };
}
