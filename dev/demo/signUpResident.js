import { DAY_MS } from '@sevenish/core/common/durations';
import { getDestinationPoint } from '@sevenish/core/places/distance';
import { toUtcDate } from '@sevenish/core/time/calendarDate';
import { signUpMember } from '../client/members.js';
import { DEMO_CITY } from './city.js';

/** The birthday was 200 days ago, so the member had the same age throughout the demo's history. */
const getBirthDate = (age) => toUtcDate(Date.now() - (age * 365.25 + 200) * DAY_MS);

/** Creates a discoverable member of `age` who lives `distanceKm` from the city's centre, in a random direction. */
export const signUpResident = ({ server, random }, { age, distanceKm, ...profile }) =>
    signUpMember(server, {
        ...profile,
        birthDate: getBirthDate(age),
        homePoint: getDestinationPoint(DEMO_CITY.point, distanceKm, random.nextInteger(0, 359)),
        cityLabel: DEMO_CITY.name,
        discoverable: true,
    });
