const CACHE_NAME = 'outbox';

const openCache = () => window.caches.open(CACHE_NAME);

const getCacheKey = (id) => `/outbox/${id}`;

/** Keeps the attachments of unsent messages across page loads, which end a picked file's blob URL. */
export const outboxFileStore = {
    async saveFile(id, uri) {
        const [cache, response] = await Promise.all([openCache(), fetch(uri)]);
        await cache.put(getCacheKey(id), new Response(await response.blob()));
        return uri;
    },
    async getFileUri(id) {
        const cache = await openCache();
        const response = await cache.match(getCacheKey(id));
        // The browser may have evicted the file. The server then refuses the empty upload, and the member is told.
        return URL.createObjectURL(response ? await response.blob() : new Blob());
    },
    async deleteFile(id) {
        const cache = await openCache();
        await cache.delete(getCacheKey(id));
    },
    deleteAllFiles: async () => window.caches.delete(CACHE_NAME),
};
