import { Directory, File, Paths } from 'expo-file-system';

// Pickers return files in the cache directory, which the system may empty at any time.
const getOutboxDirectory = () => new Directory(Paths.document, 'outbox');

const getStoredFile = (id) => new File(getOutboxDirectory(), id);

function deleteIfExists(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** Keeps the attachments of unsent messages across restarts. */
export const outboxFileStore = {
    async saveFile(id, uri) {
        getOutboxDirectory().create({ idempotent: true });
        await new File(uri).copy(getStoredFile(id));
        return getStoredFile(id).uri;
    },
    getFileUri: async (id) => getStoredFile(id).uri,
    deleteFile: async (id) => deleteIfExists(getStoredFile(id)),
    deleteAllFiles: async () => deleteIfExists(getOutboxDirectory()),
};
