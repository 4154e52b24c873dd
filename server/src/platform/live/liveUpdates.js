import { publishToBusBatched } from './bus.js';
import { encodeEvents } from './encodeEvents.js';

// 150 ids take 5,850 of a notification's 8,000 bytes.
const USER_IDS_PER_NOTIFICATION = 150;

/** Sends a small `event` to every socket of `userIds` after commit. */
export async function publishToUsers(context, userIds, event) {
    const payloads = [];
    for (let offset = 0; offset < userIds.length; offset += USER_IDS_PER_NOTIFICATION) {
        payloads.push({ userIds: userIds.slice(offset, offset + USER_IDS_PER_NOTIFICATION), event });
    }
    await publishToBusBatched(context, 'live.users', ...payloads);
}

/** Makes the apps of `userIds` refetch every cached read at or below the API `paths`. */
export const invalidateForUsers = (context, userIds, paths) =>
    publishToUsers(context, userIds, { type: 'resource.changed', paths });

/** Makes the apps that watch `path`, such as "/events/<id>", refetch every cached read at or below it. */
export const invalidateForWatchers = (context, path) => publishToBusBatched(context, 'live.watchers', { path });

export const liveBusTopics = {
    'live.users': (context, { userIds, event }) => {
        const frames = encodeEvents([event]);
        for (const userId of userIds) {
            context.connections.getByUserId(userId).forEach((connection) => connection.sendFrames(frames));
        }
    },
    'live.watchers': (context, { path }) => {
        const frames = encodeEvents([{ type: 'resource.changed', paths: [path] }]);
        context.connections.getByWatchedPath(path).forEach((connection) => connection.sendFrames(frames));
    },
};
