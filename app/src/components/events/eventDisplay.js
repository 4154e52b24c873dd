import { formatCount, isolateRightToLeft } from '@sevenish/core/common/text';
import { formatCalendarDate, formatDayTime, getZoneLabel } from '@sevenish/core/time/format';
import { toWallClock } from '@sevenish/core/time/wallClock';

export const FORMAT_ICONS = { gathering: 'cafe-outline', team_match: 'shirt-outline', tournament: 'trophy-outline' };

export const VISIBILITY_ICONS = { invited: 'lock-closed-outline', group: 'people-outline', public: 'earth-outline' };

export const ANSWER_STYLES = {
    going: { icon: 'checkmark-circle', idleIcon: 'checkmark-circle-outline', color: 'good' },
    maybe: { icon: 'help-circle', idleIcon: 'help-circle-outline', color: 'caution' },
    no: { icon: 'close-circle', idleIcon: 'close-circle-outline', color: 'quiet' },
    waiting: { icon: 'hourglass', idleIcon: 'hourglass-outline', color: 'caution' },
};

export const SCOPE_OPTIONS = [
    { value: 'single', label: 'Only this date' },
    { value: 'following', label: 'This and later dates' },
];

export const formatStart = ({ startsAt, timeZone }) => formatDayTime(startsAt, { timeZone });

/** Returns "19:00–20:30", with the last day of a longer event and a zone label where the viewer's zone differs. */
export function formatTimeRange({ startsAt, endsAt, timeZone }) {
    const start = toWallClock(startsAt, timeZone);
    const end = toWallClock(endsAt, timeZone);
    const range =
        start.date === end.date
            ? `${start.time}–${end.time}`
            : `${start.time} to ${formatCalendarDate(end.date)}, ${end.time}`;
    const zoneLabel = getZoneLabel(startsAt, timeZone);
    return zoneLabel ? `${range} (${zoneLabel})` : range;
}

export function formatGoingCount({ status, goingCount, capacity }) {
    if (status === 'cancelled') {
        return goingCount === 0 ? 'Nobody was going' : formatCount(goingCount, 'was going', 'were going');
    }
    if (status === 'finished') {
        return goingCount === 0 ? 'Nobody went' : formatCount(goingCount, 'went', 'went');
    }
    return `${goingCount.toLocaleString('en')} of ${capacity.toLocaleString('en')} going`;
}

export const joinNames = (names) => names.map(isolateRightToLeft).join(', ');

export const toGroupOption = (group) => ({ value: group.id, label: group.name, hobbyName: group.hobby.name });
