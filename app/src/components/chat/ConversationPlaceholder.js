import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSlotEntries } from '../../contexts/SlotsContext';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';

/** The loading, error or empty state of a thread. It scrolls, as the keyboard can leave it little room. */
export const ConversationPlaceholder = ({ thread, isLoaded, error, sync }) => {
    const navigation = useNavigation();
    const [{ label, icon, onPress }] = useSlotEntries('composer.actions');
    const nextStep = {
        message: 'Say hello, or start with a time and place.',
        action: { label, icon, variant: 'tinted', onPress: () => onPress(navigation, thread) },
    };
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <QueryView query={{ data: isLoaded ? thread : undefined, error, refetch: () => sync.catchUp() }}>
                {() => (
                    <EmptyState
                        icon="chatbubbles-outline"
                        title="No messages yet"
                        {...(thread.canPost ? nextStep : {})}
                    />
                )}
            </QueryView>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
