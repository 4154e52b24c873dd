import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { runInTransaction } from '../database/transactions.js';
import { hashSecret } from '../secrets.js';

async function loadStoredResponse(tx, primaryKey, requestHash) {
    const stored = await tx.db
        .selectFrom('idempotencyKeys')
        .select(['requestHash', 'responseBody'])
        .where((eb) => eb.and(primaryKey))
        .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) {
        throw commonRefusals.idempotencyKeyReused();
    }
    return stored.responseBody;
}

async function runHandlerOnce(tx, handler, request, reply) {
    const primaryKey = { userId: request.user.id, keyHash: hashSecret(tx, request.headers['idempotency-key']) };
    const requestHash = hashSecret(tx, request.url, request.body);
    // A concurrent request with the same key blocks on the primary key until this transaction ends.
    const insertedRow = await tx.db
        .insertInto('idempotencyKeys')
        .values({ ...primaryKey, requestHash, expiresAt: tx.clock.getNowPlus(DAY_MS) })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirst();
    if (!insertedRow) {
        return loadStoredResponse(tx, primaryKey, requestHash);
    }
    request.context = tx;
    const responseBody = reply.serialize(await handler(request, reply));
    await tx.db
        .updateTable('idempotencyKeys')
        .set({ responseBody })
        .where((eb) => eb.and(primaryKey))
        .execute();
    return responseBody;
}

/**
 * An onRoute hook. A signed-in POST with an Idempotency-Key runs in one transaction with the record of
 * that key, so a retry gets the first response and repeats no write. A route that must commit midway
 * (it calls an external service, or records a failure) opts out with `config.idempotency: false`.
 */
export function addIdempotency(route) {
    if (route.method !== 'POST' || route.config?.idempotency === false) {
        return;
    }
    const { handler } = route;
    route.handler = async (request, reply) => {
        if (!request.user || !request.headers['idempotency-key']) {
            return handler(request, reply);
        }
        const body = await runInTransaction(request.context, (tx) => runHandlerOnce(tx, handler, request, reply));
        return reply.type('application/json').send(body);
    };
}
