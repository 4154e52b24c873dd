import { sendNotice, withdrawNotices } from '../../notices/sendNotice.js';
import { describeCancellation, describeEvent, describeMove, describeResult, getEventData } from './eventTexts.js';

const defineKind = (icon, getText, options) => ({
    category: 'events',
    icon,
    getText,
    getPath: ({ eventId }) => `events/${eventId}`,
    ...options,
});

const URGENT = { isUrgent: true };

export const eventNoticeKinds = {
    'event.invited': defineKind(
        'mail-open',
        ({ actorName, data }) => `${actorName} invited you to ${describeEvent(data)}`,
        { isDigested: true },
    ),
    'event.announced': defineKind('calendar', ({ data }) => `Coming up: ${describeEvent(data)}. Are you in?`),
    'event.nudged': defineKind(
        'hand-left',
        ({ actorName, data }) => `${actorName} is waiting for your answer to ${describeEvent(data)}`,
        { isDigested: true },
    ),
    'event.hostAdded': defineKind('ribbon', ({ data }) => `You're now a host of ${describeEvent(data)}`),
    'event.moved': defineKind('swap-horizontal', ({ data }) => describeMove(data), URGENT),
    'event.cancelled': defineKind('close-circle', ({ data }) => describeCancellation(data), URGENT),
    'event.promoted': defineKind(
        'checkmark-circle',
        ({ data }) => `A place came free. You're going to ${describeEvent(data)}`,
        URGENT,
    ),
    'event.walkedIn': defineKind(
        'checkbox',
        ({ actorName, data }) => `${actorName} checked you in at ${describeEvent(data)}`,
    ),
    // It names nobody, because a host may not be allowed to see the attendee.
    'event.droppedOut': defineKind('exit', ({ data }) => `Someone dropped out of ${describeEvent(data)}`),
    'event.removed': defineKind(
        'person-remove',
        ({ data }) => `You're no longer on the list for ${describeEvent(data)}`,
        {
            ...URGENT,
            getPath: () => '/plans',
        },
    ),
    'event.offered': defineKind(
        'flash',
        ({ data }) => `One short near you: ${describeEvent(data)}. The first to say Going gets the place`,
        URGENT,
    ),
    'event.teamAssigned': defineKind('shirt', ({ data }) => `You're on ${data.teamName} for ${describeEvent(data)}`),
    'event.result': defineKind('trophy', ({ data }) => `Result of ${describeResult(data)}`),
    'event.reminder': defineKind('alarm', ({ data }) => `Reminder: ${describeEvent(data)} at ${data.venueLabel}`, {
        category: 'reminders',
    }),
    'event.bondsSuggested': defineKind('people', ({ data }) => `How was ${data.title}? Bond with the people you met`),
    'event.repeatSuggested': defineKind('repeat', ({ data }) => `${data.title}: same time next week?`),
};

/** A recipient's earlier notice of the same `kind` about `event` is replaced. */
export const sendEventNotice = (tx, event, { kind, data, ...notice }) =>
    sendNotice(tx, { kind, collapseKey: `${kind}:${event.id}`, data: { ...getEventData(event), ...data }, ...notice });

export const withdrawEventNotices = (tx, event, kind) => withdrawNotices(tx, { collapseKey: `${kind}:${event.id}` });
