import { DAY_MS } from '@sevenish/core/common/durations';
import { NOTICE_CATEGORY_LABELS } from '@sevenish/core/notices/categories';
import { findUser } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { acquireLock, runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { renderMailHtml, renderMailText } from './mailTemplate.js';
import { listDigestedCategories } from './noticeKinds.js';
import { listMutedCategories } from './noticeSettings.js';
import { presentNotices } from './presentNotices.js';
import { createUnsubscribeUrl } from './unsubscribe.js';

const MAX_DIGEST_ITEM_COUNT = 10;

/** Presents the `rows` that `user` accepts by e-mail. Toggles are read when the job runs, as a retry can be late. */
async function listMailableNotices(context, user, rows) {
    if (!user?.isActive) {
        return [];
    }
    const mutedCategories = await listMutedCategories(context, user.id, 'email');
    const notices = await presentNotices(context, rows);
    return notices.filter((notice) => !mutedCategories.includes(notice.category));
}

async function sendNoticeMail(context, user, { subject, heading, notices, buttonPath, categories }) {
    const getAppUrl = (path) => `${context.settings.webAppUrl}/${path ?? 'notices'}`;
    const content = {
        heading,
        items: notices.map(({ text, path }) => ({ text, url: getAppUrl(path) })),
        buttonUrl: getAppUrl(buttonPath),
        settingsUrl: getAppUrl('settings/notices'),
        unsubscribeUrl: createUnsubscribeUrl(context, user.id, categories),
    };
    await context.mailer.sendMail({
        to: user.email,
        subject,
        text: renderMailText(content),
        html: renderMailHtml(content),
        list: { unsubscribe: content.unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    });
}

/** One job per recipient, so a rejected address is retried without mailing the others again. */
function enqueueUrgentMails(context, { noticeId }) {
    return runInTransaction(context, async (tx) => {
        const rows = await tx.db.selectFrom('notices').select('userId').where('id', '=', noticeId).execute();
        for (const { userId } of rows) {
            await enqueueJob(tx, 'sendUrgentMail', { noticeId, userId });
        }
    });
}

async function sendUrgentMail(context, { noticeId, userId }) {
    const user = await findUser(context, userId);
    const rows = await context.db
        .selectFrom('notices')
        .selectAll()
        .where((eb) => eb.and({ id: noticeId, userId }))
        .execute();
    const [notice] = await listMailableNotices(context, user, rows);
    if (notice) {
        await sendNoticeMail(context, user, {
            subject: notice.text,
            heading: NOTICE_CATEGORY_LABELS[notice.category],
            notices: [notice],
            buttonPath: notice.path,
            categories: [notice.category],
        });
    }
}

/** Selects the notices that wait for a digest, of the users whose cooldown has ended. */
function selectDigestNotices(context) {
    const activeCooldown = context.db
        .selectFrom('digestCooldowns')
        .select('userId')
        .whereRef('digestCooldowns.userId', '=', 'notices.userId')
        .where('digestCooldowns.expiresAt', '>', context.clock.getNow());
    return context.db
        .selectFrom('notices')
        .where('digestDueAt', 'is not', null)
        .where((eb) => eb.not(eb.exists(activeCooldown)));
}

async function enqueueDigestMails(context) {
    const rows = await selectDigestNotices(context)
        .where('digestDueAt', '<=', context.clock.getNow())
        .select('userId')
        .distinct()
        .execute();
    for (const { userId } of rows) {
        await enqueueJob(context, 'sendDigestMail', { userId }, { jobKey: `digest:${userId}` });
    }
}

async function startDigestCooldown(context, userId) {
    const expiresAt = context.clock.getNowPlus(DAY_MS);
    await context.db
        .insertInto('digestCooldowns')
        .values({ userId, expiresAt })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ expiresAt }))
        .execute();
}

function sendDigestMail(context, { userId }) {
    return runInTransaction(context, async (tx) => {
        await acquireLock(tx, `digest:${userId}`);
        const user = await findUser(tx, userId);
        const rows = await selectDigestNotices(tx)
            .selectAll()
            .where('userId', '=', userId)
            .orderBy('createdAt', 'desc')
            .execute();
        const notices = await listMailableNotices(tx, user, rows);
        if (notices.length > 0) {
            await sendNoticeMail(tx, user, {
                subject:
                    notices.length === 1 ? notices[0].text : `You have ${notices.length} unread notices on Sevenish`,
                heading: 'While you were away',
                notices: notices.slice(0, MAX_DIGEST_ITEM_COUNT),
                buttonPath: 'notices',
                categories: listDigestedCategories(tx),
            });
            await startDigestCooldown(tx, userId);
        }
        // Updated after the SMTP call, so a slow mail server never holds a row lock that sendNotice needs.
        const noticeIds = rows.map((row) => row.id);
        await tx.db
            .updateTable('notices')
            .set({ digestDueAt: null })
            .where('userId', '=', userId)
            .where(isAnyOf('id', noticeIds))
            .execute();
    });
}

export const noticeMailJobs = {
    enqueueUrgentMails: { run: enqueueUrgentMails },
    sendUrgentMail: { run: sendUrgentMail },
    enqueueDigestMails: { run: enqueueDigestMails, cron: '*/10 * * * *' },
    sendDigestMail: { run: sendDigestMail },
};
