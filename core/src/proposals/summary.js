import { isolateRightToLeft } from '../common/text.js';
import { formatCalendarDate } from '../time/format.js';
import { toWallClock } from '../time/wallClock.js';

const listDistinct = (values) => [...new Set(values)];

const joinAlternatives = (texts) =>
    texts.length > 1 ? `${texts.slice(0, -1).join(', ')} or ${texts.at(-1)}` : texts[0];

/** Returns text such as "Tennis, Tue 12 Jan or Thu 14 Jan at 19:00". It is stored, so no date is relative. */
export function summarizeProposal({ title, options }) {
    const wallClocks = [...options]
        .sort((left, right) => new Date(left.at) - new Date(right.at))
        .map((option) => toWallClock(option.at, option.timeZone));
    const times = listDistinct(wallClocks.map(({ time }) => time));
    if (times.length === 1) {
        const days = listDistinct(wallClocks.map(({ date }) => formatCalendarDate(date)));
        return `${isolateRightToLeft(title)}, ${joinAlternatives(days)} at ${times[0]}`;
    }
    const starts = listDistinct(wallClocks.map(({ date, time }) => `${formatCalendarDate(date)} at ${time}`));
    return `${isolateRightToLeft(title)}, ${joinAlternatives(starts)}`;
}
