import { keepPreviousData } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '../../../contexts/MeContext';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { chatQueries } from '../../../services/chatService';
import { PersonRow } from '../../common/PersonRow';

/** The members whose name contains `query`, above the composer. */
export const MentionSuggestions = ({ thread, query, onSelect }) => {
    const { id: userId } = useMe();
    const { data } = useApiQuery(chatQueries.members(thread.id, query), {
        placeholderData: keepPreviousData,
        meta: { isPersisted: query === '' },
    });
    const members = data?.items.filter(({ id }) => id !== userId && !thread.blockedUserIds.includes(id)) ?? [];
    if (members.length === 0) {
        return null;
    }
    return (
        <ScrollView
            role="group"
            aria-label="Mention someone"
            keyboardShouldPersistTaps="always"
            style={styles.list}
            contentContainerStyle={styles.content}
        >
            {members.map(({ person }) => (
                <PersonRow key={person.id} person={person} avatarSize={32} onPress={() => onSelect(person)} />
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    // Three and a half rows, as a cue that the list scrolls.
    list: { maxHeight: 154 },
    content: { paddingHorizontal: 8 },
});
