import { Refusal } from '../common/Refusal.js';
import { MAX_PINNED_COUNT } from './schemas.js';

export const chatRefusals = {
    threadNotFound: () => new Refusal(404, 'not_found', "This chat isn't available to you any more."),
    silenced: () =>
        new Refusal(403, 'silenced', "An organiser has silenced you here. You can read, but you can't post."),
    announcementsOnly: () => new Refusal(403, 'announcements_only', 'Only organisers can post in this chat.'),
    moderatorsOnly: () => new Refusal(403, 'forbidden', 'Only organisers can do that.'),
    notAuthor: () => new Refusal(403, 'forbidden', 'You can only change your own messages.'),
    partnerGone: () => new Refusal(409, 'partner_gone', 'This person is no longer on Sevenish.'),
    messageDeleted: () => new Refusal(409, 'message_deleted', 'That message was deleted.'),
    notEditable: () => new Refusal(409, 'not_editable', "That message can't be edited."),
    moderatorNotSilenceable: () => new Refusal(409, 'moderator_not_silenceable', "Organisers can't be silenced."),
    tooManyPins: () =>
        new Refusal(409, 'too_many_pins', `A chat can have ${MAX_PINNED_COUNT} pinned messages. Unpin one first.`),
    emptyMessage: () => new Refusal(422, 'invalid_input', "A message can't be empty."),
};
