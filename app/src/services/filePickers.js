import { fileRefusals } from '@sevenish/core/files/refusals';
import { MAX_FILE_BYTES } from '@sevenish/core/files/schemas';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

// Each picker resolves to `{ type, uri, name, mimeType }` plus the known dimensions or size, or null if cancelled.

const MAX_PHOTO_SIZE = 1600;
const PHOTO_OPTIONS = { mediaTypes: ['images'] };

/** iOS can return HEIC, which the server cannot decode, so every photo is converted before upload. */
async function convertToJpeg({ canceled, assets }) {
    if (canceled) {
        return null;
    }
    const [asset] = assets;
    const manipulation = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > MAX_PHOTO_SIZE) {
        manipulation.resize(asset.width > asset.height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
    }
    const image = await manipulation.renderAsync().catch(() => Promise.reject(fileRefusals.unreadableImage()));
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { type: 'image', uri, name: 'photo.jpg', mimeType: 'image/jpeg', width, height };
}

export const pickPhoto = async () => convertToJpeg(await launchImageLibraryAsync(PHOTO_OPTIONS));

export async function takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
        throw new Error("Allow Sevenish to use the camera in your phone's settings.");
    }
    return convertToJpeg(await launchCameraAsync(PHOTO_OPTIONS));
}

export async function pickDocument() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) {
        return null;
    }
    const [{ uri, name, size, mimeType }] = assets;
    if (size > MAX_FILE_BYTES) {
        throw fileRefusals.tooLarge();
    }
    // Android refuses a form part without a MIME type.
    return { type: 'document', uri, name, mimeType: mimeType || 'application/octet-stream', sizeBytes: size };
}
