import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { EvidenceMessage } from '../../components/safety/moderation/EvidenceMessage';
import { useApiList } from '../../hooks/useApiList';
import { UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';
import { safetyQueries } from '../../services/safetyService';

const renderMessage = (entry) => <EvidenceMessage entry={entry} isHighlighted={!entry.isContext} />;

export const ReportConversationScreen = ({ route }) => {
    const messagesQuery = useApiList(safetyQueries.conversation(route.params.reportId), UNCACHED_QUERY_OPTIONS);
    return (
        <Screen title="Conversation" background="card">
            <QueryList
                // No row takes focus, so a keyboard scrolls the list itself.
                tabIndex={0}
                query={messagesQuery}
                header={
                    <Banner
                        icon="lock-closed-outline"
                        message="A copy from when the report was sent. Only moderators can read it."
                    />
                }
                renderItem={renderMessage}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title="No messages are kept"
                        message="Go back to see the rest of the report."
                    />
                }
            />
        </Screen>
    );
};
