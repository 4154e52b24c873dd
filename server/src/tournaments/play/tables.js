import { getPoolLabel } from '@sevenish/core/tournaments/labels';
import { createQualifierLookup, isQualifierSource } from '@sevenish/core/tournaments/qualifiers';
import { computePoolStandings, computeStandings } from '@sevenish/core/tournaments/standings';

/** Converts a play `state` to a list of tableSchema. `isQualifying` marks who would go through as things stand. */
export function presentTables(state, findEntrant) {
    const tables = state.format?.kind === 'swiss' ? [computeStandings(state)] : computePoolStandings(state);
    const findQualifier = createQualifierLookup({ ...state, tables });
    const qualifierSources = state.matches.flatMap((match) => match.sources).filter(isQualifierSource);
    const qualifyingIds = new Set(qualifierSources.map((source) => findQualifier(source)?.entrantId));

    return tables.map((rows, poolIndex) => ({
        label: tables.length > 1 ? getPoolLabel(poolIndex) : 'Standings',
        venueId: tables.length > 1 ? findEntrant(rows[0].entrantId).venueId : null,
        rows: rows.map((row) => ({
            ...row,
            entrant: findEntrant(row.entrantId),
            isQualifying: row.playedCount > 0 && qualifyingIds.has(row.entrantId),
            isWithdrawn: findEntrant(row.entrantId).status === 'withdrawn',
        })),
    }));
}
