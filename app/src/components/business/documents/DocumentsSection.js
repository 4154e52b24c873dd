import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { useApiList } from '../../../hooks/useApiList';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { businessQueries } from '../../../services/businessService';
import { Section } from '../../common/Section';
import { Touchable } from '../../common/Touchable';
import { DocumentSheet } from './DocumentSheet';
import { DocumentSummary } from './DocumentSummary';

const MAX_SHOWN_COUNT = 3;

/** The latest documents on the group's page. */
export const DocumentsSection = ({ group }) => {
    const navigation = useNavigation();
    const documents = useApiList(businessQueries.documents(group.id)).data?.items ?? [];
    const selection = useSelectedItem();
    const canManage = hasPermission(group.role, 'manageDocuments');
    if (documents.length === 0) {
        return null;
    }

    const openFullList = () =>
        canManage
            ? navigation.navigate('BusinessDashboard', { groupId: group.id, tab: 'documents' })
            : navigation.navigate('GroupDocuments', { groupId: group.id });

    return (
        <Section
            title="Documents"
            action={documents.length > MAX_SHOWN_COUNT ? { label: 'All documents', onPress: openFullList } : null}
        >
            {documents.slice(0, MAX_SHOWN_COUNT).map((document) => (
                <Touchable key={document.id} onPress={() => selection.select(document)}>
                    <DocumentSummary document={document} />
                </Touchable>
            ))}
            {selection.item ? (
                <DocumentSheet
                    document={selection.item}
                    canManage={canManage}
                    isOpen={selection.isOpen}
                    onClose={selection.close}
                />
            ) : null}
        </Section>
    );
};
