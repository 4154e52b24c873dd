import { FREE_TIMES } from '@sevenish/core/accounts/freeTimes';
import { DAY_MS } from '@sevenish/core/common/durations';
import { CATALOG_HOBBIES } from '@sevenish/core/hobbies/catalog';
import { LEVELS } from '@sevenish/core/hobbies/schemas';
import { DEMO_ACCOUNTS } from '../accounts.js';
import { ACCOUNT_PROFILES, BIOS, FIRST_NAMES, LAST_NAMES, POPULAR_HOBBIES } from '../content/members.js';
import { signUpResident } from '../signUpResident.js';

const ADULT_COUNT = 136;
const MINOR_COUNT = 8;
const HISTORY_MS = 180 * DAY_MS;
const LEISURE_TIMES = FREE_TIMES.filter((freeTime) => /evening|sat|sun/.test(freeTime));

function generateProfile(random, index) {
    const isAdult = index < ADULT_COUNT;
    const hobbyNames = [
        ...random.pickMany(POPULAR_HOBBIES, random.nextInteger(2, 3)),
        ...random.pickMany(CATALOG_HOBBIES, isAdult ? random.nextInteger(0, 2) : 0).map((hobby) => hobby.name),
    ];
    return {
        email: `member${index}@demo.sevenish.example`,
        // The two lists have coprime lengths, so no pair of names repeats.
        displayName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
        age: isAdult ? random.nextInteger(21, 58) : random.nextInteger(14, 17),
        bio: isAdult ? random.pickOne(BIOS) : '',
        hobbies: hobbyNames.map((name) => ({ name, level: random.pickOne(LEVELS) })),
        freeTimes: random.pickMany(LEISURE_TIMES, random.nextInteger(2, 6)),
        distanceKm: 0.5 + 14 * random.nextFraction() ** 1.5,
        showAge: isAdult && random.nextFraction() < 0.6,
    };
}

/** Returns `accounts` (by DEMO_ACCOUNTS key), `adults` and `minors`, all as signed-in ApiClients. */
export async function seed({ server, random }) {
    server.clock.advanceBy(-HISTORY_MS);

    const createMember = (profile) => signUpResident({ server, random }, profile);

    const accounts = {};
    for (const [key, { email, displayName }] of Object.entries(DEMO_ACCOUNTS)) {
        accounts[key] = await createMember({ email, displayName, ...ACCOUNT_PROFILES[key] });
    }
    const profiles = Array.from({ length: ADULT_COUNT + MINOR_COUNT }, (_, index) => generateProfile(random, index));
    const members = await Promise.all(profiles.map(createMember));
    return { accounts, adults: members.slice(0, ADULT_COUNT), minors: members.slice(ADULT_COUNT) };
}
