import { z } from 'zod';
import { createLineSchema, idSchema } from '../common/schemas.js';

export const MAX_HOBBY_NAME_LENGTH = 40;

export const LEVEL_LABELS = {
    beginner: 'Beginner',
    casual: 'Casual',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
};

/** In ascending order of skill. */
export const LEVELS = Object.keys(LEVEL_LABELS);

export const levelSchema = z.enum(LEVELS);

export const hobbyNameSchema = createLineSchema({ label: 'A hobby', min: 1, max: MAX_HOBBY_NAME_LENGTH });

export const hobbyInputSchema = z.object({ name: hobbyNameSchema }, 'Pick a hobby.');

export const hobbySchema = z.object({ id: idSchema, name: z.string(), category: z.string() });

export const memberHobbySchema = hobbySchema.extend({ level: levelSchema.nullable() });
