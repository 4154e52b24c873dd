import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { ZoomableImage } from '../../components/chat/ZoomableImage';
import { Screen } from '../../components/common/Screen';
import { useShareFile } from '../../hooks/useShareFile';

export const PhotoScreen = ({ route }) => {
    // The id can come from a link, and must not be able to name another API path.
    const path = getFileUrl(encodeURIComponent(route.params.fileId));
    const shareMutation = useShareFile();
    const shareAction = {
        icon: 'share-outline',
        label: 'Share photo',
        isBusy: shareMutation.isPending,
        // The server stores every photo as JPEG.
        onPress: () => shareMutation.mutate({ path, name: 'photo.jpg', mimeType: 'image/jpeg' }),
    };
    return (
        <Screen title="Photo" background="viewer" actions={[shareAction]}>
            <ZoomableImage path={path} label="Photo from the chat" />
        </Screen>
    );
};
