import { DOCUMENT_AUDIENCE_LABELS } from '@sevenish/core/business/documentSchemas';
import { useState } from 'react';
import { useDocumentUpload } from '../../../hooks/business/useDocumentUpload';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { pickDocument, pickPhoto } from '../../../services/filePickers';
import { ActionSheet } from '../../common/ActionSheet';
import { Banner } from '../../common/Banner';
import { ChipsField } from '../../common/ChipsField';
import { FloatingButton } from '../../common/FloatingButton';
import { DocumentList } from './DocumentList';

const AUDIENCE_OPTIONS = Object.entries(DOCUMENT_AUDIENCE_LABELS).map(([value, label]) => ({ value, label }));

export const DocumentsTab = ({ dashboard: { groupId } }) => {
    const sheet = useDisclosure();
    const [visibleTo, setVisibleTo] = useState('all');
    const { pickAndUpload, progressText } = useDocumentUpload(groupId);

    const sources = [
        {
            icon: 'document-outline',
            title: 'Choose a file',
            description: 'A PDF, office or text file up to 10 MB',
            onPress: () => pickAndUpload(pickDocument, visibleTo),
        },
        { icon: 'image-outline', title: 'Choose a photo', onPress: () => pickAndUpload(pickPhoto, visibleTo) },
    ];

    return (
        <>
            {progressText ? <Banner isFlush icon="cloud-upload-outline" message={progressText} /> : null}
            <DocumentList groupId={groupId} canManage hasFloatingButton />
            <FloatingButton label="Upload a document" onPress={sheet.open} />
            <ActionSheet title="Upload a document" actions={sources} isOpen={sheet.isOpen} onClose={sheet.close}>
                <ChipsField
                    label="Who can see it"
                    options={AUDIENCE_OPTIONS}
                    value={visibleTo}
                    onChange={setVisibleTo}
                />
            </ActionSheet>
        </>
    );
};
