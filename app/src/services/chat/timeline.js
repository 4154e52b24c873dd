// A timeline is one unbroken range of a thread: `{ messages, firstSeq, lastSeq, changeNumber, audienceVersion }`.
// `lastSeq` is null while the range reaches the thread's end. `messages` hold every change up to `changeNumber`.

export const hasOlderMessages = (timeline) => timeline.firstSeq > 1;

export const hasNewerMessages = (timeline) => timeline.lastSeq !== null;

const isInRange = ({ firstSeq, lastSeq }, seq) => seq >= firstSeq && (lastSeq === null || seq <= lastSeq);

export const hasMessage = (timeline, seq) => timeline.messages.some((message) => message.seq === seq);

/** Adds or replaces those of `messages` that are in range. An older state never replaces a newer one. */
function upsertMessages(timeline, messages) {
    const messagesBySeq = new Map(timeline.messages.map((message) => [message.seq, message]));
    for (const message of messages) {
        const currentChangeNumber = messagesBySeq.get(message.seq)?.changeNumber ?? 0;
        if (isInRange(timeline, message.seq) && message.changeNumber >= currentChangeNumber) {
            messagesBySeq.set(message.seq, message);
        }
    }
    return { ...timeline, messages: [...messagesBySeq.values()].sort((left, right) => left.seq - right.seq) };
}

/** Builds a timeline from one page of history, whose items run from newest to oldest. */
export function createTimeline({ items, lastSeq, changeNumber, audienceVersion }) {
    const messages = [...items].reverse();
    const newestSeq = items[0]?.seq ?? 0;
    return {
        messages,
        firstSeq: messages[0]?.seq ?? 1,
        lastSeq: newestSeq < lastSeq ? newestSeq : null,
        changeNumber,
        audienceVersion,
    };
}

/** Adds a page of history that touches or overlaps the timeline's range. */
export function mergePage(timeline, page) {
    const added = createTimeline(page);
    const reachesEnd = !hasNewerMessages(timeline) || !hasNewerMessages(added);
    const extended = {
        ...timeline,
        firstSeq: Math.min(timeline.firstSeq, added.firstSeq),
        lastSeq: reachesEnd ? null : Math.max(timeline.lastSeq, added.lastSeq),
        // Events that arrived while the page was in flight were out of range, so they must be fetched again.
        changeNumber: Math.min(timeline.changeNumber, added.changeNumber),
    };
    return upsertMessages(extended, added.messages);
}

/** Applies a message from the socket. After a gap it is shown at once, but `changeNumber` stays behind. */
export function applyLiveMessage(timeline, message) {
    if (message.changeNumber <= timeline.changeNumber) {
        return timeline;
    }
    const isNextChange = message.changeNumber === timeline.changeNumber + 1;
    const changeNumber = isNextChange ? message.changeNumber : timeline.changeNumber;
    return upsertMessages({ ...timeline, changeNumber }, [message]);
}

/** Applies all the `messages` that changed up to `changeNumber`. */
export const applyChanges = (timeline, { messages, changeNumber }) =>
    upsertMessages({ ...timeline, changeNumber: Math.max(timeline.changeNumber, changeNumber) }, messages);

/** Keeps only the newest `maxMessageCount` messages. */
export function trimTimeline(timeline, maxMessageCount) {
    if (timeline.messages.length <= maxMessageCount) {
        return timeline;
    }
    const messages = timeline.messages.slice(-maxMessageCount);
    return { ...timeline, messages, firstSeq: messages[0].seq };
}
