import { useNavigation } from '@react-navigation/native';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { getFreePlaceCount } from '@sevenish/core/events/status';
import { isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { useMe } from '../../../contexts/MeContext';
import { useRsvp } from '../../../hooks/events/useRsvp';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { formatStart } from '../eventDisplay';
import { AnswerButton } from './AnswerButton';

const ANSWERS = ['going', 'maybe', 'no'];

/** The answer buttons of an open event (eventSchema), with the waitlist and any clash. */
export const RsvpPanel = ({ event }) => {
    const me = useMe();
    const navigation = useNavigation();
    const { submitAnswer, pendingAnswer } = useRsvp(event);
    const { myAnswer, waitingCount } = event;
    if (!myAnswer && !event.isHost && !isWithinAgeRange(event, me.birthDate, new Date())) {
        return <Banner icon="id-card-outline" color="quiet" message={eventRefusals.outsideAgeRange(event).message} />;
    }

    const isFull = getFreePlaceCount(event) === 0;
    const canJoinWaitlist = isFull && myAnswer !== 'going' && myAnswer !== 'waiting';
    const clashes = myAnswer === 'no' ? [] : event.clashes;
    return (
        <Column>
            {myAnswer ? null : <AppText isBold>Are you going?</AppText>}
            <Row role="radiogroup" aria-label="Your answer">
                {ANSWERS.map((answer) => (
                    <AnswerButton
                        key={answer}
                        answer={answer}
                        isSelected={answer === (pendingAnswer ?? myAnswer)}
                        disabled={pendingAnswer !== null}
                        onPress={() => submitAnswer(answer)}
                    />
                ))}
            </Row>
            {canJoinWaitlist ? (
                <>
                    <Banner
                        icon="people"
                        color="caution"
                        message={`Event full. You'd be number ${waitingCount + 1} on the waitlist.`}
                    />
                    <Button
                        label="Join waitlist"
                        icon="hourglass-outline"
                        isBusy={pendingAnswer === 'waiting'}
                        onPress={() => submitAnswer('waiting')}
                    />
                </>
            ) : null}
            {myAnswer === 'waiting' ? (
                <Banner
                    icon="hourglass"
                    color="caution"
                    message={`You're number ${event.waitlistPosition} on the waitlist. We'll tell you when you're in.`}
                />
            ) : null}
            {clashes.map((clash) => (
                <Banner
                    key={clash.id}
                    icon="warning-outline"
                    color="caution"
                    message={`Clashes with ${isolateRightToLeft(clash.title)}: ${formatStart(clash)}`}
                    action={{ label: 'View', onPress: () => navigation.push('Event', { eventId: clash.id }) }}
                />
            ))}
        </Column>
    );
};
