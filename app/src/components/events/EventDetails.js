import { useNavigation } from '@react-navigation/native';
import { canRepeatEvent } from '@sevenish/core/events/rules';
import { isOpenStatus } from '@sevenish/core/events/status';
import { AppText } from '../common/AppText';
import { IconLine } from '../common/IconLine';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SettingsRow } from '../common/SettingsRow';
import { Slot } from '../common/Slot';
import { MapPreview } from '../map/MapPreview';
import { AttendeesSection } from './attendance/AttendeesSection';
import { BondSuggestionsSection } from './BondSuggestionsSection';
import { EventOverview } from './EventOverview';
import { HostToolsSection } from './HostToolsSection';
import { RepeatSection } from './RepeatSection';
import { SeriesSection } from './SeriesSection';
import { TeamsSection } from './teams/TeamsSection';

export const EventDetails = ({ event }) => {
    const navigation = useNavigation();
    const { group, status } = event;
    const isOpen = isOpenStatus(status);
    const seriesSection = event.series?.occurrences.length > 0 ? <SeriesSection event={event} /> : null;
    return (
        <ScrollContent isFlush>
            <EventOverview event={event} />
            {isOpen ? null : seriesSection}
            {event.isHost && canRepeatEvent(event) ? <RepeatSection event={event} /> : null}
            {event.isHost && isOpen ? <HostToolsSection event={event} /> : null}
            {event.format === 'team_match' && status !== 'cancelled' ? <TeamsSection event={event} /> : null}
            {status === 'finished' ? <BondSuggestionsSection event={event} /> : null}
            {status === 'cancelled' ? null : <AttendeesSection event={event} />}
            {event.description || group ? (
                <Section title="About">
                    {event.description ? <AppText selectable>{event.description}</AppText> : null}
                    {group ? (
                        <SettingsRow
                            icon="people-outline"
                            title={group.name}
                            description="The group behind this event"
                            onPress={() => navigation.navigate('Group', { groupId: group.id })}
                        />
                    ) : null}
                </Section>
            ) : null}
            {isOpen ? seriesSection : null}
            <Slot name="event.sections" event={event} />
            <Section title="Where">
                <MapPreview point={event.point} hobbyName={event.hobby.name} />
                <IconLine icon="location" text={event.venueLabel} />
            </Section>
        </ScrollContent>
    );
};
