import { isWithinAgeRange } from './ageRange.js';
import { groupRefusals } from './refusals.js';

export const isGroupFull = ({ memberCount, maxMembers }) => memberCount >= maxMembers;

/** Returns the refusal that the age and size limits of `group` give someone born on `birthDate`, or null. */
export function findLimitRefusal(group, birthDate, now) {
    if (!isWithinAgeRange(group, birthDate, now)) {
        return groupRefusals.outsideAgeRange(group);
    }
    return isGroupFull(group) ? groupRefusals.full() : null;
}
