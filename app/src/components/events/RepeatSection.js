import { useNavigation } from '@react-navigation/native';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { repeatEvent } from '../../services/eventService';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Section } from '../common/Section';

export const RepeatSection = ({ event }) => {
    const navigation = useNavigation();
    const showEvent = (eventId) => navigation.setParams({ eventId });
    const repetition = useEventMutation(repeatEvent, {
        successMessage: "It's on. Everyone who came has been asked.",
        onSuccess: ({ id }) => showEvent(id),
    });
    return (
        <Section title="Same time next week?">
            {event.repeatEventId ? (
                <Button
                    label="See the next one"
                    icon="calendar"
                    variant="tinted"
                    onPress={() => showEvent(event.repeatEventId)}
                />
            ) : (
                <>
                    <AppText variant="small" color="quiet">
                        Same place, same settings, and everyone who came is asked again.
                    </AppText>
                    <Button
                        label="Yes, set it up"
                        icon="repeat"
                        isBusy={repetition.isPending}
                        onPress={() => repetition.mutate(event.id)}
                    />
                </>
            )}
        </Section>
    );
};
