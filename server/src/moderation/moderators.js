import { moderationRefusals } from '@sevenish/core/moderation/refusals';
import { isAnyOf } from '../platform/database/expressions.js';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';

export const isModerator = (context, user) => user.isActive && context.settings.moderatorEmails.includes(user.email);

export function assertModerator(context, user) {
    if (!isModerator(context, user)) {
        throw moderationRefusals.moderatorsOnly();
    }
}

export async function listModeratorIds(context) {
    const moderators = await context.db
        .selectFrom('users')
        .select('id')
        .where(isAnyOf('email', context.settings.moderatorEmails))
        .execute();
    return moderators.map((moderator) => moderator.id);
}

export async function invalidateModerationReads(tx) {
    await invalidateForUsers(tx, await listModeratorIds(tx), ['/moderation']);
}
