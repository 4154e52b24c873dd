import { idSchema } from '@sevenish/core/common/schemas';
import { peopleRefusals } from '@sevenish/core/people/refusals';
import { findUser, PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { fetchPage } from '../platform/database/pagination.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';
import { runHooks } from '../platform/registry.js';
import { selectOpenBondsWith } from './bonds/bondQueries.js';
import { lockMemberPair, markBondEnded } from './bonds/bondTransitions.js';

const BLOCK_ORDER = { columns: ['blocks.blockedId'], getPosition: (row) => [row.id], positionSchemas: [idSchema] };

// A block changes what lists of every feature show to the blocker.
const invalidateAllReads = (context, userId) => invalidateForUsers(context, [userId], ['/']);

export function blockMember(context, blockerId, blockedId) {
    if (blockerId === blockedId) {
        throw peopleRefusals.ownAccount();
    }
    return runInTransaction(context, async (tx) => {
        await lockMemberPair(tx, [blockerId, blockedId]);
        if (!(await findUser(tx, blockedId))) {
            throw peopleRefusals.memberNotFound();
        }
        await tx.db
            .insertInto('blocks')
            .values({ blockerId, blockedId, createdAt: tx.clock.getNow() })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        const openBond = await selectOpenBondsWith(tx, blockerId, [blockedId]).executeTakeFirst();
        if (openBond) {
            await markBondEnded(tx, openBond, 'cancelled');
        }
        await runHooks(tx, 'block.created', { blockerId, blockedId });
        await invalidateAllReads(tx, blockerId);
    });
}

export function unblockMember(context, blockerId, blockedId) {
    return runInTransaction(context, async (tx) => {
        await tx.db
            .deleteFrom('blocks')
            .where((eb) => eb.and({ blockerId, blockedId }))
            .execute();
        await runHooks(tx, 'block.removed', { blockerId, blockedId });
        await invalidateAllReads(tx, blockerId);
    });
}

export async function listBlockedPeople(context, blockerId, pageQuery) {
    const blockedUsers = context.db
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blocks.blockedId')
        .select([...PERSON_COLUMNS, 'blocks.createdAt'])
        .where('blocks.blockerId', '=', blockerId)
        .where('users.isActive', '=', true);
    const page = await fetchPage(blockedUsers, BLOCK_ORDER, pageQuery);
    return { ...page, items: page.items.map((row) => ({ ...presentPerson(row), blockedAt: row.createdAt })) };
}

export async function hasBlocked(context, blockerId, blockedId) {
    const block = await context.db
        .selectFrom('blocks')
        .select('blockerId')
        .where((eb) => eb.and({ blockerId, blockedId }))
        .executeTakeFirst();
    return block !== undefined;
}
