import { randomInt } from 'node:crypto';
import { accountRefusals } from '@sevenish/core/accounts/refusals';
import { CODE_LENGTH } from '@sevenish/core/accounts/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { isAnyOf } from '../platform/database/expressions.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { renderMail } from '../platform/mailTemplate.js';
import { assertQuotaAvailable, consumeQuota, releaseQuotaUses } from '../platform/quotas.js';
import { hashSecret } from '../platform/secrets.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_TRIES_PER_CODE = 5;

const CODE_WINDOW = { windowMs: HOUR_MS, message: 'Too many codes were asked for. Try again in an hour.' };
const FAILURE_WINDOW = { windowMs: DAY_MS, message: 'Too many wrong codes. Try again tomorrow.' };

// An address's ceiling is three times one requester's, so a single stranger cannot lock its owner out.
const CODES_PER_REQUESTER = { name: 'codesPerRequester', limit: 5, ...CODE_WINDOW };
const CODES_PER_EMAIL = { name: 'codesPerEmail', limit: 15, ...CODE_WINDOW };
const FAILURES_PER_REQUESTER = { name: 'failuresPerRequester', limit: 20, ...FAILURE_WINDOW };
const FAILURES_PER_EMAIL = { name: 'failuresPerEmail', limit: 60, ...FAILURE_WINDOW };
// Lets 200 people behind one venue's IP address ask for five codes each.
const CODES_PER_IP = { name: 'codesPerIp', limit: 1000, ...CODE_WINDOW };

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

async function storeCode(tx, { purpose, email, ip }, code) {
    const values = {
        codeHash: hashSecret(tx, email, code),
        failedCount: 0,
        expiresAt: tx.clock.getNowPlus(CODE_LIFETIME_MINUTES * MINUTE_MS),
    };
    await tx.db
        .insertInto('oneTimeCodes')
        .values({ subjectHash: hashSecret(tx, purpose, email), requesterHash: hashSecret(tx, ip), ...values })
        .onConflict((conflict) => conflict.columns(['subjectHash', 'requesterHash']).doUpdateSet(values))
        .execute();
}

/** Mails a code for `purpose` to `email`. It replaces only the code that the same `ip` asked for. */
export async function sendOneTimeCode(context, { purpose, email, ip }) {
    const code = generateCode();
    const quotaUseIds = await runInTransaction(context, async (tx) => {
        const useIds = [
            await consumeQuota(tx, CODES_PER_EMAIL, email),
            await consumeQuota(tx, CODES_PER_REQUESTER, [email, ip]),
            await consumeQuota(tx, CODES_PER_IP, ip),
        ];
        await storeCode(tx, { purpose, email, ip }, code);
        return useIds;
    });
    try {
        // Sent inline, because a job's payload would store the code in plain text.
        await context.mailer.sendMail({
            to: email,
            subject: `${code} is your Sevenish code`,
            ...renderMail({
                heading: 'Your code',
                code,
                paragraphs: [
                    `Enter it in Sevenish to continue. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
                    "If you didn't ask for it, you can ignore this e-mail.",
                ],
            }),
        });
    } catch (error) {
        context.log.error({ code: error.code }, 'SMTP delivery of a one-time code failed');
        await releaseQuotaUses(context, quotaUseIds);
        throw accountRefusals.mailUnavailable();
    }
}

/**
 * A requester with a code of their own is checked against that code alone, so their guesses cannot use up
 * another requester's tries. Otherwise every code is a candidate: a phone may change network mid-sign-in.
 */
async function listCandidateCodes(tx, subjectHash, ip) {
    const codes = await tx.db
        .selectFrom('oneTimeCodes')
        .selectAll()
        .where('subjectHash', '=', subjectHash)
        .where('expiresAt', '>', tx.clock.getNow())
        .execute();
    const requesterHash = hashSecret(tx, ip);
    const ownCodes = codes.filter((row) => row.requesterHash === requesterHash);
    return (ownCodes.length > 0 ? ownCodes : codes).filter((row) => row.failedCount < MAX_TRIES_PER_CODE);
}

async function tryCode(tx, { purpose, email, ip, code }) {
    // The per-address quota lock also serialises concurrent tries of one code.
    await assertQuotaAvailable(tx, FAILURES_PER_EMAIL, email);
    await assertQuotaAvailable(tx, FAILURES_PER_REQUESTER, [email, ip]);

    const subjectHash = hashSecret(tx, purpose, email);
    const candidates = await listCandidateCodes(tx, subjectHash, ip);
    if (candidates.some((row) => row.codeHash === hashSecret(tx, email, code))) {
        await tx.db.deleteFrom('oneTimeCodes').where('subjectHash', '=', subjectHash).execute();
        return true;
    }

    const requesterHashes = candidates.map((row) => row.requesterHash);
    await tx.db
        .updateTable('oneTimeCodes')
        .set((eb) => ({ failedCount: eb('failedCount', '+', 1) }))
        .where('subjectHash', '=', subjectHash)
        .where(isAnyOf('requesterHash', requesterHashes))
        .execute();
    await consumeQuota(tx, FAILURES_PER_EMAIL, email);
    await consumeQuota(tx, FAILURES_PER_REQUESTER, [email, ip]);
    return false;
}

/** Spends the code or throws a 401 refusal. Call it outside a transaction, so that a failed try is committed. */
export async function redeemOneTimeCode(context, attempt) {
    if (context.db.isTransaction) {
        throw new Error('redeemOneTimeCode requires a context without an open transaction');
    }
    const isValid = await runInTransaction(context, (tx) => tryCode(tx, attempt));
    if (!isValid) {
        throw accountRefusals.wrongCode();
    }
}
