import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { cancelEvent } from '../../services/eventService';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export const MeetupActions = ({ eventId }) => {
    const navigation = useNavigation();
    const cancellation = useEventMutation(() => cancelEvent(eventId, { scope: 'single' }), {
        successMessage: "Called off. We've let them know.",
    });

    const confirmCancellation = () =>
        cancellation.confirmAndMutate({
            title: 'Call off this meetup?',
            message: "It will be cancelled for both of you, and we'll let them know.",
            confirmLabel: 'Call it off',
            cancelLabel: 'Keep it',
        });

    return (
        <Row wraps gap={0}>
            <Button
                label="Open event draft"
                variant="plain"
                isCompact
                style={styles.button}
                onPress={() => navigation.navigate('EditEvent', { eventId })}
            />
            <Button
                label="Call it off"
                variant="plain"
                color="quiet"
                isCompact
                style={styles.button}
                isBusy={cancellation.isPending}
                onPress={confirmCancellation}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
