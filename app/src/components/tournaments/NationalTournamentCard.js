import { useNavigation } from '@react-navigation/native';
import { formatDayTime } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HobbyCover } from '../common/HobbyCover';
import { HobbyTag } from '../common/HobbyTag';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { formatEntrantCount } from './tournamentTexts';

export const NationalTournamentCard = ({ event }) => {
    const navigation = useNavigation();
    const { enteredCount, maxEntrants, venueCount } = event;
    return (
        <Card onPress={() => navigation.navigate('Event', { eventId: event.id })}>
            <HobbyCover hobbyName={event.hobby.name} height={104} style={styles.cover} />
            <Column gap={2}>
                <AppText variant="small" color="brandText" isBold>
                    {formatDayTime(event.startsAt, { timeZone: event.timeZone })}
                </AppText>
                <AppText variant="subtitle" numberOfLines={2}>
                    {event.title}
                </AppText>
                <AppText variant="small" color="quiet" numberOfLines={2}>
                    {venueCount > 1 ? `Finals at ${event.venueLabel}` : event.venueLabel}
                </AppText>
            </Column>
            <Row wraps>
                <HobbyTag hobbyName={event.hobby.name} />
                <Tag icon="people" label={`${enteredCount} of ${formatEntrantCount(event, maxEntrants)}`} />
                {venueCount > 1 ? <Tag icon="location" label={`${venueCount} venues`} /> : null}
                {enteredCount >= maxEntrants ? <Tag label="Waitlist" color="caution" /> : null}
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    cover: { borderRadius: 12 },
});
