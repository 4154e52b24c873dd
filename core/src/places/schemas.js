import { z } from 'zod';
import { pointSchema } from '../common/schemas.js';

export const townSchema = z.object({
    id: z.number(),
    name: z.string(),
    country: z.string(),
    population: z.number(),
    point: pointSchema,
});
