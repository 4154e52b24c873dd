import { formatDay } from '@sevenish/core/time/format';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { QueryList } from '../common/QueryList';
import { EventCard } from './EventCard';

const formatEventDay = (event) => formatDay(event.startsAt, { timeZone: event.timeZone });

/** Event cards under a heading for each day. `query` comes from useApiList; other props go to QueryList. */
export const EventList = ({ query, ...listProps }) => {
    const events = query.data?.items ?? [];
    const rows = events.map((event, index) => {
        const day = formatEventDay(event);
        const startsDay = index === 0 || day !== formatEventDay(events[index - 1]);
        return { id: event.id, event, heading: startsDay ? day : null };
    });

    const renderRow = ({ event, heading }) => (
        <Column>
            {heading ? (
                <AppText role="heading" aria-level={2} color="quiet" isBold>
                    {heading}
                </AppText>
            ) : null}
            <EventCard event={event} showsDay={false} />
        </Column>
    );

    return <QueryList query={query} items={rows} renderItem={renderRow} {...listProps} />;
};
