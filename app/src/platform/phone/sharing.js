import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { downloadFile } from '../../services/fileService';

export async function createUploadForm({ uri, name, mimeType }) {
    const form = new FormData();
    form.append('file', { uri, name, type: mimeType });
    return form;
}

export async function shareFile({ path, name, mimeType }) {
    const bytes = await downloadFile(path);
    const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '-'));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function shareText(message) {
    await Share.share({ message });
}
