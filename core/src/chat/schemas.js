import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import {
    createLineSchema,
    createPageSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    pointSchema,
    timestampSchema,
} from '../common/schemas.js';
import { fileSchema } from '../files/schemas.js';

const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PINNED_COUNT = 20;
export const MAX_UNREAD_COUNT = 100;
export const MIN_SEARCH_LENGTH = 2;
export const MESSAGE_PAGE_SIZE = 50;
export const MAX_MESSAGE_PAGE_SIZE = 200;

export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏', '🎉', '👏', '🔥', '💪', '👀', '👎'];

/** A seq or a change number. Both are PostgreSQL integers. */
export const counterSchema = z.int32().min(0);

export const messageBodySchema = createTextSchema({ label: 'A message', max: MAX_MESSAGE_LENGTH });

export const meetupInputSchema = z.object({
    point: pointSchema,
    label: createLineSchema({ label: 'The place', min: 1, max: 120 }),
    at: instantSchema,
});

export const messageInputSchema = z
    .object({
        threadId: idSchema,
        clientId: idSchema,
        body: messageBodySchema.default(''),
        fileId: idSchema.nullish(),
        replyToId: idSchema.nullish(),
        meetup: meetupInputSchema.nullish(),
    })
    .refine(({ body, fileId, meetup }) => Boolean(body || fileId || meetup), "A message can't be empty.");

/** As much of a message as a reply shows of its original. */
const quoteSchema = z.object({
    id: idSchema,
    seq: z.number(),
    sender: personSchema,
    body: z.string(),
    mentions: z.array(personSchema),
    attachmentType: fileSchema.shape.type.nullable(),
    deletedAt: timestampSchema.nullable(),
});

/** A "line" is a quiet line. A "hidden" message stands in for a line that the viewer may not see. */
export const messageSchema = quoteSchema.extend({
    threadId: idSchema,
    changeNumber: z.number(),
    kind: z.enum(['message', 'line', 'hidden']),
    clientId: idSchema,
    senderId: idSchema.nullable(),
    attachmentUrl: z.string().nullable(),
    attachment: fileSchema.nullable(),
    meetup: z.object({ point: pointSchema, label: z.string(), at: timestampSchema }).nullable(),
    card: z.object({ kind: z.string(), id: idSchema }).nullable(),
    replyTo: quoteSchema.nullable(),
    reactions: z.array(z.object({ emoji: z.string(), userIds: z.array(idSchema) })),
    sentAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    pinnedAt: timestampSchema.nullable(),
});

/** The items are at least as recent as the thread's counters beside them. */
export const messagePageSchema = createPageSchema(messageSchema).extend({
    lastSeq: z.number(),
    changeNumber: z.number(),
    audienceVersion: z.number(),
});

/** A thread as one member sees it. `partner` is the other member of a private thread. */
export const threadSchema = z.object({
    id: idSchema,
    kind: z.enum(['private', 'group', 'event']),
    groupId: idSchema.nullable(),
    eventId: idSchema.nullable(),
    title: z.string(),
    hobbyName: z.string().nullable(),
    photoUrl: z.string().nullable(),
    partner: personSchema.nullable(),
    memberCount: z.number(),
    blockedUserIds: z.array(idSchema),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: timestampSchema,
    lastSeq: z.number(),
    changeNumber: z.number(),
    audienceVersion: z.number(),
    lastReadSeq: z.number(),
    othersReadSeq: z.number(),
    unreadCount: z.number(),
    hasUnreadMention: z.boolean(),
    isMuted: z.boolean(),
    isModerator: z.boolean(),
    isAnnouncementsOnly: z.boolean(),
    canPost: z.boolean(),
    postingRestriction: z.string().nullable(),
});

export const threadMemberSchema = z.object({
    id: idSchema,
    person: personSchema,
    isModerator: z.boolean(),
    isSilenced: z.boolean(),
});

export const messageReaderSchema = z.object({ id: idSchema, person: personSchema, emoji: z.string().nullable() });
