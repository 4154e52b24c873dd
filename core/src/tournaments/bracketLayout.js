import { groupItems, sumValues } from '../common/collections.js';
import { isUnplayed } from './matches.js';

const THIRD_PLACE_ROW_OFFSET = 1.25;

/** Splits the API's matches of one bracket into its rounds, from first to last. */
export function listBracketRounds(matches) {
    const treeMatches = matches.filter((match) => match.stage !== 'third_place');
    return [...groupItems(treeMatches, (match) => match.label).values()];
}

/**
 * Arranges the last `maxRoundCount` rounds of a bracket on a grid, with each match level with the middle of its
 * feeders. Returns `{ columnLabels, rowCount, nodes }`; a node is `{ match, column, row, feeders }`.
 */
export function computeBracketLayout(matches, maxRoundCount = Infinity) {
    const rounds = listBracketRounds(matches).slice(-maxRoundCount);
    const cellsByNumber = new Map(
        rounds.flatMap((roundMatches, column) => roundMatches.map((match) => [match.number, { match, column }])),
    );
    const nodes = [];
    let leafCount = 0;

    function addNode({ match, column }) {
        const feeders = match.sides.flatMap((side) => cellsByNumber.get(side.feederNumber) ?? []).map(addNode);
        const row = feeders.length > 0 ? sumValues(feeders, (feeder) => feeder.row) / feeders.length : leafCount;
        leafCount += feeders.length > 0 ? 0 : 1;
        nodes.push({ match, column, row, feeders });
        return nodes.at(-1);
    }

    const final = addNode(cellsByNumber.get(rounds.at(-1)[0].number));
    for (const match of matches.filter(({ stage }) => stage === 'third_place')) {
        nodes.push({ match, column: final.column, row: final.row + THIRD_PLACE_ROW_OFFSET, feeders: [] });
    }
    return {
        columnLabels: rounds.map(([match]) => match.label),
        rowCount: Math.max(leafCount, nodes.at(-1).row + 1),
        nodes: nodes.sort((first, second) => first.match.number - second.match.number),
    };
}

export const hasSide = (match, entrantId) => match.sides.some((side) => side.entrant && side.entrant.id === entrantId);

/** Returns the node to show first: the latest match of `entrantId`, or else the first that can be played. */
export function findFocusNode(nodes, entrantId) {
    const ownNodes = nodes.filter((node) => hasSide(node.match, entrantId));
    return ownNodes.at(-1) ?? nodes.find((node) => node.match.status === 'ready') ?? nodes[0];
}

/** Returns the Set of the nodes that `entrantId` has reached, and of those that it reaches by winning on. */
export function collectPathNodes(nodes, entrantId) {
    const pathNodes = new Set();
    for (const node of nodes) {
        const isAhead = node.feeders.some((feeder) => pathNodes.has(feeder) && isUnplayed(feeder.match));
        if (isAhead || hasSide(node.match, entrantId)) {
            pathNodes.add(node);
        }
    }
    return pathNodes;
}
