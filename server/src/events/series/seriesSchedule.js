import { getWeekdayPosition } from '@sevenish/core/events/recurrence';
import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';
import { RRuleTemporal } from 'rrule-temporal';

function buildRuleText({ frequency, anchorDate }) {
    if (frequency === 'monthly') {
        const { weekdayName, weekNumber } = getWeekdayPosition(anchorDate);
        return `FREQ=MONTHLY;BYDAY=${weekNumber}${weekdayName.slice(0, 2).toUpperCase()}`;
    }
    return `FREQ=WEEKLY;INTERVAL=${frequency === 'weekly' ? 1 : 2}`;
}

export const getStartDate = ({ startsAt, timeZone }) => toWallClock(startsAt, timeZone).date;

export const isPastLastDate = (date, untilDate) => Boolean(untilDate) && date > untilDate;

/** Returns the columns of `event_series` that make occurrence `seriesIndex` the model for later ones. */
export function buildAnchor({ seriesIndex, startsAt, endsAt, timeZone }) {
    const { date, time } = toWallClock(startsAt, timeZone);
    return { anchorIndex: seriesIndex, anchorDate: date, anchorTime: time, durationMs: endsAt - startsAt };
}

/** The rule yields only dates. With a time it would omit an occurrence that falls in a skipped hour. */
export function getOccurrenceDate(series, seriesIndex) {
    const start = `${series.anchorDate.replaceAll('-', '')}T000000Z`;
    const count = seriesIndex - series.anchorIndex + 1;
    const rule = new RRuleTemporal({ rruleString: `DTSTART:${start}\nRRULE:${buildRuleText(series)};COUNT=${count}` });
    return rule.all().at(-1).toPlainDate().toString();
}

export function getOccurrenceTimes(series, seriesIndex) {
    const wallClock = { date: getOccurrenceDate(series, seriesIndex), time: series.anchorTime };
    const startsAt = fromWallClock(wallClock, series.template.timeZone);
    return { startsAt, endsAt: new Date(startsAt.getTime() + series.durationMs) };
}
