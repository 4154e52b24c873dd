import { useNavigation } from '@react-navigation/native';
import { formatCalendarDate, formatDay } from '@sevenish/core/time/format';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

/** The coming dates of an event's series. Choosing one shows it on the same screen. */
export const SeriesSection = ({ event }) => {
    const navigation = useNavigation();

    const renderOccurrence = ({ id, startsAt, isCancelled }) => {
        const day = formatDay(startsAt, { timeZone: event.timeZone });
        return (
            <Chip
                key={id}
                role="radio"
                label={isCancelled ? `${day}, cancelled` : day}
                icon={isCancelled ? 'close-circle-outline' : undefined}
                isSelected={id === event.id}
                onPress={() => navigation.setParams({ eventId: id })}
            />
        );
    };

    return (
        <Section title={event.series.description}>
            <Row wraps role="radiogroup" aria-label="Dates">
                {event.series.occurrences.map(renderOccurrence)}
            </Row>
            {event.series.untilDate ? (
                <AppText variant="small" color="quiet">
                    {`Until ${formatCalendarDate(event.series.untilDate, { withYear: true })}`}
                </AppText>
            ) : null}
        </Section>
    );
};
