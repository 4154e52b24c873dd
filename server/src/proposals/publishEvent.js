import { MINUTE_MS } from '@sevenish/core/common/durations';
import { loadMemberThread } from '../chat/threadAccess.js';
import { announceEvent, createEvent } from '../events/hosting/createEvent.js';
import { addInvitees } from '../events/invitations/invitees.js';
import { describeEvent, getEventData } from '../events/notifications/eventTexts.js';
import { updateProposal, updateProposalCard } from './proposalCard.js';
import { sendProposalNotice, withdrawProposalNotices } from './proposalNotices.js';
import { loadThreadScope } from './threadScope.js';
import { convertVotesToRsvps, listInviteeIds } from './voterRsvps.js';

// The proposal's message becomes the card. Voters, the host included, get RSVPs from their votes and then a notice.
const CREATION_OPTIONS = { skipCard: true, skipAnnouncement: true, skipHostRsvp: true };

/** Returns the eventInputSchema value for `option` with `host` as the creator. */
export async function buildEventDraft(context, proposal, { host, option }) {
    const { visibility, ageRange } = await loadThreadScope(context, host, proposal.thread);
    return {
        ...ageRange,
        groupId: proposal.groupId,
        visibility,
        title: proposal.title,
        hobby: { name: proposal.hobbyName },
        startsAt: option.at.toISOString(),
        endsAt: new Date(option.at.getTime() + proposal.durationMinutes * MINUTE_MS).toISOString(),
        point: option.point,
        venueLabel: option.label,
        capacity: proposal.capacity,
    };
}

async function markAgreed(tx, proposal, { option, event, card }) {
    const meetup = { point: { lat: event.lat, lng: event.lng }, label: event.venueLabel, at: event.startsAt };
    await updateProposal(tx, proposal.id, { outcome: 'agreed', chosenOptionId: option.id, eventId: event.id });
    await updateProposalCard(tx, proposal, { card, meetup, summary: describeEvent(event) });
    await withdrawProposalNotices(tx, proposal);
}

/** Creates the event of a meetup of two. Both are hosts, so either can change it or call it off. */
export async function publishMeetup(tx, proposal, { host, option, input }) {
    const { id: threadId, userId: actorId, partnerId } = proposal.thread;
    const event = await createEvent(tx, host, input, { ...CREATION_OPTIONS, privateThreadId: threadId });
    const hostThread = await loadMemberThread(tx, host.id, threadId);
    await tx.db.insertInto('eventHosts').values({ eventId: event.id, userId: hostThread.partnerId }).execute();
    await convertVotesToRsvps(tx, event, { hostThread, optionId: option.id });
    await markAgreed(tx, proposal, { option, event });
    await sendProposalNotice(tx, proposal, {
        kind: 'proposal.accepted',
        userIds: [partnerId],
        actorId,
        data: getEventData(event),
    });
}

async function sendPublicationNotices(tx, proposal, { event, rsvps, pickerId }) {
    const rolesByUserId = new Map([[event.creatorId, 'hosting']]);
    for (const { userId, answer } of rsvps.filter((rsvp) => rsvp.answer !== 'no')) {
        rolesByUserId.set(userId, answer);
    }
    rolesByUserId.delete(pickerId);
    for (const role of new Set(rolesByUserId.values())) {
        await sendProposalNotice(tx, proposal, {
            kind: 'proposal.published',
            userIds: [...rolesByUserId.keys()].filter((userId) => rolesByUserId.get(userId) === role),
            data: { ...getEventData(event), role },
        });
    }
}

/** Creates the event of a locked proposal in a group's or an event's thread. `pickerId` is null for a threshold. */
export async function publishEvent(tx, proposal, { host, option, input, pickerId = null }) {
    const hostThread = await loadMemberThread(tx, host.id, proposal.threadId);
    const event = await createEvent(tx, host, input, CREATION_OPTIONS);
    // The thread's members see the card, so they must be able to see its event.
    if (event.visibility === 'invited') {
        await addInvitees(tx, [event], await listInviteeIds(tx, event, hostThread));
    }
    const rsvps = await convertVotesToRsvps(tx, event, { hostThread, optionId: option.id });
    await markAgreed(tx, proposal, { option, event, card: { kind: 'event', id: event.id } });
    await sendPublicationNotices(tx, proposal, { event, rsvps, pickerId });
    await announceEvent(tx, event, [host.id, ...(input.coHostIds ?? []), ...(input.inviteeIds ?? [])]);
    return event;
}
