export const INVITE_CODE_LENGTH = 10;
export const INVITE_LIFETIME_DAYS = 7;

// Omits 0, 1, I, L and O, which are misread, and the other vowels, so that no code spells a word.
export const INVITE_CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

const CODE_IN_LINK_PATTERN = /\/(?:i|invites)\/([a-z0-9]{10})\b/i;

/** Returns the code of the invite link in `text`, or null if it holds no such link. */
export const findLinkedInviteCode = (text) => text.match(CODE_IN_LINK_PATTERN)?.[1].toUpperCase() ?? null;

/** Returns the canonical form of a typed code, or the code of a pasted link. */
export const normalizeInviteCode = (text) =>
    findLinkedInviteCode(text) ?? text.replace(/[^a-z0-9]/gi, '').toUpperCase();

export const formatInviteCode = (code) => `${code.slice(0, 5)}-${code.slice(5)}`;
