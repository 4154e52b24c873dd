import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { sendDownload } from '../platform/http/download.js';

const EXPORT_PAGE_SIZE = 1000;

const CSV_OPTIONS = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\n\r]/ };

async function* generateCsvChunks(columns, fetchPage) {
    // Without a byte order mark, Excel does not read the file as UTF-8.
    yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
    let cursor = null;
    do {
        const page = await fetchPage({ cursor, limit: EXPORT_PAGE_SIZE });
        const records = page.items.map((item) => Object.values(columns).map((getCell) => getCell(item)));
        yield stringify(records, CSV_OPTIONS);
        cursor = page.nextCursor;
    } while (cursor);
}

/** Streams every page of a list as CSV. `columns` maps each heading to a function from an item to its cell. */
export function sendCsv(reply, { name, columns, fetchPage }) {
    const body = Readable.from(generateCsvChunks(columns, fetchPage), { objectMode: false });
    return sendDownload(reply, { name, mimeType: 'text/csv; charset=utf-8', body });
}
