import { usePlatform } from '../../contexts/PlatformContext';
import { pickPhoto } from '../../services/filePickers';
import { uploadFile } from '../../services/fileService';
import { useApiMutation } from '../useApiMutation';

/** `mutate()` picks a photo and resolves to its uploaded file, or to null if the picker is cancelled. */
export function useCoverUpload() {
    const platform = usePlatform();
    return useApiMutation(async () => {
        const file = await pickPhoto();
        return file ? uploadFile(platform, { file, purpose: 'groupCover' }) : null;
    });
}
