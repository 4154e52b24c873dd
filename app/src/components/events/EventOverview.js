import { formatCount } from '@sevenish/core/common/text';
import { FORMAT_LABELS, VISIBILITY_LABELS } from '@sevenish/core/events/labels';
import { getFreePlaceCount, isOpenStatus } from '@sevenish/core/events/status';
import { formatAgeRange } from '@sevenish/core/groups/ageRange';
import { LEVEL_LABELS } from '@sevenish/core/hobbies/schemas';
import { formatDay } from '@sevenish/core/time/format';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Column } from '../common/Column';
import { FactTile } from '../common/FactTile';
import { HobbyCover } from '../common/HobbyCover';
import { HobbyTag } from '../common/HobbyTag';
import { PersonRow } from '../common/PersonRow';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Slot } from '../common/Slot';
import { Tag } from '../common/Tag';
import { TileGrid } from '../common/TileGrid';
import { RsvpPanel } from './attendance/RsvpPanel';
import { FORMAT_ICONS, formatGoingCount, formatTimeRange, joinNames, VISIBILITY_ICONS } from './eventDisplay';
import { EventShortcuts } from './EventShortcuts';
import { EventStatusTag } from './EventStatusTag';

function describeHosts(hosts) {
    const coHostNames = hosts.slice(1).map((host) => host.displayName);
    return coHostNames.length > 0 ? `Host, with ${joinNames(coHostNames)}` : 'Host';
}

function describePlaces(event) {
    if (!isOpenStatus(event.status)) {
        return 'People';
    }
    const freePlaceCount = getFreePlaceCount(event);
    if (freePlaceCount > 0) {
        return `${formatCount(freePlaceCount, 'place')} left`;
    }
    return event.waitingCount > 0 ? `Full, ${event.waitingCount} waiting` : 'Full';
}

export const EventOverview = ({ event }) => (
    <Column gap={0}>
        <HobbyCover hobbyName={event.hobby.name} height={132} />
        <Section>
            <AppText role="heading" aria-level={2} variant="display">
                {event.title}
            </AppText>
            <Row wraps>
                {event.status === 'scheduled' ? null : <EventStatusTag event={event} />}
                <HobbyTag hobbyName={event.hobby.name} />
                <Tag label={FORMAT_LABELS[event.format]} icon={FORMAT_ICONS[event.format]} />
                {event.series ? <Tag label={event.series.description} icon="repeat" /> : null}
                <Tag label={VISIBILITY_LABELS[event.visibility]} icon={VISIBILITY_ICONS[event.visibility]} />
                {event.maxGuests > 0 && isOpenStatus(event.status) ? (
                    <Tag label="Guests welcome" icon="person-add-outline" />
                ) : null}
            </Row>
            {event.hosts.length > 0 ? (
                <PersonRow person={event.hosts[0]} avatarSize={40} subtitle={describeHosts(event.hosts)} />
            ) : null}
            <TileGrid>
                <FactTile
                    icon="calendar"
                    label={formatDay(event.startsAt, { timeZone: event.timeZone })}
                    value={formatTimeRange(event)}
                />
                <FactTile icon="location" label="Venue" value={event.venueLabel} maxLineCount={3} />
                <FactTile icon="people" label={describePlaces(event)} value={formatGoingCount(event)} />
                <FactTile
                    icon="speedometer"
                    label={`Ages ${formatAgeRange(event)}`}
                    value={LEVEL_LABELS[event.level] ?? 'Any level'}
                />
            </TileGrid>
            {event.status === 'cancelled' ? (
                <Banner
                    icon="close-circle"
                    color="bad"
                    message={`This event was cancelled. ${event.cancellationReason}`}
                />
            ) : null}
            {isOpenStatus(event.status) ? <RsvpPanel event={event} /> : null}
            <EventShortcuts event={event} />
            <Slot name="event.top" event={event} />
        </Section>
    </Column>
);
