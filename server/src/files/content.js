import { isUtf8 } from 'node:buffer';
import path from 'node:path';
import { truncateText } from '@sevenish/core/common/text';
import { fileRefusals } from '@sevenish/core/files/refusals';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_BASE_NAME_LENGTH = 120;

const IMAGE_EXTENSIONS = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'avif']);
const DOCUMENT_EXTENSIONS = new Set(['pdf', 'docx', 'xlsx', 'pptx', 'odt', 'ods', 'odp', 'rtf', 'ics']);
const TEXT_EXTENSIONS = new Set(['txt', 'csv', 'tsv', 'md', 'pgn']);

/** The extension always matches the content, so a download cannot open as another type. */
function buildFileName(uploadedName, extension) {
    const baseName = path.parse(uploadedName).name.replace(/[\p{Cc}\p{Bidi_Control}\\/]/gu, '');
    return `${truncateText(baseName.trim(), MAX_BASE_NAME_LENGTH) || 'file'}.${extension}`;
}

/** Re-encoding applies the EXIF orientation and drops all metadata, GPS tags included. */
async function prepareImage({ name, bytes }, maxImageSize) {
    try {
        const { data, info } = await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
            .rotate()
            .resize(maxImageSize, maxImageSize, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: 82 })
            .toBuffer({ resolveWithObject: true });
        const { width, height } = info;
        return { type: 'image', name: buildFileName(name, 'jpg'), mimeType: 'image/jpeg', bytes: data, width, height };
    } catch {
        throw fileRefusals.unreadableImage();
    }
}

function prepareDocument({ name, bytes }, detectedType) {
    if (DOCUMENT_EXTENSIONS.has(detectedType?.ext)) {
        return { type: 'document', name: buildFileName(name, detectedType.ext), mimeType: detectedType.mime, bytes };
    }
    const extension = path.extname(name).slice(1).toLowerCase();
    if (TEXT_EXTENSIONS.has(extension) && !bytes.includes(0) && (!detectedType || isUtf8(bytes))) {
        return { type: 'document', name: buildFileName(name, extension), mimeType: 'text/plain', bytes };
    }
    throw fileRefusals.unsupportedType();
}

/** Classifies an upload `{ name, bytes }` by its content and returns what to store. */
export async function prepareContent(upload, { maxImageSize, allowsDocuments }) {
    if (upload.bytes.length === 0) {
        throw fileRefusals.empty();
    }
    const detectedType = await fileTypeFromBuffer(upload.bytes);
    if (IMAGE_EXTENSIONS.has(detectedType?.ext)) {
        return prepareImage(upload, maxImageSize);
    }
    if (!allowsDocuments) {
        throw fileRefusals.unreadableImage();
    }
    return prepareDocument(upload, detectedType);
}
