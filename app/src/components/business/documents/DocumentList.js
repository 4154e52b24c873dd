import { useApiList } from '../../../hooks/useApiList';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { businessQueries } from '../../../services/businessService';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { DocumentSheet } from './DocumentSheet';
import { DocumentSummary } from './DocumentSummary';

/** A group's documents, each opening its sheet. Other props go to QueryList. */
export const DocumentList = ({ groupId, canManage = false, ...listProps }) => {
    const query = useApiList(businessQueries.documents(groupId));
    const selection = useSelectedItem();
    const emptyMessage = canManage
        ? 'Tap + to share a price list, a plan or a photo.'
        : 'Files that the business shares appear here.';
    return (
        <>
            <QueryList
                query={query}
                renderItem={(document) => (
                    <Card onPress={() => selection.select(document)}>
                        <DocumentSummary document={document} />
                    </Card>
                )}
                empty={<EmptyState icon="folder-open-outline" title="No documents yet" message={emptyMessage} />}
                {...listProps}
            />
            {selection.item ? (
                <DocumentSheet
                    document={selection.item}
                    canManage={canManage}
                    isOpen={selection.isOpen}
                    onClose={selection.close}
                />
            ) : null}
        </>
    );
};
