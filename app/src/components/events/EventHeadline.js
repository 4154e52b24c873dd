import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { EventDateTile } from './EventDateTile';
import { formatStart, formatTimeRange } from './eventDisplay';

/** The date tile, time, title and venue of an eventSummarySchema value. */
export const EventHeadline = ({ event, showsDay = true }) => (
    <Row gap={12}>
        <EventDateTile event={event} />
        <Column gap={2} fills>
            <Row gap={4}>
                <AppText variant="small" color="brandText" isBold style={styles.time}>
                    {showsDay ? formatStart(event) : formatTimeRange(event)}
                </AppText>
                {event.seriesId ? <Icon name="repeat" size={16} color="brandText" /> : null}
            </Row>
            <AppText variant="subtitle" numberOfLines={2} style={event.status === 'cancelled' && styles.cancelled}>
                {event.title}
            </AppText>
            <AppText variant="small" color="quiet" numberOfLines={1}>
                {event.venueLabel}
            </AppText>
        </Column>
    </Row>
);

const styles = StyleSheet.create({
    time: { flexShrink: 1 },
    cancelled: { textDecorationLine: 'line-through' },
});
