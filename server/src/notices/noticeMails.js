import { posix } from 'node:path';
import { DAY_MS } from '@sevenish/core/common/durations';
import { NOTICE_CATEGORY_LABELS } from '@sevenish/core/notices/categories';
import { sql } from 'kysely';
import { findUser } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { renderMail } from '../platform/mailTemplate.js';
import { listMutedCategories } from './noticeSettings.js';
import { presentNotices } from './presentNotices.js';
import { createUnsubscribeUrl } from './unsubscribe.js';

const DIGEST_COOLDOWN_MS = DAY_MS;
const MAX_DIGEST_ITEM_COUNT = 10;
// A digest's unsubscribe link turns these off, and any other category that the digest contains.
const DIGEST_CATEGORIES = ['messages', 'bonds'];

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
    const getAppUrl = (path) => context.settings.webAppUrl + posix.join('/', path ?? 'notices');
    const unsubscribeUrl = createUnsubscribeUrl(context, user.id, categories);
    const body = renderMail({
        heading,
        items: notices.map(({ text, path }) => ({ text, url: getAppUrl(path) })),
        button: { text: 'Open Sevenish', url: getAppUrl(buttonPath) },
        footerLinks: [
            { text: 'Choose what we send', url: getAppUrl('settings/notices') },
            { text: 'Unsubscribe', url: unsubscribeUrl },
        ],
    });
    await context.mailer.sendMail({
        to: user.email,
        subject,
        ...body,
        list: { unsubscribe: unsubscribeUrl },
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

/** The cooldown starts with the job, so a user has one digest job a day however often it is retried. */
function enqueueDigestMails(context) {
    return runInTransaction(context, async (tx) => {
        const now = tx.clock.getNow();
        const { rows } = await sql`
            INSERT INTO digest_cooldowns (user_id, expires_at)
            SELECT user_id, ${tx.clock.getNowPlus(DIGEST_COOLDOWN_MS)} FROM notices
            WHERE digest_due_at <= ${now}
            GROUP BY user_id
            ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at
            WHERE digest_cooldowns.expires_at <= ${now}
            RETURNING user_id`.execute(tx.db);
        for (const { userId } of rows) {
            await enqueueJob(tx, 'sendDigestMail', { userId });
        }
    });
}

async function sendDigestMail(context, { userId }) {
    const user = await findUser(context, userId);
    const rows = await context.db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', userId)
        .where('digestDueAt', 'is not', null)
        .orderBy('createdAt', 'desc')
        .execute();
    const notices = await listMailableNotices(context, user, rows);
    if (notices.length > 0) {
        await sendNoticeMail(context, user, {
            subject: notices.length === 1 ? notices[0].text : `You have ${notices.length} unread notices on Sevenish`,
            heading: 'While you were away',
            notices: notices.slice(0, MAX_DIGEST_ITEM_COUNT),
            buttonPath: 'notices',
            categories: [...new Set([...DIGEST_CATEGORIES, ...notices.map((notice) => notice.category)])],
        });
    } else {
        await context.db.deleteFrom('digestCooldowns').where('userId', '=', userId).execute();
    }
    const noticeIds = rows.map((row) => row.id);
    await context.db
        .updateTable('notices')
        .set({ digestDueAt: null })
        .where('userId', '=', userId)
        .where(isAnyOf('id', noticeIds))
        .execute();
}

export const noticeMailJobs = {
    enqueueUrgentMails: { run: enqueueUrgentMails },
    sendUrgentMail: { run: sendUrgentMail },
    enqueueDigestMails: { run: enqueueDigestMails, cron: '*/10 * * * *' },
    sendDigestMail: { run: sendDigestMail },
};
