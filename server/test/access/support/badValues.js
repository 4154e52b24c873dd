import { encodeCursor } from '@sevenish/server/platform/database/pagination';

const { MAX_SAFE_INTEGER, MAX_VALUE, MIN_VALUE } = Number;

const OVERPRECISE_TIME = `2099-01-01T00:00:00.${'1'.repeat(150)}Z`;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const DEFAULT_MAX_LENGTH = 100;
const MAX_GENERATED_LENGTH = 2000;

const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, MAX_SAFE_INTEGER, MAX_VALUE, MIN_VALUE];

const SPECIAL_TEXTS = ['', 'a\0b', 'a\ud800b', '__proto__', '\u0301\u0301', `%_\\'"<b>{$1},(`];

const EXTREME_TEXTS_BY_FORMAT = {
    'date-time': [
        '0000-01-01T00:00:00Z',
        '2000-01-01T00:00:00Z',
        '2099-12-31T23:59:59-23:59',
        '2099-12-31T23:59:59Z',
        OVERPRECISE_TIME,
    ],
    date: ['0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31'],
};

export const WRONG_TYPE_VALUES = [null, true, 7, 'text', [], [null, null], {}, { length: 1e9 }];

// Together these have the shape of every list's position.
export const FORGED_CURSORS = [
    MAX_SAFE_INTEGER,
    [OVERPRECISE_TIME, UNKNOWN_ID],
    [OVERPRECISE_TIME, 1],
    [MIN_VALUE, UNKNOWN_ID],
    [1, MAX_SAFE_INTEGER, MAX_SAFE_INTEGER],
    [true, '\0', UNKNOWN_ID],
    [1, '\0', UNKNOWN_ID],
    [MAX_SAFE_INTEGER],
    [0, MAX_SAFE_INTEGER],
    [UNKNOWN_ID],
].map(encodeCursor);

function listExtremeTexts({ format, maxLength = DEFAULT_MAX_LENGTH }, knownIds) {
    if (format === 'uuid') {
        return [UNKNOWN_ID, ...knownIds];
    }
    const length = Math.min(maxLength, MAX_GENERATED_LENGTH);
    // U+FDFA expands to 18 characters when it is normalised.
    const longTexts = ['\ufdfa'.repeat(length), '🎾'.repeat(length / 2), 'x'.repeat(maxLength + 1)];
    return EXTREME_TEXTS_BY_FORMAT[format] ?? [...SPECIAL_TEXTS, ...longTexts];
}

/** Lists values of the type in `jsonSchema` that are at or beyond its limits. */
export function listExtremeValues(jsonSchema, validValue, knownIds) {
    const { type, minimum, maximum, maxItems = DEFAULT_MAX_LENGTH } = jsonSchema;
    if (jsonSchema.enum) {
        return jsonSchema.enum;
    }
    switch (type) {
        case 'string':
            return listExtremeTexts(jsonSchema, knownIds);
        case 'number':
        case 'integer':
            return [...new Set([minimum ?? 0, maximum ?? 0, ...EXTREME_NUMBERS])];
        case 'array':
            return [0, 2, maxItems, maxItems + 1].map((length) => Array(length).fill(validValue?.[0] ?? UNKNOWN_ID));
        case 'boolean':
            return [true, false];
        case 'null':
            return [null];
        default:
            return [{}];
    }
}
