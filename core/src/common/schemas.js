import { z } from 'zod';
import { collapseWhitespace } from './text.js';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 200;
export const DEFAULT_RADIUS_KM = 25;

export const MAX_SEARCH_LENGTH = 100;
const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
const MIN_COORDINATE_DEGREES = 1e-9;

// ISO 8601 allows longer fractions and larger offsets than PostgreSQL parses.
const STORABLE_TIME_SUFFIX = /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

// PostgreSQL returns UUIDs in lower case, and ids are compared as strings.
export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A magnitude below MIN_COORDINATE_DEGREES becomes 0, because PostgreSQL raises an error on float underflow. */
const createCoordinateSchema = (maxDegrees) =>
    z
        .number()
        .min(-maxDegrees)
        .max(maxDegrees)
        .overwrite((degrees) => (Math.abs(degrees) < MIN_COORDINATE_DEGREES ? 0 : degrees));

export const pointSchema = z.object(
    { lat: createCoordinateSchema(90), lng: createCoordinateSchema(180) },
    'Tap the map to choose a spot.',
);

export const radiusKmSchema = z.coerce.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM);

/** An instant in a request: ISO 8601 text with an offset. It stays text after parsing. */
export const instantSchema = z.iso
    .datetime({ offset: true, error: 'Choose a date and time.' })
    .refine((text) => STORABLE_TIME_SUFFIX.test(text), 'Choose a date and time.')
    .refine((text) => text.startsWith('20'), 'Choose a date in this century.');

/** An instant in a response. JSON aggregates return text where plain columns return a Date. */
export const timestampSchema = z.union([z.date(), z.iso.datetime({ offset: true })]);

const applyLengthLimits = (schema, { label, min = 0, max }) =>
    schema
        .min(min, min === 1 ? `${label} can't be empty.` : `${label} needs at least ${min} characters.`)
        .max(max, `${label} can have at most ${max} characters.`);

/** Single-line text. `limits` is `{ label, min, max }`; `label` starts the error message. */
export const createLineSchema = (limits) =>
    applyLengthLimits(z.string(`${limits.label} is needed.`).overwrite(collapseWhitespace), limits);

/** Multi-line text, with the same `limits` as createLineSchema. */
export const createTextSchema = (limits) => applyLengthLimits(z.string(`${limits.label} is needed.`).trim(), limits);

export const pageQuerySchema = z.object({
    cursor: z.string().max(1000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

/** The query string of a list that can be searched. An empty `query` matches every item. */
export const searchQuerySchema = pageQuerySchema.extend({
    query: createLineSchema({ label: 'A search', max: MAX_SEARCH_LENGTH }).default(''),
});

export const createPageSchema = (itemSchema) =>
    z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

export const emptySchema = z.object({});
