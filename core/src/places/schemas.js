import { z } from 'zod';
import { pointSchema } from '../common/schemas.js';

export const MAX_TOWN_QUERY_LENGTH = 100;
export const MAX_LABEL_RADIUS_KM = 20_000;

export const pointQuerySchema = z.object({
    lat: z.coerce.number().pipe(pointSchema.shape.lat),
    lng: z.coerce.number().pipe(pointSchema.shape.lng),
});

export const townSearchQuerySchema = z.object({ query: z.string().max(MAX_TOWN_QUERY_LENGTH) });

export const townLabelQuerySchema = pointQuerySchema.extend({
    radiusKm: z.coerce.number().positive().max(MAX_LABEL_RADIUS_KM),
});

export const townLabelSchema = z.object({
    id: z.number(),
    name: z.string(),
    population: z.number(),
    point: pointSchema,
});

/** `regionLabel` distinguishes towns of the same name: "England, United Kingdom". */
export const townSchema = townLabelSchema.extend({ country: z.string(), regionLabel: z.string() });

export const pointTimeZoneSchema = z.object({ timeZone: z.string() });
