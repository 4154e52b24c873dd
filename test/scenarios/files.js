import sharp from 'sharp';

/** Returns a JPEG upload whose EXIF data holds a GPS position. */
export async function buildPhotoUpload({ width = 800, height = 600 } = {}) {
    const bytes = await sharp({ create: { width, height, channels: 3, background: '#2E7D32' } })
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 16/1' } })
        .jpeg()
        .toBuffer();
    return { name: 'court.jpg', bytes };
}

export const buildPdfUpload = (name = 'rules.pdf') => ({ name, bytes: Buffer.from('%PDF-1.4\n%%EOF\n') });
