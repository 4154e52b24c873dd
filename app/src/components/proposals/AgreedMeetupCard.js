import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@sevenish/core/events/status';
import { PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { StyleSheet } from 'react-native';
import { useEvent } from '../../hooks/events/useEvent';
import { describeOption } from '../../utils/proposals/labels';
import { AvatarStack } from '../common/AvatarStack';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { ThreadEventCard } from '../events/ThreadEventCard';
import { CardFrame } from './CardFrame';
import { MeetupActions } from './MeetupActions';
import { OptionHeadline } from './OptionHeadline';
import { OptionsMap } from './OptionsMap';
import { PlaceholderCard } from './PlaceholderCard';

/** The event `id` of a meetup of two. Once it is over, called off or no longer just the two, it is a plain event card. */
export const AgreedMeetupCard = ({ id, message, note }) => {
    const navigation = useNavigation();
    const eventQuery = useEvent(id);
    const { data: event, error } = eventQuery;
    if (!event && error?.status !== 404) {
        return <PlaceholderCard message={message} query={eventQuery} />;
    }
    const isPair = event?.capacity === PAIR_SIZE && event.goingCount === PAIR_SIZE;
    if (!isPair || !isOpenStatus(event.status)) {
        return <ThreadEventCard id={id} message={message} />;
    }

    const option = { at: event.startsAt, timeZone: event.timeZone, label: event.venueLabel, point: event.point };
    return (
        <CardFrame hobbyName={event.hobby.name} title={event.title} subtitle="Meetup agreed">
            {note}
            <Touchable
                aria-label={`Open meetup: ${describeOption(option)}`}
                onPress={() => navigation.navigate('Event', { eventId: id })}
                style={styles.details}
            >
                <OptionsMap options={[option]} hobbyName={event.hobby.name} />
                <Row gap={4}>
                    <OptionHeadline option={option} />
                    <AvatarStack people={event.previewAttendees} size={34} />
                    <Icon name="chevron-forward" size={16} color="quiet" />
                </Row>
            </Touchable>
            <Banner icon="checkmark-circle" color="good" message="You're both going" />
            <MeetupActions eventId={id} />
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    details: { gap: 8 },
});
