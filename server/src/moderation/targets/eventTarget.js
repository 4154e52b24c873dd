import { removeMessage } from '../../chat/messageChanges.js';
import { updateThread } from '../../chat/threads.js';
import { loadEvent, selectEventRows } from '../../events/access.js';
import { invalidateEvent } from '../../events/audience.js';
import { cancelEvent } from '../../events/hosting/cancelEvent.js';
import { loadPresentedEvent } from '../../events/presentEvents.js';
import { isAnyOf } from '../../platform/database/expressions.js';

const REDACTED_COLUMNS = { title: 'Removed event', description: '', venueLabel: 'Place removed' };

async function loadTarget(context, reporter, eventId) {
    const event = await loadEvent(context, reporter, eventId);
    const { hosts } = await loadPresentedEvent(context, reporter, eventId);
    return {
        record: event,
        subjectId: event.creatorId,
        groupId: event.groupId,
        person: hosts.find((host) => host.id === event.creatorId) ?? null,
        title: event.title,
    };
}

const collectEvidence = (tx, event) =>
    [
        { field: 'name', body: event.title },
        { field: 'description', body: event.description },
        { field: 'hobbies', body: event.hobbyName },
        { field: 'place', body: event.venueLabel },
    ].map((entry) => ({ ...entry, authorId: event.creatorId }));

const findContent = (context, eventId) => selectEventRows(context).where('events.id', '=', eventId).executeTakeFirst();

async function removeEventCards(tx, eventIds) {
    const cards = await tx.db
        .selectFrom('messages')
        .select(['id as messageId', 'threadId'])
        .where(isAnyOf('cardId', eventIds))
        .orderBy('threadId')
        .execute();
    for (const card of cards) {
        await removeMessage(tx, card);
    }
}

/** Cancels the event and its whole series. A cancelled event stays readable, so its text is redacted too. */
async function removeContent(tx, event) {
    const occurrences = event.seriesId
        ? await selectEventRows(tx).where('seriesId', '=', event.seriesId).orderBy('seriesIndex').execute()
        : [event];
    // Cancelled before the redaction, so that the notice tells attendees which event it is.
    await cancelEvent(tx, occurrences[0], { scope: 'following', reason: 'Removed by Sevenish moderators' });

    const eventIds = occurrences.map((occurrence) => occurrence.id);
    await tx.db.updateTable('events').set(REDACTED_COLUMNS).where(isAnyOf('id', eventIds)).execute();
    await removeEventCards(tx, eventIds);
    if (event.hasOwnThread) {
        await updateThread(tx, { threadId: event.threadId, title: REDACTED_COLUMNS.title });
    }
    await invalidateEvent(tx, event);
}

export const eventTarget = { loadTarget, collectEvidence, findContent, removeContent };
