import { isSameAgeGroup } from '@sevenish/core/accounts/age';
import { DAY_MS } from '@sevenish/core/common/durations';
import { peopleRefusals } from '@sevenish/core/people/refusals';

const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

/** Returns the refusal that a new request from `requester` to `addressee` (rows of `users`) would get, or null. */
export async function findRequestRefusal(context, requester, addressee) {
    if (requester.id === addressee.id) {
        return peopleRefusals.ownAccount();
    }
    if (!isSameAgeGroup(requester, addressee, context.clock.getNow())) {
        return peopleRefusals.requestNotAllowed();
    }
    const cooldownStart = context.clock.getNowPlus(-DECLINE_COOLDOWN_MS);
    const declinedBond = await context.db
        .selectFrom('bonds')
        .select('respondedAt')
        .where('requesterId', '=', requester.id)
        .where('addresseeId', '=', addressee.id)
        .where('status', '=', 'declined')
        .where('respondedAt', '>', cooldownStart)
        .executeTakeFirst();
    if (!declinedBond) {
        return null;
    }
    return peopleRefusals.recentlyDeclined(Math.ceil((declinedBond.respondedAt - cooldownStart) / DAY_MS));
}
