import { getRoundLabel } from '@sevenish/core/tournaments/labels';
import { isUnplayed } from '@sevenish/core/tournaments/matches';
import { computePodium } from '@sevenish/core/tournaments/podium';
import { listClearedMatches } from '@sevenish/core/tournaments/progression';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { sql } from 'kysely';
import { withdrawNotices } from '../../notices/sendNotice.js';
import { updateTournament } from '../access.js';
import { loadEntrant } from '../entries/entrantStore.js';
import { getReportCollapseKey, getScheduleCollapseKey, getSlotData, notifyPlayers } from '../notices.js';
import { postTournamentLine } from '../threadLines.js';
import { saveOutcomes, selectMatches } from './matchStore.js';

const findChampionId = (podium) => podium.find(({ rank }) => rank === 1)?.entrantId;

export const listEntrantIds = (matches) => matches.flatMap((match) => match.entrantIds);

export function assertNothingCleared(state, matches) {
    const clearedCount = listClearedMatches(state.matches, matches).length;
    if (clearedCount > 0) {
        throw tournamentRefusals.clearsResults(clearedCount);
    }
}

async function announceReadyMatches(tx, tournament, matches) {
    if (matches.length === 0) {
        return;
    }
    const notice =
        matches.length === 1
            ? { kind: 'tournament.matchReady', data: getSlotData(tournament, matches[0]) }
            : { kind: 'tournament.roundReady' };
    await notifyPlayers(tx, tournament, listEntrantIds(matches), {
        ...notice,
        collapseKey: getScheduleCollapseKey(tournament),
    });
}

/** Swiss rounds are left out, because they are announced when they are paired. */
async function announceFinishedRounds(tx, tournament, previousMatches, matches) {
    const listOpenRounds = (allMatches) =>
        new Set(
            allMatches
                .filter((match) => isUnplayed(match) && match.stage !== 'swiss')
                .map((match) => getRoundLabel(match, tournament.format)),
        );
    const openRounds = listOpenRounds(matches);
    for (const roundLabel of listOpenRounds(previousMatches)) {
        if (!openRounds.has(roundLabel)) {
            await postTournamentLine(tx, tournament, { kind: 'tournament.roundFinished', data: { roundLabel } });
        }
    }
}

/** A `podium` of null means that play remains. */
async function savePodium(tx, tournament, podium) {
    if (!podium && tournament.status === 'running') {
        return;
    }
    await updateTournament(tx, tournament, {
        status: podium ? 'finished' : 'running',
        podium: JSON.stringify(podium ?? []),
    });
    const championId = findChampionId(podium ?? []);
    if (championId && championId !== findChampionId(tournament.podium)) {
        const { name, captainId } = await loadEntrant(tx, tournament, championId);
        const subject = name === null ? { userId: captainId } : { data: { entrantName: name } };
        await postTournamentLine(tx, tournament, { kind: 'tournament.won', ...subject });
    }
}

/** Stores `matches`, which were resolved from `state`, with the podium, notices and thread lines that follow. */
export async function saveProgress(tx, tournament, state, matches) {
    const previousMatches = state.matches;
    const hasChanged = (_, index) => matches[index] !== previousMatches[index];
    const changedMatches = matches.filter(hasChanged);
    await saveOutcomes(tx, tournament, changedMatches);
    for (const match of previousMatches.filter(hasChanged).filter(({ reports }) => reports.some(Boolean))) {
        await withdrawNotices(tx, { collapseKey: getReportCollapseKey(tournament, match) });
    }
    await announceReadyMatches(
        tx,
        tournament,
        changedMatches.filter((match) => match.status === 'ready'),
    );

    const podium = computePodium({ ...state, matches });
    if (!podium) {
        await announceFinishedRounds(tx, tournament, previousMatches, matches);
    }
    await savePodium(tx, tournament, podium);
}

/** Forfeits that follow from a withdrawal do not count, as nobody entered them. */
export async function assertNoResults(tx, tournament) {
    const playedMatch = await selectMatches(tx, tournament)
        .where(sql`NOT result ? 'isWithdrawal'`)
        .limit(1)
        .executeTakeFirst();
    if (playedMatch) {
        throw tournamentRefusals.hasResults();
    }
}
