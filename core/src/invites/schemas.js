import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { truncateText } from '../common/text.js';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './codes.js';
import { parseEmailAddresses } from './emailAddresses.js';

const MAX_INVITEE_COUNT = 100;
const MAX_PASTED_LENGTH = 20_000;
const MAX_QUOTED_LENGTH = 60;

const INVITEE_COUNT_ERROR = `Invite up to ${MAX_INVITEE_COUNT} people at a time.`;

function findAddressListError(text) {
    const { addresses, invalidWords } = parseEmailAddresses(text);
    if (invalidWords.length > 0) {
        return `“${truncateText(invalidWords[0], MAX_QUOTED_LENGTH)}” isn't a valid e-mail address.`;
    }
    if (addresses.length === 0) {
        return 'Enter at least one e-mail address, like name@example.com.';
    }
    return addresses.length > MAX_INVITEE_COUNT ? INVITEE_COUNT_ERROR : null;
}

export const inviteCodeInputSchema = z.object({
    code: z
        .string()
        .overwrite(normalizeInviteCode)
        .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and digits.`),
});

export const inviteTargetSchema = z.object({ targetKind: z.string().max(40), targetId: idSchema });

/** `addresses` is text as it was pasted. parseEmailAddresses reads it. */
export const addressListInputSchema = z.object({
    addresses: createTextSchema({ label: 'The list', max: MAX_PASTED_LENGTH }).pipe(
        z.string().refine((text) => findAddressListError(text) === null, {
            error: ({ input }) => findAddressListError(input),
        }),
    ),
});

export const inviteeListInputSchema = z.object({
    userIds: z.array(idSchema).min(1, 'Pick at least one person.').max(MAX_INVITEE_COUNT, INVITEE_COUNT_ERROR),
});

export const inviteCountSchema = z.object({ invitedCount: z.number() });

/** `expiresAt` is null for a group's reusable link. */
export const inviteLinkSchema = z.object({ code: z.string(), url: z.string(), expiresAt: timestampSchema.nullable() });

export const invitePreviewSchema = inviteTargetSchema.extend({
    code: z.string(),
    status: z.enum(['open', 'used', 'expired', 'reusable', 'joined']),
    inviterName: z.string().nullable(),
    title: z.string(),
    description: z.string(),
    hobbyName: z.string(),
    facts: z.array(z.object({ icon: z.string(), label: z.string(), value: z.string() })),
});
