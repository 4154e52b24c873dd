import { commonRefusals } from '@sevenish/core/common/refusals';
import { acquireLock, runInTransaction } from './database/transactions.js';
import { hashSecret } from './secrets.js';

// A quota is `{ name, limit, windowMs, message }`: a sliding-window limit that all processes share.

/** Throws a 429 refusal if `amount` more uses would exceed `quota`. Holds the subject's lock until commit. */
export async function assertQuotaAvailable(tx, quota, subject, amount = 1) {
    const keyHash = hashSecret(tx, quota.name, subject);
    await acquireLock(tx, keyHash);
    const { usedAmount } = await tx.db
        .selectFrom('quotaUses')
        .select((eb) => eb.fn.sum('amount').as('usedAmount'))
        .where('keyHash', '=', keyHash)
        .where('expiresAt', '>', tx.clock.getNow())
        .executeTakeFirstOrThrow();
    if ((usedAmount ?? 0) + amount > quota.limit) {
        throw commonRefusals.rateLimited(quota.message);
    }
}

/** Records a use of `quota` and returns its id, or throws a 429 refusal. */
export function consumeQuota(context, quota, subject, amount = 1) {
    return runInTransaction(context, async (tx) => {
        await assertQuotaAvailable(tx, quota, subject, amount);
        const { id } = await tx.db
            .insertInto('quotaUses')
            .values({
                keyHash: hashSecret(tx, quota.name, subject),
                amount,
                expiresAt: tx.clock.getNowPlus(quota.windowMs),
            })
            .returning('id')
            .executeTakeFirstOrThrow();
        return id;
    });
}

export async function releaseQuotaUses(context, useIds) {
    await context.db.deleteFrom('quotaUses').where('id', 'in', useIds).execute();
}
