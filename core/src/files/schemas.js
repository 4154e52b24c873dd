import { z } from 'zod';
import { idSchema } from '../common/schemas.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const fileSchema = z.object({
    id: idSchema,
    url: z.string(),
    type: z.enum(['image', 'document']),
    name: z.string(),
    mimeType: z.string(),
    sizeBytes: z.number(),
    width: z.number().nullable(),
    height: z.number().nullable(),
});
