import { DELETED_PERSON } from '@sevenish/core/accounts/deletedPerson';
import { replaceMentions, toMentionToken } from '@sevenish/core/chat/mentions';
import { canSeeMember } from '@sevenish/core/chat/permissions';
import { REACTION_EMOJIS } from '@sevenish/core/chat/schemas';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { fileSchema } from '@sevenish/core/files/schemas';
import { sql } from 'kysely';
import { loadPersonLookup } from '../accounts/users.js';
import { presentFile } from '../files/files.js';
import { isAnyOf } from '../platform/database/expressions.js';

const MESSAGE_COLUMNS = [
    'id',
    'threadId',
    'seq',
    'changeNumber',
    'senderId',
    'clientId',
    'body',
    'mentionedIds',
    'meetup',
    'cardKind',
    'cardId',
    'lineKind',
    'lineData',
    'sentAt',
    'editedAt',
    'deletedAt',
    'pinnedAt',
].map((name) => `messages.${name}`);

const FILE = sql`(SELECT to_json(files) FROM files WHERE files.id = messages.file_id)`;

const ORIGINAL = sql`(
    SELECT to_json(quoted) FROM (
        SELECT id, thread_id, seq, sender_id, body, mentioned_ids, deleted_at,
            (SELECT to_json(files) FROM files WHERE files.id = original.file_id) AS file
        FROM messages AS original WHERE original.id = messages.reply_to_id
    ) AS quoted
)`;

const REACTIONS = sql`(
    SELECT coalesce(json_agg(message_reactions ORDER BY user_id), '[]')
    FROM message_reactions WHERE message_id = messages.id
)`;

/** Selects the rows that createMessagePresenter reads. */
export const selectMessages = (context) =>
    context.db
        .selectFrom('messages')
        .select(MESSAGE_COLUMNS)
        .select([FILE.as('file'), ORIGINAL.as('original'), REACTIONS.as('reactions')]);

/** Returns the messageSchema record of a message that has text only. */
export const presentTextMessage = ({ id, threadId, seq, changeNumber, clientId, body, sentAt }, sender) => ({
    id,
    threadId,
    seq,
    changeNumber,
    kind: 'message',
    clientId,
    senderId: sender.id,
    sender,
    body,
    mentions: [],
    attachmentUrl: null,
    attachmentType: null,
    attachment: null,
    meetup: null,
    card: null,
    replyTo: null,
    reactions: [],
    sentAt,
    editedAt: null,
    deletedAt: null,
    pinnedAt: null,
});

function presentQuote(row, { getPerson, isVisible }) {
    const visibleIds = row.mentionedIds.filter(isVisible);
    const presentMention = (userId) => {
        if (!visibleIds.includes(userId)) {
            return '@member';
        }
        return getPerson(userId).id ? toMentionToken(userId) : `@${DELETED_PERSON.displayName}`;
    };
    return {
        id: row.id,
        seq: row.seq,
        sender: getPerson(row.senderId),
        body: replaceMentions(row.body, presentMention),
        mentions: visibleIds.map(getPerson).filter((person) => person.id),
        attachmentType: row.file?.type ?? null,
        deletedAt: row.deletedAt && new Date(row.deletedAt),
    };
}

function presentReactions(row, { isVisible }) {
    const reactions = row.reactions.filter((reaction) => isVisible(reaction.userId));
    return REACTION_EMOJIS.map((emoji) => ({
        emoji,
        userIds: reactions.filter((reaction) => reaction.emoji === emoji).map((reaction) => reaction.userId),
    })).filter(({ userIds }) => userIds.length > 0);
}

function presentMemberMessage(row, people) {
    // Socket events pass through no response schema, so the file's private columns are dropped here.
    const attachment = row.file && fileSchema.parse(presentFile(row.file));
    return Object.assign(presentTextMessage(row, people.getPerson(row.senderId)), presentQuote(row, people), {
        attachmentUrl: attachment?.url ?? null,
        attachment,
        meetup: row.meetup,
        card: row.cardKind && { kind: row.cardKind, id: row.cardId },
        replyTo: row.original && presentQuote(row.original, people),
        reactions: presentReactions(row, people),
        editedAt: row.editedAt,
        pinnedAt: row.pinnedAt,
    });
}

function presentLine(context, row, { getPerson, isVisible }) {
    if (!isVisible(row.senderId)) {
        return { ...presentTextMessage(row, DELETED_PERSON), kind: 'hidden' };
    }
    const person = getPerson(row.senderId);
    const getText = context.registry.getEntries('lineKinds')[row.lineKind];
    const body = getText({ personName: isolateRightToLeft(person.displayName), data: row.lineData });
    return { ...presentTextMessage({ ...row, body }, person), kind: 'line' };
}

/** The users whom a message names without their having written it. */
const listNamedUserIds = (row) => [
    ...row.mentionedIds,
    ...(row.original?.mentionedIds ?? []),
    ...row.reactions.map((reaction) => reaction.userId),
    ...(row.lineKind && row.senderId ? [row.senderId] : []),
];

async function loadUnlistedKeys(context, rows, userIds) {
    if (userIds.length === 0) {
        return new Set();
    }
    const memberships = await context.db
        .selectFrom('threadMemberships')
        .select(['threadId', 'userId'])
        .where(isAnyOf('threadId', [...new Set(rows.map((row) => row.threadId))]))
        .where(isAnyOf('userId', [...new Set(userIds)]))
        .where('isListed', '=', false)
        .execute();
    return new Set(memberships.map(({ threadId, userId }) => `${threadId}:${userId}`));
}

/**
 * Loads the people of `rows` (from selectMessages). `present(row, viewer)` then returns messageSchema for a
 * viewer `{ userId, isModerator }`. Unless `dependsOnViewer`, every viewer gets the same result.
 */
export async function createMessagePresenter(context, rows) {
    const namedUserIds = rows.flatMap(listNamedUserIds);
    const senderIds = rows.flatMap((row) => [row.senderId, row.original?.senderId]).filter(Boolean);
    const getPerson = await loadPersonLookup(context, [...senderIds, ...namedUserIds]);
    const unlistedKeys = await loadUnlistedKeys(context, rows, namedUserIds);
    return {
        dependsOnViewer: unlistedKeys.size > 0,
        present(row, viewer) {
            const isVisible = (userId) =>
                canSeeMember(viewer, { userId, isListed: !unlistedKeys.has(`${row.threadId}:${userId}`) });
            const people = { getPerson, isVisible };
            return row.lineKind ? presentLine(context, row, people) : presentMemberMessage(row, people);
        },
    };
}

export async function presentMessages(context, rows, viewer) {
    const { present } = await createMessagePresenter(context, rows);
    return rows.map((row) => present(row, viewer));
}

export async function loadPresentedMessage(context, messageId, viewer) {
    const rows = await selectMessages(context).where('messages.id', '=', messageId).execute();
    const [message] = await presentMessages(context, rows, viewer);
    return message;
}
