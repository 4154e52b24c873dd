import { isDeepStrictEqual } from 'node:util';
import { eventInputSchema } from '@sevenish/core/events/inputSchemas';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { updateThread } from '../../chat/threads.js';
import { parseInput } from '../../platform/http/input.js';
import { runHooks } from '../../platform/registry.js';
import { assertEventOpen, lockEvent } from '../access.js';
import { fillFreePlaces } from '../attendance/waitlist.js';
import { invalidateEvent, listParticipantIds, listUnansweredIds } from '../audience.js';
import { reportMoves } from '../notifications/moves.js';
import { getNextNoticeAt } from '../notifications/noticeSchedule.js';
import { lockHostedOccurrences, lockOccurrences, lockSeries } from '../series/occurrenceLocks.js';
import { extendSeries } from '../series/series.js';
import { buildAnchor, getOccurrenceTimes, getStartDate, isPastLastDate } from '../series/seriesSchedule.js';
import { listTeams, resolveTeams, saveTeams } from '../teams/teams.js';
import { ensureOwnThread } from '../thread/ownThread.js';
import { postEventLine } from '../thread/threadPosts.js';
import { applyAgeRangeChange } from './ageRangeChange.js';
import { assertCanHostAgeRange, buildSettings, toEventInput } from './eventSettings.js';
import { setCoHosts } from './hosts.js';
import { changeRecurrence } from './recurrenceChange.js';

const changesAgeRange = (settings) => 'minAge' in settings || 'maxAge' in settings;

/** Returns what differs from `event`: the changed `settings`, and `times` and `teams`, each null if unchanged. */
async function buildEdit(tx, user, event, changes) {
    const storedInput = toEventInput(event, await listTeams(tx, event.id));
    const input = parseInput(eventInputSchema, { ...storedInput, ...changes });
    const settings = await buildSettings(tx, user, input, event.groupId ? event : null);
    const times = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
    const teams = resolveTeams(input);
    return {
        settings: Object.fromEntries(Object.entries(settings).filter(([name, value]) => value !== event[name])),
        times: isDeepStrictEqual(times, { startsAt: event.startsAt, endsAt: event.endsAt }) ? null : times,
        teams: isDeepStrictEqual(teams, storedInput.teams) ? null : teams,
        previousTeamIds: storedInput.teams.map((team) => team.id),
    };
}

function assertValidEdit(tx, user, event, { settings, times }) {
    const now = tx.clock.getNow();
    if (times && times.startsAt.getTime() !== event.startsAt.getTime() && times.startsAt <= now) {
        throw eventRefusals.startInPast();
    }
    if (settings.format && [settings.format, event.format].includes('tournament')) {
        throw eventRefusals.formatLocked();
    }
    if (changesAgeRange(settings)) {
        assertCanHostAgeRange(tx, user, { ...event, ...settings }, event.groupType);
    }
}

/** Stores the edit for occurrences that do not exist yet, and returns the updated series. */
async function updateSeries(tx, event, { settings, times, teams }) {
    const series = await lockSeries(tx, event.seriesId);
    const template = { ...series.template, ...settings, teams: teams ?? series.template.teams };
    const needsNewAnchor = Boolean(times ?? settings.timeZone);
    const anchor = needsNewAnchor ? buildAnchor({ ...event, ...times, timeZone: template.timeZone }) : {};
    return tx.db
        .updateTable('eventSeries')
        .set({ template, ...anchor })
        .where('id', '=', series.id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Team ids differ between occurrences, so an edited team is matched by its previous index. */
async function updateTeams(tx, eventId, { teams, previousTeamIds }) {
    const currentTeams = await listTeams(tx, eventId);
    const matchedTeams = teams.map((team) => ({ ...team, id: currentTeams[previousTeamIds.indexOf(team.id)]?.id }));
    await saveTeams(tx, eventId, matchedTeams);
}

async function updateOccurrence(tx, previous, edit) {
    const { settings, times, teams } = edit;
    if (settings.capacity < previous.goingCount) {
        throw eventRefusals.capacityBelowGoing(previous.goingCount);
    }
    const schedule = times ? { ...times, nextNoticeAt: getNextNoticeAt(times, tx.clock.getNow()) } : {};
    await tx.db
        .updateTable('events')
        .set({ ...settings, ...schedule, revision: previous.revision + 1 })
        .where('id', '=', previous.id)
        .execute();
    const event = await lockEvent(tx, previous.id);
    if (teams) {
        await updateTeams(tx, event.id, edit);
    }
    if (changesAgeRange(settings)) {
        await applyAgeRangeChange(tx, previous, event);
    }
    await fillFreePlaces(tx, event.id);
    await runHooks(tx, 'event.changed', { eventId: event.id, previous });
    const userIds = [...(await listParticipantIds(tx, event.id)), ...(await listUnansweredIds(tx, event))];
    await invalidateEvent(tx, event, userIds);
}

async function reportRename(tx, previous, event, renamesThread) {
    if (event.title !== previous.title) {
        await postEventLine(tx, event, 'event.renamed', { title: previous.title, newTitle: event.title });
    }
    if (renamesThread && event.hasOwnThread && (event.title !== previous.title || event.hobbyId !== previous.hobbyId)) {
        await updateThread(tx, { threadId: event.threadId, title: event.title, hobbyName: event.hobbyName });
    }
}

/** Only the fields that differ are applied to later occurrences, so their own earlier edits are kept. */
async function updateFields(tx, user, eventId, { scope, coHostIds, ...changes }) {
    const occurrences = await lockHostedOccurrences(tx, user, eventId, scope);
    const [event, ...laterOccurrences] = occurrences;
    assertEventOpen(tx, event);
    const edit = await buildEdit(tx, user, event, changes);
    assertValidEdit(tx, user, event, edit);

    await updateOccurrence(tx, event, edit);
    const hasLaterDates = scope === 'following' && event.seriesId !== null;
    if (hasLaterDates) {
        const series = await updateSeries(tx, event, edit);
        for (const occurrence of laterOccurrences.filter(({ cancelledAt }) => !cancelledAt)) {
            const times = edit.times && getOccurrenceTimes(series, occurrence.seriesIndex);
            await updateOccurrence(tx, occurrence, { ...edit, times });
        }
    }
    if (['public', 'invited'].includes(edit.settings.visibility)) {
        await ensureOwnThread(tx, await lockOccurrences(tx, event, scope));
    }

    const updatedOccurrences = await lockOccurrences(tx, event, scope);
    if (coHostIds) {
        await setCoHosts(tx, updatedOccurrences, { actorId: user.id, coHostIds, isRecurring: hasLaterDates });
    }
    await reportRename(tx, event, updatedOccurrences[0], hasLaterDates || event.seriesId === null);
    await reportMoves(tx, { actorId: user.id, occurrences, updatedOccurrences, hasLaterDates });
}

/** Applies an eventChangesSchema value. */
export async function updateEvent(tx, user, eventId, { frequency, untilDate, ...changes }) {
    if (frequency === undefined && untilDate === undefined) {
        await updateFields(tx, user, eventId, changes);
        return;
    }
    const occurrences = await lockHostedOccurrences(tx, user, eventId, changes.scope);
    const [event] = occurrences;
    assertEventOpen(tx, event);
    if (changes.scope !== 'following' || event.seriesId === null) {
        throw eventRefusals.recurrenceNeedsSeries();
    }
    // Before the fields, so that nobody is told of a move of a date that is then dropped.
    await changeRecurrence(tx, occurrences, { actorId: user.id, frequency, untilDate });
    await updateFields(tx, user, eventId, changes);
    if (isPastLastDate(getStartDate(await lockEvent(tx, eventId)), untilDate)) {
        throw eventRefusals.lastDateTooEarly();
    }
    await extendSeries(tx, event.seriesId);
}
