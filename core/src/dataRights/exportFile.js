export const EXPORT_FILE = { name: 'sevenish-data.zip', mimeType: 'application/zip' };
