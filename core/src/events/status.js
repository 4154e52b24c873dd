export const EVENT_STATUSES = ['scheduled', 'live', 'finished', 'cancelled'];

/** Derives the status from `cancelledAt`, `startsAt` and `endsAt`, which may be Dates or ISO text. */
export function getEventStatus({ cancelledAt, startsAt, endsAt }, now) {
    if (cancelledAt) {
        return 'cancelled';
    }
    if (now >= new Date(endsAt)) {
        return 'finished';
    }
    return now >= new Date(startsAt) ? 'live' : 'scheduled';
}

/** Whether an event with `status` still accepts answers, invitations and edits. */
export const isOpenStatus = (status) => status === 'scheduled' || status === 'live';

export const getFreePlaceCount = ({ capacity, goingCount }) => capacity - goingCount;
