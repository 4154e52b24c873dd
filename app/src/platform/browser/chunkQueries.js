/** Query options for a chunk of the bundle. Unlike React.lazy, a query retries a failed download after a reconnect. */
const createChunkQuery = (name, importChunk) => ({
    queryKey: ['chunks', name],
    queryFn: importChunk,
    staleTime: Infinity,
    structuralSharing: false,
    meta: { isPersisted: false },
});

async function importDeferredComponents() {
    try {
        return await import('../../navigation/deferredComponents');
    } catch (error) {
        // The message is shown to the member. After an upgrade, the server no longer has this build's chunk.
        throw new Error('Check your connection and try again, or reload the page.', { cause: error });
    }
}

export const chunkQueries = {
    deferredComponents: createChunkQuery('deferredComponents', importDeferredComponents),
    leafletCanvas: createChunkQuery('leafletCanvas', async () => (await import('./map/LeafletCanvas')).LeafletCanvas),
};
