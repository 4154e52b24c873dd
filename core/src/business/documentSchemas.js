import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { fileSchema } from '../files/schemas.js';

export const DOCUMENT_AUDIENCE_LABELS = { all: 'Everyone', staff: 'Staff only' };

const visibleTo = z.enum(Object.keys(DOCUMENT_AUDIENCE_LABELS));

export const documentInputSchema = z.object({ fileId: idSchema, visibleTo });

export const documentChangeSchema = z.object({ visibleTo });

export const documentSchema = fileSchema.extend({
    groupId: idSchema,
    uploaderId: idSchema.nullable(),
    uploader: personSchema,
    visibleTo,
    createdAt: timestampSchema,
});
