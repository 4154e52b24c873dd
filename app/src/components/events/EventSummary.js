import { isOpenStatus } from '@sevenish/core/events/status';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { formatGoingCount } from './eventDisplay';
import { EventHeadline } from './EventHeadline';
import { EventStatusTag } from './EventStatusTag';

const MAX_AVATAR_COUNT = 3;

const describeAttendance = (event) =>
    isOpenStatus(event.status) && event.waitingCount > 0
        ? `${event.goingCount} going, ${event.waitingCount} waiting`
        : formatGoingCount(event);

export const EventSummary = ({ event, showsDay }) => (
    <Column gap={12}>
        <EventHeadline event={event} showsDay={showsDay} />
        <Row>
            {event.previewAttendees.length > 0 ? (
                <AvatarStack people={event.previewAttendees.slice(0, MAX_AVATAR_COUNT)} size={30} />
            ) : (
                <Icon name="people" size={18} color="quiet" />
            )}
            <AppText variant="caption" color="quiet" isBold style={styles.count}>
                {describeAttendance(event)}
            </AppText>
            <EventStatusTag event={event} />
        </Row>
    </Column>
);

const styles = StyleSheet.create({
    count: { flex: 1 },
});
