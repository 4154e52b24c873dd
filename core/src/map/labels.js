import { formatCount } from '../common/text.js';
import { GROUP_TYPE_LABELS } from '../groups/labels.js';
import { formatDayTime } from '../time/format.js';

/** Returns "3 groups and 1 event", omitting a kind that has no items. */
export function formatItemCounts(items) {
    const counts = ['group', 'event'].flatMap((kind) => {
        const itemCount = items.filter((item) => item.kind === kind).length;
        return itemCount > 0 ? [formatCount(itemCount, kind)] : [];
    });
    return counts.join(' and ') || 'No groups or events';
}

/** Returns the line above an item's title: a group's type, or an event's start. */
export function formatItemOverline(item) {
    if (item.kind === 'group') {
        return `${GROUP_TYPE_LABELS[item.groupType]} group`;
    }
    return item.isLive ? 'Happening now' : formatDayTime(item.startsAt, { timeZone: item.timeZone });
}

export const formatItemSize = (item) =>
    item.kind === 'group' ? formatCount(item.memberCount, 'member') : `${item.goingCount} going`;
