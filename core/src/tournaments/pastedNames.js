import { collapseWhitespace, foldText } from '../common/text.js';
import { MAX_ENTRANT_NAME_LENGTH } from './inputSchemas.js';
import { isNameHeading, readPastedTable } from './pastedTable.js';

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// Messaging apps put these around list numbers and mentions. U+200C and U+200D stay, as names and emoji need them.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const MESSAGE_PREFIX = /^\[[^\]]{0,40}\d:\d\d[^\]]{0,40}\] [^:]{1,60}: /;
const LIST_MARKER = /^(#?\d{1,3}[.):](?!\d)|\d{1,3} [-–] |#\d{1,3} |[-–—*] |[•·▪◦✅☑✔]\ufe0f?) ?/;
const LIST_INTRODUCTION = /^[^,;:]*: /;
const QUOTED_CELLS = /^"[^"]*"$/gm;
const CODE_FENCES = /^```.*$/gm;
const LIST_SEPARATOR = /[,;\t]/;

const removeQuotes = (text) => (/^".*"$/.test(text) ? text.slice(1, -1).replace(/""/g, '"') : text);

/** Splits "Ann, Bob and Cy". In a column of names, a single comma is part of the name, as in "Lee, Ann". */
function splitLine(line, isOnlyLine) {
    const parts = line
        .replace(LIST_INTRODUCTION, '')
        .split(LIST_SEPARATOR)
        .filter((part) => part.trim() !== '');
    const isOneName =
        parts.length < 2 || /^"[^"]*"$/.test(line) || (parts.length === 2 && line.includes(',') && !isOnlyLine);
    if (isOneName) {
        return [line.replace(/[,;]$/, '')];
    }
    return [...parts.slice(0, -1), ...parts.at(-1).split(' and ')];
}

function readPastedList(text) {
    const lines = text
        .replace(CODE_FENCES, '')
        .replace(QUOTED_CELLS, collapseWhitespace)
        .split('\n')
        .map((line) => line.trim().replace(MESSAGE_PREFIX, ''))
        .filter(Boolean);
    const headingIndex = lines.findIndex((line) => isNameHeading(removeQuotes(line)));
    const isMarkedList = lines.filter((line) => LIST_MARKER.test(line)).length > lines.length / 2;
    const isNameLine = (line, index) =>
        index > headingIndex &&
        !line.endsWith(':') &&
        !isNameHeading(line) &&
        (!isMarkedList || LIST_MARKER.test(line));

    const nameLines = lines.filter(isNameLine).map((line) => (isMarkedList ? line.replace(LIST_MARKER, '') : line));
    return {
        names: nameLines.flatMap((line) => splitLine(line, nameLines.length === 1)),
        skippedLines: lines.filter((line, index) => !isNameLine(line, index)),
        hasIgnoredColumns: false,
    };
}

/**
 * Reads names from a pasted message or from spreadsheet cells. Returns `{ rows, skippedLines, hasIgnoredColumns }`.
 * A row is `{ name, status }`, with a status of "new", "repeated", "entered" (in `enteredNames`) or "too_long".
 */
export function parsePastedNames(pastedText, enteredNames = []) {
    const text = pastedText.normalize().replace(LINE_BREAKS, '\n').replace(INVISIBLE_CHARACTERS, '');
    const { names, ...remarks } = readPastedTable(text) ?? readPastedList(text);
    const statusesByKey = new Map(enteredNames.map((name) => [foldText(name), 'entered']));

    const rows = [];
    for (const name of names.map((rawName) => removeQuotes(collapseWhitespace(rawName)).trim()).filter(Boolean)) {
        const key = foldText(name);
        const status = name.length > MAX_ENTRANT_NAME_LENGTH ? 'too_long' : (statusesByKey.get(key) ?? 'new');
        if (status === 'new') {
            statusesByKey.set(key, 'repeated');
        }
        rows.push({ name, status });
    }
    return { rows, ...remarks };
}
