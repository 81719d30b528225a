import { MAXIMUM_IMPORT_BYTE_COUNT } from '@homestand/shared/schemas/import';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { DateTime } from 'luxon';
import readExcelFile from 'read-excel-file/node';
import { convertParserError, createFileTooLargeError, createTooManyRowsError } from '../importErrors';

/** Deflate expands at most about 1,000 times, so one chunk adds at most 1 MB. */
const ZIP_CHUNK_BYTE_COUNT = 1024;
const MAXIMUM_SHEET_COUNT = 20;
const MAXIMUM_CELL_COUNT = 500_000;
/** Excel stores a time without a date as a fraction of a day in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

const EMPTY_ROW_PATTERN = /<row\s[^<>]*\/>/g;
const ADDRESS_PATTERN = /<(?:\w+:)?(?:row|c)(?:\s[^<>]*?)?\sr\s*=\s*["']([A-Z]*)([^"'<>]*)/g;
const SHEET_PATTERN = /<(?:\w+:)?sheet\s/g;

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be false. */
function extractParts(file: Buffer): Map<string, string> {
    const parts = new Map<string, string>();
    let byteCount = 0;
    const unzip = new Unzip((entry) => {
        const chunks: Uint8Array[] = [];
        entry.ondata = (error, chunk, isLast) => {
            if (error) throw error;
            byteCount += chunk.length;
            if (byteCount > MAXIMUM_IMPORT_BYTE_COUNT) throw createFileTooLargeError();
            chunks.push(chunk);
            if (isLast) parts.set(entry.name, Buffer.concat(chunks).toString().replace(EMPTY_ROW_PATTERN, ''));
        };
        if (/\.(xml|rels)$/.test(entry.name)) entry.start();
    });
    unzip.register(UnzipInflate);
    for (let offset = 0; offset < file.length; offset += ZIP_CHUNK_BYTE_COUNT) {
        const end = offset + ZIP_CHUNK_BYTE_COUNT;
        unzip.push(file.subarray(offset, end), end >= file.length);
    }
    return parts;
}

/** read-excel-file allocates every cell up to the furthest address, so one distant cell could exhaust the heap. */
function assertBoundedGrid(xml: string): void {
    let rowCount = 0;
    let columnCount = 1;
    for (const [, letters = '', digits] of xml.matchAll(ADDRESS_PATTERN)) {
        const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0);
        rowCount = Math.max(rowCount, Number(digits));
        columnCount = Math.max(columnCount, columnNumber);
    }
    const isBounded =
        rowCount * columnCount <= MAXIMUM_CELL_COUNT && (xml.match(SHEET_PATTERN) ?? []).length <= MAXIMUM_SHEET_COUNT;
    if (!isBounded) throw createTooManyRowsError();
}

/** A date cell holds wall-clock time, which the library returns as UTC, sometimes a millisecond short. */
function formatCell(cell: unknown): string {
    if (!(cell instanceof Date)) return String(cell ?? '');
    const value = DateTime.fromJSDate(cell, { zone: 'utc' }).plus({ seconds: 1 }).startOf('minute');
    if (value.year <= LAST_EPOCH_YEAR) return value.toFormat('HH:mm');
    return value.toFormat(value.hour + value.minute === 0 ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm');
}

/** Returns the cells of each sheet as text. */
export async function readWorkbook(file: Buffer): Promise<string[][][]> {
    try {
        const parts = [...extractParts(file)];
        for (const [, xml] of parts) assertBoundedGrid(xml);
        // The library receives only the parts that were checked.
        const archive = zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, Buffer.from(xml)])), { level: 0 });
        const sheets = await readExcelFile(Buffer.from(archive));
        return sheets.map(({ data }) => data.map((cells) => cells.map(formatCell)));
    } catch (error) {
        throw convertParserError(error, 'XLSX');
    }
}
