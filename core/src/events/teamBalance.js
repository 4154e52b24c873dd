import { sumValues } from '../common/collections.js';
import { LEVELS } from '../hobbies/schemas.js';

// Guests and players without a level count as the middle of the scale.
const DEFAULT_STRENGTH = (LEVELS.length + 1) / 2;

const getTeamSize = (parties) => sumValues(parties, (party) => party.size);

const getTeamStrength = (parties) => sumValues(parties, (party) => party.strength);

function toParty({ userId, level, partySize }) {
    const playerStrength = level ? LEVELS.indexOf(level) + 1 : DEFAULT_STRENGTH;
    return { userId, size: partySize, strength: playerStrength + (partySize - 1) * DEFAULT_STRENGTH };
}

const compareTeams = (left, right) =>
    getTeamSize(left) - getTeamSize(right) || getTeamStrength(left) - getTeamStrength(right);

/** Swaps one pair of equally sized parties if that reduces the strength gap. Returns whether it did. */
function swapToReduceGap(strongerTeam, weakerTeam) {
    const gap = getTeamStrength(strongerTeam) - getTeamStrength(weakerTeam);
    for (const [strongerIndex, party] of strongerTeam.entries()) {
        const weakerIndex = weakerTeam.findIndex((other) => {
            const difference = party.strength - other.strength;
            return other.size === party.size && difference > 0 && difference < gap;
        });
        if (weakerIndex !== -1) {
            strongerTeam[strongerIndex] = weakerTeam[weakerIndex];
            weakerTeam[weakerIndex] = party;
            return true;
        }
    }
    return false;
}

/**
 * Splits `players` (`{ userId, level, partySize }`) into `teamCount` lists of user ids, even in size first
 * and in total level second. Guests stay on the team of the player who brings them.
 */
export function balanceTeams(players, teamCount) {
    const teams = Array.from({ length: teamCount }, () => []);
    const parties = players
        .map(toParty)
        .sort((left, right) => right.size - left.size || right.strength - left.strength);
    for (const party of parties) {
        const [smallestTeam] = [...teams].sort(compareTeams);
        smallestTeam.push(party);
    }

    // Each swap lowers the sum of squared team strengths, so the loop terminates.
    let hasSwapped = true;
    while (hasSwapped) {
        hasSwapped = teams.some((team) => teams.some((otherTeam) => swapToReduceGap(team, otherTeam)));
    }
    return teams.map((team) => team.map((party) => party.userId));
}
