import { isMinor } from '@sevenish/core/accounts/age';
import { encodeFreeTimes, getFreeTimeAt } from '@sevenish/core/accounts/freeTimes';
import { DAY_MS } from '@sevenish/core/common/durations';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { canOfferPlaces, MAX_OFFERS_PER_WEEK, OFFER_RADIUS_KM } from '@sevenish/core/events/rules';
import { getEventStatus, getFreePlaceCount } from '@sevenish/core/events/status';
import { LEVELS } from '@sevenish/core/hobbies/schemas';
import { sql } from 'kysely';
import { isUserAdult, isUserWithinAgeRange } from '../../accounts/ageConditions.js';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { acquireLock } from '../../platform/database/transactions.js';
import { lockHostedEvent } from '../access.js';
import { invalidateEvent } from '../audience.js';
import { excludesUser, hasAnswerFrom, hasOfferTo, isHostedBy, USER_ID_COLUMN } from '../conditions.js';
import { sendEventNotice } from '../notifications/eventNotices.js';

const RECIPIENTS_PER_PLACE = 8;
const MAX_RECIPIENT_COUNT = 40;

/** A member fits when their level is at most one step from the event's. */
const listFittingLevels = (level) => LEVELS.filter((_, index) => Math.abs(index - LEVELS.indexOf(level)) <= 1);

async function listRecipientIds(tx, event, hostId) {
    const distanceKm = sql`get_distance_km(${event.lat}, ${event.lng}, users.home_lat, users.home_lng)`;
    const freeTimeMask = encodeFreeTimes([getFreeTimeAt(event.startsAt, event.timeZone)]);
    const recentOfferCount = sql`(
        SELECT count(*) FROM event_offers WHERE user_id = users.id AND offered_at > ${tx.clock.getNowPlus(-7 * DAY_MS)}
    )`;
    const exclusions = [isHostedBy, hasAnswerFrom, hasOfferTo, excludesUser].map((build) => build(USER_ID_COLUMN));
    const rows = await tx.db
        .selectFrom(['events', 'offerSubscriptions'])
        .innerJoin('users', 'users.id', 'offerSubscriptions.userId')
        .innerJoin('userHobbies', 'userHobbies.userId', 'users.id')
        .select('users.id')
        .where((eb) => eb.and({ 'events.id': event.id, 'userHobbies.hobbyId': event.hobbyId, 'users.isActive': true }))
        .$if(event.level !== null, (query) => query.where('userHobbies.level', 'in', listFittingLevels(event.level)))
        .where(distanceKm, '<=', OFFER_RADIUS_KM)
        .where(sql`users.free_times_mask & ${freeTimeMask}`, '<>', 0)
        .where(isUserAdult(tx))
        .where(isUserWithinAgeRange(tx, event))
        .where((eb) => eb.not(eb.or([...exclusions, isBlockedWith(hostId, 'users.id')])))
        .where(recentOfferCount, '<', MAX_OFFERS_PER_WEEK)
        .orderBy(distanceKm)
        .limit(Math.min(MAX_RECIPIENT_COUNT, RECIPIENTS_PER_PLACE * getFreePlaceCount(event)))
        .execute();
    return rows.map((row) => row.id);
}

/** Offers the free places to the nearest fitting subscribers. Another call reaches the next nearest. */
export async function offerFreePlaces(tx, host, eventId) {
    const event = await lockHostedEvent(tx, host, eventId);
    const now = tx.clock.getNow();
    if (!canOfferPlaces({ ...event, status: getEventStatus(event, now) }, isMinor(host.birthDate, now))) {
        throw eventRefusals.offersUnavailable();
    }
    // Simultaneous offers for different events must not exceed a recipient's weekly cap.
    await acquireLock(tx, 'eventOffers');
    const userIds = await listRecipientIds(tx, event, host.id);
    if (userIds.length > 0) {
        await tx.db
            .insertInto('eventOffers')
            .values(userIds.map((userId) => ({ eventId, userId, offeredAt: now })))
            .execute();
        await sendEventNotice(tx, event, { kind: 'event.offered', userIds });
        await invalidateEvent(tx, event, userIds);
    }
    return { notifiedCount: userIds.length };
}

export async function getOfferSubscription(context, userId) {
    const row = await context.db
        .selectFrom('offerSubscriptions')
        .select('userId')
        .where('userId', '=', userId)
        .executeTakeFirst();
    return { isSubscribed: Boolean(row) };
}

export async function setOfferSubscription(context, userId, isSubscribed) {
    if (isSubscribed) {
        await context.db
            .insertInto('offerSubscriptions')
            .values({ userId })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    } else {
        await context.db.deleteFrom('offerSubscriptions').where('userId', '=', userId).execute();
    }
    return { isSubscribed };
}
