import { groupItems } from '@sevenish/core/common/collections';
import { formatOrdinal } from '@sevenish/core/tournaments/labels';
import { formatResult } from '@sevenish/core/tournaments/scoring';
import { listTableColumns } from '@sevenish/core/tournaments/tableColumns';
import { html } from 'ghtml';

export const RESULTS_STYLES = `
table { width: 100%; border-collapse: collapse; font-size: 14px; font-variant-numeric: tabular-nums; }
th, td { padding: 6px 4px; border-bottom: 1px solid var(--outline); text-align: center; white-space: nowrap; }
thead { color: var(--quiet); }
tr { break-inside: avoid; }
h2 { break-after: avoid; }
.name { width: 100%; text-align: start; white-space: normal; }
.matches td { width: 38%; white-space: normal; text-align: start; }
.matches td:first-child { text-align: end; }
.matches .score { width: 24%; text-align: center; color: var(--brand); font-weight: 700; }
.strong { font-weight: 700; }
.podium { display: grid; gap: 10px; margin: 16px 0 0; padding: 16px; border-radius: 16px; background: linear-gradient(#C2185B, #AD1457); color: #FFF; list-style: none; }
.podium li { display: flex; align-items: center; gap: 12px; line-height: 1.25; }
.podium li:first-child { font-size: 20px; font-weight: 700; }
.rank { flex: none; width: 40px; border: 1px solid; border-radius: 50%; font-size: 14px; line-height: 38px; text-align: center; }
.podium li:first-child .rank { background: #FFF; color: #C2185B; }
@media (min-width: 480px) { th, td { padding-inline: 10px; } }
@media print { body { background: none; } .podium { border: 2px solid var(--brand); background: none; color: inherit; } }
`;

const renderPodium = (podium) =>
    html`<ol class="podium">
        !${podium.map(({ rank, entrant }) => html`<li><span class="rank">${formatOrdinal(rank)}</span> <bdi>${entrant.name}</bdi></li>`)}
    </ol>`;

const renderTableRow = (row, columns) =>
    html`<tr class="${row.isQualifying ? 'strong' : ''}">
        <td>${row.rank}</td>
        <td class="name"><bdi>${row.entrant.name}</bdi></td>
        !${columns.map((column) => html`<td>${column.formatValue(row)}</td>`)}
    </tr>`;

const renderTable = ({ label, rows }, columns) =>
    html`<h2>${label}</h2>
        <table>
            <thead>
                <tr>
                    <th>#</th>
                    <th class="name">Name</th>
                    !${columns.map((column) => html`<th abbr="${column.label}">${column.heading}</th>`)}
                </tr>
            </thead>
            <tbody>
                !${rows.map((row) => renderTableRow(row, columns))}
            </tbody>
        </table>`;

const renderSide = ({ entrant, label }, { winnerId }) =>
    html`<td class="${entrant && entrant.id === winnerId ? 'strong' : ''}"><bdi>${label}</bdi></td>`;

const renderMatch = (match, scoring) =>
    html`<tr>
        !${renderSide(match.sides[0], match)}
        <td class="score">${match.result ? formatResult(match.result, scoring) : 'v'}</td>
        !${renderSide(match.sides[1], match)}
    </tr>`;

const renderMatches = ([label, matches], scoring) =>
    html`<h2>${matches[0].stage === 'pool' ? `${label} results` : label}</h2>
        <table class="matches">
            !${matches.map((match) => renderMatch(match, scoring))}
        </table>`;

/** Returns the body of the spectators' page for a result of loadPublicResults. */
export function renderResults({ title, scoring, podium, tables, matches }) {
    const isDrawn = tables.length + matches.length > 0;
    return html`<h1>${title}</h1>
        !${isDrawn ? '' : html`<p class="quiet">Results appear here once the draw is made.</p>`}
        !${podium.length > 0 ? renderPodium(podium) : ''}
        !${tables.map((table) => renderTable(table, listTableColumns(scoring)))}
        !${[...groupItems(matches, (match) => match.label)].map((section) => renderMatches(section, scoring))}`;
}

export const renderMissingPage = () =>
    html`<h1>No results here</h1>
        <p class="quiet">The host has switched this page off, or the link is incomplete.</p>`;
