import { ROLES } from '../support/people.js';
import { buildAccountRows } from './accountRows.js';
import { buildBusinessRows } from './businessRows.js';
import { buildChatRows } from './chatRows.js';
import { buildEventRows } from './eventRows.js';
import { buildGroupRows } from './groupRows.js';
import { buildModerationRows } from './moderationRows.js';
import { buildPeopleRows } from './peopleRows.js';
import { buildProposalRows } from './proposalRows.js';
import { buildTournamentRows } from './tournamentRows.js';

const ROW_BUILDERS = [
    buildAccountRows,
    buildPeopleRows,
    buildChatRows,
    buildGroupRows,
    buildEventRows,
    buildProposalRows,
    buildTournamentRows,
    buildBusinessRows,
    buildModerationRows,
];

function expandStatuses({ others = 404, ...statuses }) {
    return { ...Object.fromEntries(ROLES.map((role) => [role, others])), signedOut: 401, ...statuses };
}

/**
 * A row is `[endpoint, statuses, request]`.
 * - `statuses` maps a role to its expected status. By default `signedOut` gets 401 and all `others` get 404.
 * - `request` is a valid argument of sendRequest, or a function that builds one for the calling ApiClient.
 */
export const buildAccessTable = (fixture) =>
    ROW_BUILDERS.flatMap((buildRows) => buildRows(fixture)).map(([endpoint, statuses, request = {}]) => ({
        endpoint,
        expectedStatuses: expandStatuses(statuses),
        buildRequest: typeof request === 'function' ? request : () => request,
    }));
