import { chatRefusals } from './refusals.js';

/** Returns the refusal that a member's post would get, or null. `hasPartner` matters in private threads only. */
export function getPostingRefusal({ kind, isAnnouncementsOnly }, { isModerator, isSilenced }, hasPartner) {
    if (kind === 'private' && !hasPartner) {
        return chatRefusals.partnerGone();
    }
    if (isModerator) {
        return null;
    }
    if (isSilenced) {
        return chatRefusals.silenced();
    }
    return isAnnouncementsOnly ? chatRefusals.announcementsOnly() : null;
}

/** An unlisted member, such as a customer, is visible only to themselves and to moderators. */
export const canSeeMember = (viewer, member) =>
    member.isListed || viewer.isModerator || viewer.userId === member.userId;

export const canPinMessages = (thread) => thread.kind === 'private' || thread.isModerator;

export const canDeleteMessage = (thread, message, userId) => message.senderId === userId || thread.isModerator;
