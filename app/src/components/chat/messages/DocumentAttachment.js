import { formatFileSize } from '@sevenish/core/files/fileSize';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useShareFile } from '../../../hooks/useShareFile';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { Touchable } from '../../common/Touchable';

/** A document that opens in the share sheet. `file` has no `url` until it is sent. `note` follows its size. */
export const DocumentAttachment = ({ file, note, onOpenMenu, style }) => {
    const styles = useStyles();
    const shareMutation = useShareFile();
    // A recycled row keeps the mutation of the file that it showed before.
    const isOpening = shareMutation.isPending && shareMutation.variables.path === file.url;
    const shareFile = () => shareMutation.mutate({ path: file.url, name: file.name, mimeType: file.mimeType });
    const details = [file.sizeBytes && formatFileSize(file.sizeBytes), note].filter(Boolean).join(' · ');
    return (
        <Touchable
            aria-label={`Open ${file.name}`}
            disabled={isOpening}
            onPress={file.url ? shareFile : onOpenMenu}
            onLongPress={onOpenMenu}
            style={[styles.document, style]}
        >
            <IconDisc icon="document-text" />
            <Column gap={0} style={styles.texts}>
                <AppText variant="small" isBold numberOfLines={2}>
                    {file.name}
                </AppText>
                <AppText variant="caption" color="quiet">
                    {isOpening ? 'Opening…' : details}
                </AppText>
            </Column>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    document: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        marginTop: 4,
        padding: 10,
        borderRadius: 12,
        backgroundColor: colors.card,
    },
    texts: { flexShrink: 1 },
}));
