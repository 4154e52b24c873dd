import { randomInt } from 'node:crypto';
import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@sevenish/core/invites/codes';
import { consumeQuota } from '../../platform/quotas.js';

// Until then, an old link reads "expired" instead of "not found".
const EXPIRED_INVITE_RETENTION_MS = 90 * DAY_MS;

const INVITE_CODE_QUOTA = {
    name: 'inviteCodes',
    limit: 500,
    windowMs: DAY_MS,
    message: "You've reached today's limit of 500 invite links. Try again tomorrow.",
};

/**
 * Returns what a feature declared under `inviteTargets[targetKind]`:
 * - `column`: the column of `invites` that holds the target's id.
 * - `assertCanInvite(tx, user, targetId)`.
 * - `loadSummary(context, targetId)`: `{ title, description, hobbyName, facts }`, or null once the target is gone.
 * - `hasJoined(context, userId, targetId)`: whether the user has no need of a code.
 * - `acceptInvite(tx, { user, targetId, invite })`: admits the user, or throws a refusal.
 */
export function getInviteTarget(context, targetKind) {
    const target = context.registry.getEntries('inviteTargets')[targetKind];
    if (!target) {
        throw commonRefusals.invalidInput('targetKind: unknown invite target.');
    }
    return target;
}

export const generateInviteCode = () =>
    Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]).join(
        '',
    );

export const getInviteUrl = (context, code) => `${context.settings.publicUrl}/i/${code}`;

export const presentInviteLink = (context, { code, expiresAt }) => ({
    code,
    expiresAt,
    url: getInviteUrl(context, code),
});

/** Inserts a single-use invite from `inviterId` for each of `rows`, which hold the target and recipient columns. */
export function insertInvites(tx, inviterId, rows) {
    const createdAt = tx.clock.getNow();
    const expiresAt = tx.clock.getNowPlus(INVITE_LIFETIME_DAYS * DAY_MS);
    return tx.db
        .insertInto('invites')
        .values(rows.map((row) => ({ ...row, code: generateInviteCode(), inviterId, createdAt, expiresAt })))
        .returningAll()
        .execute();
}

export async function createInviteLink(tx, user, { targetKind, targetId }) {
    const target = getInviteTarget(tx, targetKind);
    await target.assertCanInvite(tx, user, targetId);
    await consumeQuota(tx, INVITE_CODE_QUOTA, user.id);
    const [invite] = await insertInvites(tx, user.id, [{ [target.column]: targetId }]);
    return presentInviteLink(tx, invite);
}

/** Deletes the invites from and to `user`, whatever their target. */
export async function deleteUserInvites(tx, user) {
    await tx.db
        .deleteFrom('invites')
        .where((eb) => eb.or({ inviterId: user.id, inviteeUserId: user.id, pendingEmail: user.email }))
        .execute();
}

export async function deleteOldInvites(context) {
    const deletion = context.db.deleteFrom('invites');
    await deletion.where('expiresAt', '<', context.clock.getNowPlus(-EXPIRED_INVITE_RETENTION_MS)).execute();
    // An undeliverable mail must not leave its address behind.
    await deletion.where('expiresAt', '<', context.clock.getNow()).where('pendingEmail', 'is not', null).execute();
}
