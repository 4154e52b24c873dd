import { useApiList } from '../../../hooks/useApiList';
import { chatQueries } from '../../../services/chatService';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { PersonRow } from '../../common/PersonRow';
import { QueryView } from '../../common/QueryView';
import { Sheet } from '../../common/Sheet';
import { ShowMoreButton } from '../../common/ShowMoreButton';

/** Who has read a message, each with their reaction. */
export const ReadersSheet = ({ isOpen, message, onClose }) => {
    const query = useApiList(chatQueries.readers(message.id), { enabled: isOpen, meta: { isPersisted: false } });
    return (
        <Sheet isOpen={isOpen} title="Read by" onClose={onClose}>
            <QueryView query={query}>
                {({ items: readers }) => (
                    <Column>
                        {readers.map(({ person, emoji }) => (
                            <PersonRow key={person.id} person={person} avatarSize={40}>
                                {emoji ? <AppText variant="title">{emoji}</AppText> : null}
                            </PersonRow>
                        ))}
                        {readers.length === 0 ? (
                            <AppText color="quiet" isCentered>
                                Nobody has read this yet.
                            </AppText>
                        ) : null}
                        <ShowMoreButton query={query} />
                    </Column>
                )}
            </QueryView>
        </Sheet>
    );
};
