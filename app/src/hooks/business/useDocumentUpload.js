import { useState } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';
import { uploadDocument } from '../../services/businessService';
import { showErrorToast } from '../../utils/toasts';
import { useApiMutation } from '../useApiMutation';

/** `pickAndUpload(pickFile, visibleTo)` opens a picker and shares the file. `progressText` is null when idle. */
export function useDocumentUpload(groupId) {
    const platform = usePlatform();
    const [progress, setProgress] = useState(0);
    const upload = useApiMutation((input) => uploadDocument(platform, { ...input, groupId, onProgress: setProgress }), {
        invalidates: [`/groups/${groupId}`],
        successMessage: 'Document shared',
    });

    const pickAndUpload = async (pickFile, visibleTo) => {
        const file = await pickFile().catch(showErrorToast);
        if (file) {
            setProgress(0);
            upload.mutate({ file, visibleTo });
        }
    };

    const progressText = upload.isPending
        ? `Uploading ${upload.variables.file.name}: ${Math.round(progress * 100)}%`
        : null;
    return { pickAndUpload, progressText };
}
