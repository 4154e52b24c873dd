import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_AUDIENCE_LABELS } from '@sevenish/core/business/documentSchemas';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { useMe } from '../../../contexts/MeContext';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useShareFile } from '../../../hooks/useShareFile';
import { deleteDocument, setDocumentAudience } from '../../../services/businessService';
import { ActionSheet } from '../../common/ActionSheet';
import { FactTile } from '../../common/FactTile';
import { RemoteImage } from '../../common/RemoteImage';
import { TileGrid } from '../../common/TileGrid';

const AUDIENCE_SWITCHES = {
    all: { icon: 'lock-closed-outline', title: 'Make it staff only', nextAudience: 'staff' },
    staff: { icon: 'people-outline', title: 'Show it to everyone', nextAudience: 'all' },
};

export const DocumentSheet = ({ document, canManage, ...sheetProps }) => {
    const styles = useStyles();
    const me = useMe();
    const navigation = useNavigation();
    const shareFile = useShareFile();
    const { id, groupId, name, url, mimeType, uploader } = document;
    const { nextAudience, ...audienceRow } = AUDIENCE_SWITCHES[document.visibleTo];
    const invalidates = [`/groups/${groupId}`];
    const audienceChange = useApiMutation(() => setDocumentAudience(id, nextAudience), { invalidates });
    const deletion = useApiMutation(deleteDocument, { invalidates, successMessage: 'Document deleted' });

    const confirmDeletion = () => {
        const question = {
            title: 'Delete this document?',
            message: `${isolateRightToLeft(name)} will be removed for everyone.`,
            confirmLabel: 'Delete',
        };
        deletion.confirmAndMutate(question, id);
    };

    const actions = [
        {
            icon: 'share-outline',
            title: 'Open or share',
            onPress: () => shareFile.mutate({ path: url, name, mimeType }),
        },
        canManage && { ...audienceRow, onPress: () => audienceChange.mutate() },
        uploader.id !== me.id && {
            icon: 'flag-outline',
            title: 'Report',
            onPress: () => navigation.navigate('Report', { targetKind: 'document', targetId: id }),
        },
        canManage && { icon: 'trash-outline', title: 'Delete', isDestructive: true, onPress: confirmDeletion },
    ];

    return (
        <ActionSheet title={name} actions={actions} {...sheetProps}>
            {document.type === 'image' ? (
                <RemoteImage path={url} label={name} contentFit="contain" style={styles.preview} />
            ) : null}
            <TileGrid>
                <FactTile icon="person-outline" label="Shared by" value={uploader.displayName} maxLineCount={2} />
                <FactTile icon="eye-outline" label="Visible to" value={DOCUMENT_AUDIENCE_LABELS[document.visibleTo]} />
            </TileGrid>
        </ActionSheet>
    );
};

const useStyles = createThemedStyles((colors) => ({
    preview: { height: 220, borderRadius: 12, backgroundColor: colors.field },
}));
