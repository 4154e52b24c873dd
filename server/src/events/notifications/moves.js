import { reportChange } from './occurrenceNotices.js';

const getDurationMs = (event) => event.endsAt - event.startsAt;

/** Returns what changed of an event's time and place, in the form that describeMove reads, or null. */
function getMove(previous, event) {
    const move = {
        startsAt: event.startsAt.getTime() === previous.startsAt.getTime() ? null : event.startsAt,
        endsAt: getDurationMs(event) === getDurationMs(previous) ? null : event.endsAt,
        venueLabel: event.venueLabel === previous.venueLabel ? null : event.venueLabel,
        hasNewPoint: event.lat !== previous.lat || event.lng !== previous.lng,
    };
    return Object.values(move).some(Boolean) ? { ...move, timeZone: event.timeZone } : null;
}

/** Compares `occurrences` with `updatedOccurrences`, index by index, and tells the participants what moved. */
export function reportMoves(tx, { actorId, occurrences, updatedOccurrences, hasLaterDates }) {
    const entries = updatedOccurrences.map((event, index) => {
        const previous = occurrences[index];
        // The text identifies the event by its previous start.
        const { startsAt, timeZone } = previous;
        return { event, data: { startsAt, timeZone, move: getMove(previous, event), hasLaterDates } };
    });
    return reportChange(tx, { kind: 'event.moved', actorId, entries: entries.filter(({ data }) => data.move) });
}
