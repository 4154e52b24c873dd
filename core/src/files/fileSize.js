const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns a label such as "84 KB" or "2.4 MB". */
export const formatFileSize = (sizeBytes) =>
    sizeBytes < MEGABYTE ? `${Math.ceil(sizeBytes / KILOBYTE)} KB` : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
