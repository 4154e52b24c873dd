import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { balanceTeams } from '../../src/events/teamBalance.js';
import { LEVELS } from '../../src/hobbies/schemas.js';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

const teamCountArbitrary = fc.integer({ min: 2, max: 8 });
const levelArbitrary = fc.constantFrom(...LEVELS);

const buildPlayers = (levels) => levels.map((level, index) => ({ userId: index, level, partySize: 1 }));

const getSpread = (numbers) => Math.max(...numbers) - Math.min(...numbers);

test('every player is on exactly one team', () => {
    const property = fc.property(fc.array(fc.option(levelArbitrary)), teamCountArbitrary, (levels, teamCount) => {
        const userIds = balanceTeams(buildPlayers(levels), teamCount).flat();
        assert.deepEqual(userIds.toSorted(), [...levels.keys()].toSorted());
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('team sizes differ by at most one', () => {
    const levelsArbitrary = fc.array(levelArbitrary, { maxLength: 60, size: 'max' });
    const property = fc.property(levelsArbitrary, teamCountArbitrary, (levels, teamCount) => {
        const sizes = balanceTeams(buildPlayers(levels), teamCount).map((team) => team.length);
        assert.ok(getSpread(sizes) <= 1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('ten players get the most even split that exists', () => {
    const allIds = [...Array(10).keys()];
    const possibleTeams = Array.from({ length: 2 ** 10 }, (_, mask) => allIds.filter((id) => mask & (1 << id)));
    const teamsOfFive = possibleTeams.filter((team) => team.length === 5);
    const property = fc.property(fc.array(levelArbitrary, { minLength: 10, maxLength: 10 }), (levels) => {
        const sumLevels = (userIds) => userIds.reduce((sum, userId) => sum + LEVELS.indexOf(levels[userId]), 0);
        const getGap = (team) => Math.abs(2 * sumLevels(team) - sumLevels(allIds));
        const [firstTeam] = balanceTeams(buildPlayers(levels), 2);
        assert.equal(getGap(firstTeam), Math.min(...teamsOfFive.map(getGap)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test("a player's guests count toward the size of their team", () => {
    const players = [{ userId: 'host', level: null, partySize: 3 }, ...buildPlayers([null, null, null])];
    assert.deepEqual(balanceTeams(players, 2), [['host'], [0, 1, 2]]);
});
