import { DocumentList } from '../../components/business/documents/DocumentList';
import { Screen } from '../../components/common/Screen';
import { useLiveResource } from '../../hooks/useLiveResource';

export const GroupDocumentsScreen = ({ route }) => {
    const { groupId } = route.params;
    useLiveResource('groups', groupId);
    return (
        <Screen title="Documents">
            <DocumentList groupId={groupId} />
        </Screen>
    );
};
