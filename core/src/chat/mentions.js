// A mention is stored as <@user id>, so it follows a change of name and holds nothing of an erased member.
const MENTION_PATTERN = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/g;

export const toMentionToken = (userId) => `<@${userId}>`;

export const listMentionedIds = (body) => [...new Set([...body.matchAll(MENTION_PATTERN)].map((match) => match[1]))];

/** Replaces each mention in `body` with `getReplacement(userId)`. */
export const replaceMentions = (body, getReplacement) =>
    body.replace(MENTION_PATTERN, (token, userId) => getReplacement(userId));

/** Splits a message's body into `{ text }` segments. A mention's segment reads "@Name" and also has `userId`. */
export function splitMentions({ body, mentions }) {
    const toMentionSegment = (userId) => {
        const person = mentions.find((mention) => mention.id === userId);
        return person ? { text: `@${person.displayName}`, userId } : { text: '@member' };
    };
    // With one capture group, split returns the captured ids at the odd indexes.
    return body
        .split(MENTION_PATTERN)
        .map((part, index) => (index % 2 === 1 ? toMentionSegment(part) : { text: part }))
        .filter((segment) => segment.text !== '');
}

export const getPlainText = (message) =>
    splitMentions(message)
        .map((segment) => segment.text)
        .join('');
