import { DAY_MS } from '@sevenish/core/common/durations';
import { formatInviteCode, INVITE_LIFETIME_DAYS } from '@sevenish/core/invites/codes';
import { parseEmailAddresses } from '@sevenish/core/invites/emailAddresses';
import { getInviteSentence } from '@sevenish/core/invites/inviteText';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { enqueueJob } from '../../platform/jobs.js';
import { renderMail } from '../../platform/mailTemplate.js';
import { consumeQuota } from '../../platform/quotas.js';
import { getInviteTarget, getInviteUrl, insertInvites } from './invites.js';
import { findInvitePreview } from './redemption.js';

const INVITE_MAIL_QUOTA = {
    name: 'inviteMails',
    limit: 200,
    windowMs: DAY_MS,
    message: 'You can e-mail up to 200 invites a day. Share a link, or try again tomorrow.',
};

/** Queues one mail, with its own code, for each address in the pasted text `addresses`. Returns their number. */
export async function inviteByEmail(tx, user, { targetKind, targetId, addresses }) {
    const target = getInviteTarget(tx, targetKind);
    await target.assertCanInvite(tx, user, targetId);
    const rows = parseEmailAddresses(addresses).addresses.map((pendingEmail) => ({
        [target.column]: targetId,
        pendingEmail,
    }));
    await consumeQuota(tx, INVITE_MAIL_QUOTA, user.id, rows.length);
    for (const invite of await insertInvites(tx, user.id, rows)) {
        await enqueueJob(tx, 'sendInviteMail', { inviteId: invite.id });
    }
    return rows.length;
}

async function isRecipientBlocked(context, { inviterId, pendingEmail }) {
    const recipient = await context.db
        .selectFrom('users')
        .select('id')
        .where('email', '=', pendingEmail)
        .where(isBlockedWith(inviterId, 'users.id'))
        .executeTakeFirst();
    return recipient !== undefined;
}

function buildInviteMail(context, preview) {
    const heading = getInviteSentence(preview);
    const body = renderMail({
        heading,
        paragraphs: [
            preview.facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
            'Sevenish is an app for meeting people nearby who share your hobby.',
            `Your code is ${formatInviteCode(preview.code)}. It works once, for ${INVITE_LIFETIME_DAYS} days.`,
        ],
        button: { text: 'See the invite', url: getInviteUrl(context, preview.code) },
    });
    return { subject: `${heading} on Sevenish`, ...body };
}

/** Blocks are checked here, so the inviter's response reveals nothing about who owns an address. */
export async function sendInviteMail(context, { inviteId }) {
    const invite = await context.db.selectFrom('invites').selectAll().where('id', '=', inviteId).executeTakeFirst();
    if (!invite?.pendingEmail) {
        return;
    }
    const preview = await findInvitePreview(context, invite.code);
    if (preview?.status === 'open' && !(await isRecipientBlocked(context, invite))) {
        await context.mailer.sendMail({ to: invite.pendingEmail, ...buildInviteMail(context, preview) });
    }
    await context.db.updateTable('invites').set({ pendingEmail: null }).where('id', '=', inviteId).execute();
}
