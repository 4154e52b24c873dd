import { useThreadMutation } from '../../../hooks/chat/useChatMutations';
import { useApiList } from '../../../hooks/useApiList';
import { chatQueries, setMemberSilenced } from '../../../services/chatService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { PersonRow } from '../../common/PersonRow';
import { QueryList } from '../../common/QueryList';
import { Tag } from '../../common/Tag';
import { ThreadSettings } from './ThreadSettings';

export const ThreadMembersTab = ({ thread }) => {
    const query = useApiList(chatQueries.members(thread.id));
    const silenceMutation = useThreadMutation(setMemberSilenced, thread.id);

    const silenceMember = ({ id, displayName }) => {
        const question = {
            title: `Silence ${displayName}?`,
            message: "They can still read this chat, but can't post or react until you undo it.",
            confirmLabel: 'Silence',
        };
        silenceMutation.confirmAndMutate(question, { userId: id, isSilenced: true });
    };

    const renderTrailing = ({ person, isModerator, isSilenced }) => {
        if (isModerator) {
            return <Tag label="Organiser" color="brandText" />;
        }
        if (isSilenced) {
            return (
                <Button
                    label="Unsilence"
                    aria-label={`Unsilence ${person.displayName}`}
                    variant="tinted"
                    isCompact
                    onPress={() => silenceMutation.mutate({ userId: person.id, isSilenced: false })}
                />
            );
        }
        return thread.isModerator ? (
            <Button
                label="Silence"
                variant="plain"
                isCompact
                aria-label={`Silence ${person.displayName}`}
                color="quiet"
                onPress={() => silenceMember(person)}
            />
        ) : null;
    };

    return (
        <QueryList
            query={query}
            header={
                <>
                    <ThreadSettings thread={thread} />
                    <AppText role="heading" variant="subtitle">
                        Members
                    </AppText>
                </>
            }
            renderItem={(member) => (
                <PersonRow
                    person={member.person}
                    subtitle={member.isSilenced && !member.isModerator ? 'Silenced' : null}
                >
                    {renderTrailing(member)}
                </PersonRow>
            )}
        />
    );
};
