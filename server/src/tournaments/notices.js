import { formatDayTime } from '@sevenish/core/time/format';
import { formatCourt } from '@sevenish/core/tournaments/labels';
import { sendNotice } from '../notices/sendNotice.js';
import { isAnyOf } from '../platform/database/expressions.js';

const getPath = ({ eventId, matchNumber }) =>
    `events/${eventId}/tournament${matchNumber ? `/matches/${matchNumber}` : ''}`;

const defineNoticeKind = (icon, getText) => ({ category: 'tournaments', icon, getText, getPath });

const describeSlot = ({ data: { startsAt, timeZone, viewerTimeZone, courtText }, now }) =>
    `${formatDayTime(startsAt, { timeZone, viewerTimeZone, now })}, ${courtText}`;

export const tournamentNoticeKinds = {
    'tournament.teamInvite': defineNoticeKind(
        'shirt',
        ({ actorName, data }) => `${actorName} invited you to play for ${data.teamName} in ${data.title}`,
    ),
    'tournament.placed': defineNoticeKind(
        'shirt',
        ({ data }) => `You're playing for ${data.teamName} in ${data.title}`,
    ),
    'tournament.entered': defineNoticeKind('checkmark-circle', ({ data }) => `You have a place in ${data.title}`),
    'tournament.withdrawn': defineNoticeKind('exit', ({ data }) => `Your entry in ${data.title} was withdrawn`),
    'tournament.scorerAdded': defineNoticeKind('create', ({ data }) => `You can now enter results in ${data.title}`),
    'tournament.checkInOpened': defineNoticeKind('hand-left', ({ data }) => `Check-in is open for ${data.title}`),
    'tournament.drawn': defineNoticeKind('git-network', ({ data }) => `The draw for ${data.title} is out`),
    'tournament.roundReady': defineNoticeKind('trophy', ({ data }) => `Your next round in ${data.title} is set`),
    'tournament.matchReady': defineNoticeKind(
        'trophy',
        (notice) => `Your next match in ${notice.data.title}: ${describeSlot(notice)}`,
    ),
    'tournament.matchMoved': defineNoticeKind(
        'swap-horizontal',
        (notice) => `Your match in ${notice.data.title} has moved: ${describeSlot(notice)}`,
    ),
    'tournament.delayed': defineNoticeKind(
        'time',
        ({ data }) => `${data.title} is running late. Your matches start ${data.minutes} min later`,
    ),
    'tournament.rescheduled': defineNoticeKind(
        'calendar',
        ({ data }) => `The timetable of ${data.title} has changed. Check your next match`,
    ),
    'tournament.reported': defineNoticeKind(
        'help-circle',
        ({ data }) => `Confirm the score of match ${data.matchNumber} in ${data.title}`,
    ),
    'tournament.disputed': defineNoticeKind(
        'alert-circle',
        ({ data }) => `The score of match ${data.matchNumber} in ${data.title} is disputed`,
    ),
    'tournament.corrected': defineNoticeKind(
        'create',
        ({ data }) => `A result that affects you in ${data.title} was corrected`,
    ),
};

export const sendTournamentNotice = (tx, { event }, { data, ...notice }) =>
    sendNotice(tx, { ...notice, data: { eventId: event.id, title: event.title, ...data } });

/** Sends `notice` to every player of `entrantIds`, which may hold nulls and repeats. */
export async function notifyPlayers(tx, tournament, entrantIds, notice) {
    const players = await tx.db
        .selectFrom('entrantPlayers')
        .select('userId')
        .where(isAnyOf('entrantId', [...new Set(entrantIds)]))
        .execute();
    await sendTournamentNotice(tx, tournament, { ...notice, userIds: players.map((player) => player.userId) });
}

/** A player keeps only the latest notice of when they play next. */
export const getScheduleCollapseKey = (tournament) => `tournament.schedule:${tournament.eventId}`;

export const getReportCollapseKey = (tournament, match) => `tournament.report:${tournament.eventId}:${match.number}`;

export const getSlotData = ({ timetable, timeZone }, match) => ({
    matchNumber: match.number,
    startsAt: match.startsAt,
    timeZone,
    courtText: formatCourt(match, timetable),
});
