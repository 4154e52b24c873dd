import { formatCount, isolateRightToLeft } from '@sevenish/core/common/text';
import { isUpcomingOption, PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { formatDayTime } from '@sevenish/core/time/format';

export const VOTE_CHOICES = [
    { answer: 'yes', label: 'Yes', color: 'good' },
    { answer: 'maybe', label: 'Maybe', color: 'caution' },
    { answer: 'no', label: 'No', color: 'quiet' },
];

export const AGREED_MESSAGE = "It's on, and in both your plans.";

export const formatOptionTime = ({ at, timeZone }) => formatDayTime(at, { timeZone });

export const describeOption = (option) => `${formatOptionTime(option)} at ${option.label}`;

export const describeVotes = ({ counts }) =>
    VOTE_CHOICES.map(({ answer }) => `${counts[answer]}\u00a0${answer}`).join(' · ');

const formatDeadline = (deadlineAt) =>
    formatDayTime(deadlineAt).replace(/^(Today|Tomorrow|Yesterday)/, (dayName) => dayName.toLowerCase());

export const describeThreshold = ({ yesCount, deadlineAt }) =>
    `On if ${yesCount} say yes by ${formatDeadline(deadlineAt)}`;

export const describeSettings = ({ durationMinutes, capacity }, isPrivate) =>
    isPrivate ? `${durationMinutes} min` : `${durationMinutes} min · ${formatCount(capacity, 'place')}`;

/** Returns who is usually free at a suggested time, or null if that is not known. */
export function describeAvailability(freeCount, { isPrivate, memberCount }) {
    if (freeCount === 0) {
        return null;
    }
    if (isPrivate) {
        return freeCount === PAIR_SIZE ? 'Both free' : "You're free";
    }
    return `${freeCount} of ${memberCount} free`;
}

/** Returns the `title` and `message` for a proposal that closed without an event. */
export function describeClosure({ status, threshold, options, closesAt }) {
    if (status === 'declined') {
        return { title: 'Declined', message: "That didn't suit. Another time might." };
    }
    if (status === 'withdrawn') {
        return { title: 'Withdrawn', message: 'This proposal is no longer open.' };
    }
    if (!threshold) {
        return { title: 'Ran out of time', message: 'Nothing was agreed in time.' };
    }
    const yesCount = Math.max(...options.map((option) => option.counts.yes));
    return {
        title: 'Missed its deadline',
        message: `It needed ${threshold.yesCount} people, and ${yesCount} had said yes when voting closed (${formatDeadline(closesAt)}).`,
    };
}

/** Returns the one line that stands for an open proposal in the pinned bar. */
export function describeStanding({ title, options, leadingOptionId }) {
    const leadingOption = options.find(({ id }) => id === leadingOptionId);
    if (leadingOption) {
        return `${isolateRightToLeft(title)}: ${formatOptionTime(leadingOption)} leads`;
    }
    return `${isolateRightToLeft(title)}: ${options.length === 1 ? formatOptionTime(options[0]) : `${options.length} options`}`;
}

export const hasUnansweredOption = ({ options }, now) =>
    options.some((option) => option.myAnswer === null && isUpcomingOption(option, now));
