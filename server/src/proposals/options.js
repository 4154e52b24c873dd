import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import { isUpcomingOption } from '@sevenish/core/proposals/rules';
import { getTimeZone } from '../places/timeZones.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { assertAcceptableText } from '../platform/wordFilter.js';

export async function listOptions(context, proposalIds) {
    const rows = await context.db
        .selectFrom('proposalOptions')
        .selectAll()
        .where(isAnyOf('proposalId', proposalIds))
        .orderBy('sortIndex')
        .execute();
    return rows.map(({ lat, lng, startsAt, ...row }) => ({ ...row, point: { lat, lng }, at: startsAt }));
}

/** An edited option has a new id, so an unknown `optionId` means that the caller's card is outdated. */
export function getOption(options, optionId) {
    const option = options.find(({ id }) => id === optionId);
    if (!option) {
        throw proposalRefusals.optionChanged();
    }
    return option;
}

export async function loadUpcomingOption(context, proposalId, optionId) {
    const option = getOption(await listOptions(context, [proposalId]), optionId);
    if (!isUpcomingOption(option, context.clock.getNow())) {
        throw proposalRefusals.optionPassed();
    }
    return option;
}

/** Inserts optionInputSchema values, numbered from `firstSortIndex`, each with a yes vote from `authorId`. */
export async function insertOptions(tx, options, { proposalId, authorId, firstSortIndex }) {
    assertAcceptableText(...options.map((option) => option.label));
    if (!options.every((option) => isUpcomingOption(option, tx.clock.getNow()))) {
        throw proposalRefusals.startInPast();
    }
    const rows = options.map(({ label, point, at }, index) => ({
        ...point,
        proposalId,
        authorId,
        label,
        startsAt: at,
        timeZone: getTimeZone(point),
        sortIndex: firstSortIndex + index,
    }));
    const inserted = await tx.db.insertInto('proposalOptions').values(rows).returning('id').execute();
    await tx.db
        .insertInto('proposalVotes')
        .values(inserted.map(({ id }) => ({ optionId: id, userId: authorId, answer: 'yes' })))
        .execute();
}

export const deleteOption = (tx, optionId) => tx.db.deleteFrom('proposalOptions').where('id', '=', optionId).execute();
