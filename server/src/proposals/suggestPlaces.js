import { foldText } from '@sevenish/core/common/text';
import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { isEventVisibleTo } from '../events/access.js';
import { buildProximity } from '../platform/database/proximity.js';

const MAX_PLACES_PER_SOURCE = 4;
const MAX_SCANNED_ROW_COUNT = 100;
const NEARBY_RADIUS_KM = 15;

const selectVenues = (context, user) =>
    context.db
        .selectFrom('events')
        .select(['events.venueLabel as label', 'events.lat', 'events.lng'])
        .where('events.cancelledAt', 'is', null)
        .where(isEventVisibleTo(context, user))
        .limit(MAX_SCANNED_ROW_COUNT);

/** Lists the venues of the thread's events, then the places proposed in it, then its group's meeting area. */
async function listThreadPlaces(context, user, thread) {
    const venues = await selectVenues(context, user)
        .where((eb) => eb('events.threadId', '=', thread.id).or('events.groupId', '=', thread.groupId))
        .where((eb) => eb('events.threadId', '=', thread.id).or('events.visibility', '<>', 'invited'))
        .orderBy('events.startsAt', 'desc')
        .execute();
    const proposedPlaces = await context.db
        .selectFrom('proposals')
        .innerJoin('messages', 'messages.id', 'proposals.messageId')
        .innerJoin('proposalOptions', 'proposalOptions.proposalId', 'proposals.id')
        .select(['label', 'lat', 'lng'])
        .where('proposals.threadId', '=', thread.id)
        .where('messages.deletedAt', 'is', null)
        .orderBy('proposals.closesAt', 'desc')
        .limit(MAX_SCANNED_ROW_COUNT)
        .execute();
    const meetingAreas = await context.db
        .selectFrom('groups')
        .select(['areaLabel as label', 'lat', 'lng'])
        .where('id', '=', thread.groupId)
        .execute();
    return [...venues, ...proposedPlaces, ...meetingAreas];
}

function listNearbyVenues(context, user, { hobbyName, center }) {
    const hobbyId = context.db.selectFrom('hobbies').select('id').where('key', '=', describeHobby(hobbyName).key);
    const proximity = buildProximity('events', center);
    return selectVenues(context, user)
        .where('events.visibility', '=', 'public')
        .where('events.hobbyId', '=', hobbyId)
        .where(proximity.isWithinKm(NEARBY_RADIUS_KM))
        .orderBy(proximity.chordLength)
        .execute();
}

/** Returns the first places of `rows` whose names differ from one another and from those of `earlierPlaces`. */
function pickDistinctPlaces(rows, source, earlierPlaces = []) {
    const seenKeys = new Set(earlierPlaces.map((place) => foldText(place.label)));
    const places = [];
    for (const { label, lat, lng } of rows) {
        if (!seenKeys.has(foldText(label))) {
            seenKeys.add(foldText(label));
            places.push({ label, point: { lat, lng }, source });
        }
    }
    return places.slice(0, MAX_PLACES_PER_SOURCE);
}

/** Returns places that `thread` (optional) has used, then venues of public events for the hobby near `center`. */
export async function suggestPlaces(context, user, { thread, hobbyName, center }) {
    const threadPlaces = thread ? pickDistinctPlaces(await listThreadPlaces(context, user, thread), 'thread') : [];
    const nearbyVenues = await listNearbyVenues(context, user, { hobbyName, center });
    return [...threadPlaces, ...pickDistinctPlaces(nearbyVenues, 'nearby', threadPlaces)];
}
