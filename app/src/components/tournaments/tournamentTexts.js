import { sumValues } from '@sevenish/core/common/collections';
import { capitalize, formatCount } from '@sevenish/core/common/text';
import { formatDayTime } from '@sevenish/core/time/format';
import { COURT_PLURALS, ENTRANT_NOUNS } from '@sevenish/core/tournaments/labels';

export const getEntrantNoun = (tournament) => ENTRANT_NOUNS[tournament.entrantKind];

export const getEntrantsTitle = (tournament) => `${capitalize(getEntrantNoun(tournament))}s`;

export const formatEntrantCount = (tournament, count) => formatCount(count, getEntrantNoun(tournament));

/** Returns "11:05" for today, otherwise "Tomorrow, 11:05". The zone is named if the viewer's differs. */
export const formatStart = (instant, { timeZone }) => formatDayTime(instant, { timeZone }).replace('Today, ', '');

/** Returns text such as "45 min" or "2 h 30 min". */
export function formatMinutes(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatCourtCount({ venues, courtKind }) {
    const courtCount = sumValues(venues, (venue) => venue.courtCount);
    return formatCount(courtCount, courtKind, COURT_PLURALS[courtKind]);
}

/** Returns the Tag props of a tournament's status. */
export function getStatusTag({ status, isCancelled, isClosed }) {
    if (isCancelled) {
        return { label: 'Cancelled', icon: 'close-circle', color: 'bad' };
    }
    if (isClosed) {
        return { label: 'Results closed', icon: 'lock-closed', color: 'quiet' };
    }
    return {
        entries: { label: 'Entries open', icon: 'enter', color: 'good' },
        check_in: { label: 'Check-in open', icon: 'hand-left', color: 'caution' },
        running: { label: 'Under way', icon: 'pulse', color: 'brandText' },
        finished: { label: 'Finished', icon: 'trophy', color: 'good' },
    }[status];
}

/** Returns the Tag props of an entrant's status, or null where there is nothing to point out. */
export function getEntrantTag({ status, isCheckedIn }, { format }) {
    if (status === 'withdrawn') {
        return { label: 'Withdrawn', color: 'bad' };
    }
    if (status === 'waiting') {
        return { label: 'Waitlist', color: 'caution' };
    }
    if (format) {
        return isCheckedIn ? null : { label: 'Not checked in', color: 'quiet' };
    }
    return isCheckedIn ? { label: 'Checked in', color: 'good' } : null;
}
