import { setStringAsync } from 'expo-clipboard';
import { downloadFile } from '../../services/fileService';
import { showSuccessToast } from '../../utils/toasts';

export async function createUploadForm({ uri, name }) {
    const response = await fetch(uri);
    const form = new FormData();
    form.append('file', await response.blob(), name);
    return form;
}

export async function shareFile({ path, name, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await downloadFile(path)], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
}

export async function shareText(message) {
    await setStringAsync(message);
    showSuccessToast('Copied. Paste it wherever you like.');
}
