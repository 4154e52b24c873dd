import contentDisposition from 'content-disposition';

/** Sends `body` (a string, Buffer or stream) as an attachment called `name`. */
export function sendDownload(reply, { name, mimeType, body, isCacheable = false }) {
    return reply
        .type(mimeType)
        .header('content-disposition', contentDisposition(name.replace(/[\\/]/g, '-')))
        .header('cache-control', isCacheable ? 'private, max-age=86400' : 'no-store')
        .header('vary', 'authorization')
        .send(body);
}
