export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'];

const LAST_WEEK_OF_MONTH = -1;

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEK_NAMES = { 1: 'First', 2: 'Second', 3: 'Third', 4: 'Fourth', [LAST_WEEK_OF_MONTH]: 'Last' };

/** Locates `date` ("YYYY-MM-DD") in its month. A fifth weekday counts as the last, which every month has. */
export function getWeekdayPosition(date) {
    const utcDate = new Date(date);
    const weekNumber = Math.ceil(utcDate.getUTCDate() / 7);
    return {
        weekdayName: WEEKDAY_NAMES[utcDate.getUTCDay()],
        weekNumber: weekNumber === 5 ? LAST_WEEK_OF_MONTH : weekNumber,
    };
}

/** Returns a text such as "Every other Tuesday" for a series with an occurrence on `date` ("YYYY-MM-DD"). */
export function describeRecurrence(frequency, date) {
    const { weekdayName, weekNumber } = getWeekdayPosition(date);
    const descriptions = {
        weekly: `Every ${weekdayName}`,
        fortnightly: `Every other ${weekdayName}`,
        monthly: `${WEEK_NAMES[weekNumber]} ${weekdayName} of the month`,
    };
    return descriptions[frequency];
}
