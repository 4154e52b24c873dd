import { foldText } from '../common/text.js';

export const MAX_OPTION_COUNT = 5;
export const MAX_OPEN_PROPOSAL_COUNT = 20;
export const MAX_OWN_OPEN_PROPOSAL_COUNT = 5;
export const DEFAULT_DURATION_MINUTES = 90;
export const PAIR_SIZE = 2;

export const isUpcomingOption = (option, now) => new Date(option.at) > now;

export function hasDuplicateOptions(options) {
    const keys = options.map(({ at, label }) => `${new Date(at).getTime()} ${foldText(label)}`);
    return new Set(keys).size < keys.length;
}

const compareSupport = (left, right) => right.counts.yes - left.counts.yes || right.counts.maybe - left.counts.maybe;

/** Returns the upcoming options, ordered by yes votes, then by maybe votes, then by start. */
export const rankOptions = (options, now) =>
    options
        .filter((option) => isUpcomingOption(option, now))
        .sort((left, right) => compareSupport(left, right) || new Date(left.at) - new Date(right.at));

/** Returns the option with more support than every other upcoming one, or null if there is a tie or no contest. */
export function findLeadingOption(options, now) {
    const [first, second] = rankOptions(options, now);
    return second && first.counts.yes > 0 && compareSupport(first, second) < 0 ? first : null;
}

/** Returns the best upcoming option that has at least `requiredYesCount` yes votes, or null. */
export function findWinningOption(options, requiredYesCount, now) {
    const [first] = rankOptions(options, now);
    return first?.counts.yes >= requiredYesCount ? first : null;
}

export const getLastStart = (options) => new Date(Math.max(...options.map((option) => new Date(option.at))));

/** Voting ends at `deadlineAt` (optional) or when the last option starts, whichever is earlier. */
export function getClosingTime(options, deadlineAt) {
    const lastStart = getLastStart(options);
    return deadlineAt && new Date(deadlineAt) < lastStart ? new Date(deadlineAt) : lastStart;
}
