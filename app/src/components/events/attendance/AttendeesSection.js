import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@sevenish/core/events/status';
import { View } from 'react-native';
import { getTint } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { Banner } from '../../common/Banner';
import { PeopleStrip } from '../../common/PeopleStrip';
import { Row } from '../../common/Row';
import { Section } from '../../common/Section';
import { Tag } from '../../common/Tag';
import { ANSWER_STYLES } from '../eventDisplay';

function describeEmptyList(event) {
    if (event.goingCount > 0) {
        return "Those going aren't listed to you.";
    }
    return isOpenStatus(event.status) ? 'Nobody has said Going yet. Be the first.' : 'Nobody said Going.';
}

export const AttendeesSection = ({ event }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const countsByAnswer = { going: event.goingCount, maybe: event.maybeCount, waiting: event.waitingCount };
    const counts = Object.entries(countsByAnswer).filter(([, count]) => count > 0);
    return (
        <Section
            title={event.status === 'finished' ? 'Who went' : "Who's going"}
            action={{
                label: event.isHost && event.status === 'finished' ? 'Check people in' : 'See all',
                onPress: () => navigation.navigate('EventAttendees', { eventId: event.id }),
            }}
        >
            {event.previewAttendees.length > 0 ? (
                <PeopleStrip people={event.previewAttendees} />
            ) : (
                <Banner icon="people-outline" color="quiet" message={describeEmptyList(event)} />
            )}
            {isOpenStatus(event.status) && counts.length > 0 ? (
                <>
                    <View aria-hidden style={styles.track}>
                        <View style={[styles.fill, { width: `${(100 * event.goingCount) / event.capacity}%` }]} />
                    </View>
                    <Row wraps>
                        {counts.map(([answer, count]) => (
                            <Tag
                                key={answer}
                                label={`${count} ${answer}`}
                                icon={ANSWER_STYLES[answer].icon}
                                color={ANSWER_STYLES[answer].color}
                            />
                        ))}
                    </Row>
                </>
            ) : null}
        </Section>
    );
};

const useStyles = createThemedStyles((colors) => ({
    track: { height: 6, borderRadius: 3, backgroundColor: getTint(colors.brand) },
    fill: { height: 6, borderRadius: 3, backgroundColor: colors.brand },
}));
