/** Returns the download path relative to the API address, or null without a `fileId`. */
export const getFileUrl = (fileId) => (fileId ? `/files/${fileId}` : null);
