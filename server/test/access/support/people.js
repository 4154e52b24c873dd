import { createMember, getPointKmAway } from '@sevenish/test/scenarios/members';

/** The callers of every row. The club is a private group, and the school a business group. */
export const ROLES = [
    'signedOut',
    'stranger',
    'blocked', // A former bond, whom the leader has blocked.
    'removed', // Was in the club and the school, and going to their events.
    'member', // Of the club.
    'customer', // Of the school.
    'staff', // Of both.
    'leader', // Leads both and hosts their events.
    'otherOwner', // Owns another business.
    'moderator',
];

/** The members whom the rows act on. */
const SUBJECTS = ['teammate', 'otherCustomer', 'friend', 'applicant', 'newcomer', 'minor', 'deleted', 'suspended'];

const MINOR_AGE = 15;
const FIRST_ADULT_AGE = 20;
const HOME_BEARING_DEGREES = 40;

/** Returns an ApiClient for each role and subject. Names, birth dates and homes are unique, so a leak is traceable. */
export async function createPeople(server) {
    const people = { signedOut: server.anonymous };
    const keys = [...ROLES, ...SUBJECTS].filter((key) => key !== 'signedOut');
    for (const [index, key] of keys.entries()) {
        people[key] = await createMember(server, {
            email: key === 'moderator' ? server.context.settings.moderatorEmails[0] : `${index}.private@test.example`,
            displayName: `Person ${key}`,
            age: key === 'minor' ? MINOR_AGE : FIRST_ADULT_AGE + index,
            homePoint: getPointKmAway(index + 1, HOME_BEARING_DEGREES),
            discoverable: key !== 'otherCustomer',
        });
    }
    return people;
}
