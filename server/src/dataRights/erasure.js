import { DAY_MS } from '@sevenish/core/common/durations';
import { ERASURE_DELAY_DAYS } from '@sevenish/core/dataRights/deletion';
import { recordTextChange } from '../chat/changeLog.js';
import { removeMessage } from '../chat/messageChanges.js';
import { deleteFiles } from '../files/files.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { renderMail } from '../platform/mailTemplate.js';
import { runHooks } from '../platform/registry.js';

const CONFIRMATION_LIFETIME_MS = 3 * DAY_MS;

// Group covers and business documents in use belong to their group.
const PERSONAL_FILE_PURPOSES = ['avatar', 'attachment'];

const selectDueUsers = (context) =>
    context.db
        .selectFrom('users')
        .select(['id', 'email', 'erasesMessages'])
        .where('deletionRequestedAt', '<=', context.clock.getNowPlus(-ERASURE_DELAY_DAYS * DAY_MS));

const selectWrittenMessages = (tx, userId) =>
    tx.db.selectFrom('messages').select('id').where('senderId', '=', userId).where('lineKind', 'is', null);

/** Removes the member's attachments and, if they asked for it, their text. */
async function eraseMessageContent(tx, user) {
    const messages = await selectWrittenMessages(tx, user.id)
        .select(['threadId', 'body'])
        .$if(!user.erasesMessages, (query) => query.where('fileId', 'is not', null))
        .orderBy('threadId')
        .execute();
    for (const { id: messageId, threadId, body } of messages) {
        if (user.erasesMessages || body === '') {
            await removeMessage(tx, { threadId, messageId });
        } else {
            await recordTextChange(tx, threadId, messageId);
        }
    }
    await tx.db.deleteFrom('messageRevisions').where('messageId', 'in', selectWrittenMessages(tx, user.id)).execute();
}

async function erasePersonalFiles(tx, userId) {
    const files = await tx.db
        .selectFrom('files')
        .select('id')
        .where('ownerId', '=', userId)
        .where((eb) => eb('purpose', 'in', PERSONAL_FILE_PURPOSES).or('isClaimed', '=', false))
        .execute();
    const fileIds = files.map((file) => file.id);
    await deleteFiles(tx, fileIds);
}

async function enqueueConfirmation(tx, email) {
    const { id: confirmationId } = await tx.db
        .insertInto('erasureConfirmations')
        .values({ email, expiresAt: tx.clock.getNowPlus(CONFIRMATION_LIFETIME_MS) })
        .returning('id')
        .executeTakeFirstOrThrow();
    await enqueueJob(tx, 'sendErasureConfirmation', { confirmationId });
}

function eraseUser(context, { userId }) {
    return runInTransaction(context, async (tx) => {
        const user = await selectDueUsers(tx).where('id', '=', userId).forUpdate().executeTakeFirst();
        // The member may have kept their account since this job was added.
        if (!user) {
            return;
        }
        await eraseMessageContent(tx, user);
        await erasePersonalFiles(tx, userId);
        // Foreign keys delete or anonymise every other row, as userData.js lists.
        await tx.db.deleteFrom('users').where('id', '=', userId).execute();
        await runHooks(tx, 'user.erased', { userId });
        await enqueueConfirmation(tx, user.email);
    });
}

/** Adds one job per member, so that a failure delays no other erasure. */
async function enqueueDueErasures(context) {
    for (const { id: userId } of await selectDueUsers(context).execute()) {
        await enqueueJob(context, 'eraseUser', { userId }, { jobKey: `eraseUser:${userId}` });
    }
}

async function sendErasureConfirmation(context, { confirmationId }) {
    const confirmation = await context.db
        .selectFrom('erasureConfirmations')
        .select('email')
        .where('id', '=', confirmationId)
        .executeTakeFirst();
    if (!confirmation) {
        return;
    }
    await context.mailer.sendMail({
        to: confirmation.email,
        subject: 'Your Sevenish account has been erased',
        ...renderMail({
            heading: 'Your account has been erased',
            paragraphs: ['As you asked, we have erased your account and its files. This is our last e-mail to you.'],
        }),
    });
    await context.db.deleteFrom('erasureConfirmations').where('id', '=', confirmationId).execute();
}

export const erasureJobs = {
    enqueueDueErasures: { run: enqueueDueErasures, cron: '50 * * * *' },
    eraseUser: { run: eraseUser },
    sendErasureConfirmation: { run: sendErasureConfirmation },
};
