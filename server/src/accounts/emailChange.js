import { accountRefusals } from '@sevenish/core/accounts/refusals';
import { runInTransaction } from '../platform/database/transactions.js';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';
import { renderMail } from '../platform/mailTemplate.js';
import { redeemOneTimeCode, sendOneTimeCode } from './oneTimeCodes.js';
import { presentOwnUser } from './profile.js';

const UNIQUE_VIOLATION_CODE = '23505';
const MIN_PERMANENT_SMTP_CODE = 500;

const getPurpose = (user) => `emailChange:${user.id}`;

/** The response is the same for an address that another account uses, so it reveals no account. */
export async function sendEmailChangeCode(context, user, { email, ip }) {
    if (email === user.email) {
        throw accountRefusals.emailUnchanged();
    }
    await sendOneTimeCode(context, { purpose: getPurpose(user), email, ip });
}

/** Sent inline, because a job's payload would keep the old address after the account is erased. */
async function notifyOldAddress(context, oldEmail, newEmail) {
    try {
        await context.mailer.sendMail({
            to: oldEmail,
            subject: 'Your Sevenish e-mail address has changed',
            ...renderMail({
                heading: 'Your e-mail address has changed',
                paragraphs: [
                    `Your Sevenish account now signs in with ${newEmail}.`,
                    "If you didn't do this, contact us at once.",
                ],
                button: { text: 'Contact us', url: `${context.settings.publicUrl}/legal/contact` },
            }),
        });
    } catch (error) {
        context.log.error({ code: error.code }, 'SMTP delivery of an address change notice failed');
        // A mailbox that no longer exists is a common reason for the change, and must not prevent it.
        const isMailboxGone = error.command === 'RCPT TO' && error.responseCode >= MIN_PERMANENT_SMTP_CODE;
        if (!isMailboxGone) {
            throw accountRefusals.mailUnavailable();
        }
    }
}

export async function changeEmail(context, user, { email, code, ip }) {
    await redeemOneTimeCode(context, { purpose: getPurpose(user), email, code, ip });
    return runInTransaction(context, async (tx) => {
        const updatedUser = await tx.db
            .updateTable('users')
            .set({ email })
            .where('id', '=', user.id)
            .returningAll()
            .executeTakeFirstOrThrow()
            .catch((error) => {
                throw error.code === UNIQUE_VIOLATION_CODE ? accountRefusals.emailTaken() : error;
            });
        await notifyOldAddress(tx, user.email, email);
        await invalidateForUsers(tx, [user.id], ['/me']);
        return presentOwnUser(tx, updatedUser);
    });
}
