import Papa from 'papaparse';
import { foldText } from '../common/text.js';

const NAME_HEADING =
    /^(((team|player|entrant|participant|full|club)[ _]?)?names?|(team|player|entrant|participant)s?|entries):?$/;
const FIRST_NAME_HEADING = /^(first[ _]?name|forename|given[ _]name|first)$/;
const LAST_NAME_HEADING = /^(last[ _]?name|surname|family[ _]name|last)$/;
const NUMBER_OR_ADDRESS = /^[\d\s.,:/+#()-]+$|\S@\S+\.\S/;

export const isNameHeading = (text) => NAME_HEADING.test(foldText(text));

const isNameCell = (cell) => Boolean(cell) && !NUMBER_OR_ADDRESS.test(cell);

/** Returns the indexes of the columns that make up a name if `cells` is a header row, otherwise null. */
function findHeadedColumns(cells) {
    const findColumn = (pattern) => cells.findIndex((cell) => pattern.test(foldText(cell)));
    const [nameIndex, firstNameIndex, lastNameIndex] = [NAME_HEADING, FIRST_NAME_HEADING, LAST_NAME_HEADING].map(
        findColumn,
    );
    const candidates = [[firstNameIndex, lastNameIndex], [nameIndex, lastNameIndex], [nameIndex]];
    return candidates.find((columnIndexes) => !columnIndexes.includes(-1)) ?? null;
}

const readColumns = (rows, columnIndexes) => rows.map((cells) => columnIndexes.map((index) => cells[index]).join(' '));

function readHeadedTable(rows) {
    const headerIndex = rows.findIndex((cells) => cells.length > 1 && findHeadedColumns(cells));
    if (headerIndex < 0) {
        return null;
    }
    const header = rows[headerIndex];
    const dataRows = rows.slice(headerIndex + 1).filter((cells) => cells.join() !== header.join());
    return {
        names: readColumns(dataRows, findHeadedColumns(header)),
        skippedLines: rows.slice(0, headerIndex + 1).map((cells) => cells.filter(Boolean).join(', ')),
        hasIgnoredColumns: false,
    };
}

function readPlainTable(rows, delimiter) {
    const columnCount = Math.max(0, ...rows.map((cells) => cells.length));
    const isMajority = (predicate) => rows.filter(predicate).length > rows.length / 2;
    const nameColumns = [...Array(columnCount).keys()].filter((index) =>
        isMajority((cells) => isNameCell(cells[index])),
    );
    // Commas also separate the names in a message, so they mark columns only if another column holds numbers.
    const isTable = delimiter === '\t' || isMajority((cells) => cells.some((cell) => NUMBER_OR_ADDRESS.test(cell)));
    if (rows.length < 2 || columnCount < 2 || nameColumns.length === 0 || !isTable) {
        return null;
    }
    return {
        names: readColumns(rows, [nameColumns[0]]).filter((name) => !isNameHeading(name)),
        skippedLines: [],
        hasIgnoredColumns: nameColumns.length > 1,
    };
}

const parseRows = (text, delimiter) =>
    Papa.parse(text, { delimiter, newline: '\n', skipEmptyLines: 'greedy', transform: (cell) => cell.trim() }).data;

/** Returns `{ names, skippedLines, hasIgnoredColumns }` if `text` has several columns, otherwise null. */
export function readPastedTable(text) {
    const readings = ['\t', ';', ','].map((delimiter) => ({ delimiter, rows: parseRows(text, delimiter) }));
    const tables = [
        ...readings.map(({ rows }) => readHeadedTable(rows)),
        ...readings.map(({ rows, delimiter }) => readPlainTable(rows, delimiter)),
    ];
    return tables.find(Boolean) ?? null;
}
