import Papa from 'papaparse';
import { ApiError } from '../../../errors';
import { cleanText, normalizeKey, normalizeValue } from '../cellText';
import { assertRowCount, createTooManyRowsError } from '../importErrors';
import { decodeText } from './decodeText';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** The first applies to a file with one column. */
const DELIMITERS = ['\t', ',', ';', '|'];
const MAXIMUM_HEADER_INDEX = 30;
/** Includes empty lines. */
const MAXIMUM_LINE_COUNT = 50_000;
const MAXIMUM_COLUMN_COUNT = 300;
/** The apostrophe that an export puts before a cell that could run as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;

interface TableLayout<Field extends string> {
    name: string;
    /** Each field's headers as `normalizeKey` returns them. An earlier header has priority. */
    headers: Record<Field, readonly string[]>;
    /** Fields that are kept as written, with their line breaks. */
    freeTextFields: readonly NoInfer<Field>[];
    /** A header row has at least one of these. */
    keyFields: readonly NoInfer<Field>[];
}

interface Header<Field> {
    index: number;
    cellCount: number;
    columns: Map<Field, number>;
}

/** A field whose column is missing is empty. `warnings` are in the user's words. */
export type TableRow<Field extends string> = Record<Field, string> & { rowNumber: number; warnings: readonly string[] };

function findColumns<Field extends string>(cells: string[], { headers }: TableLayout<Field>): Map<Field, number> {
    const keys = cells.slice(0, MAXIMUM_COLUMN_COUNT).map((cell) =>
        normalizeKey(
            cleanText(cell)
                .normalize('NFKC')
                .replace(/[([].*[)\]]/, '')
        )
    );
    const columns = new Map<Field, number>();
    for (const field of Object.keys(headers) as Field[]) {
        const header = headers[field].find((candidate) => keys.includes(candidate));
        if (header) columns.set(field, keys.indexOf(header));
    }
    return columns;
}

/** The header is the first of the rows with the most known columns, so a title above it is ignored. */
function findHeader<Field extends string>(sheet: string[][], layout: TableLayout<Field>): Header<Field> | undefined {
    return sheet
        .slice(0, MAXIMUM_HEADER_INDEX)
        .map((cells, index) => ({ index, cellCount: cells.length, columns: findColumns(cells, layout) }))
        .filter(({ columns }) => layout.keyFields.some((field) => columns.has(field)))
        .sort((first, second) => second.columns.size - first.columns.size)[0];
}

/** The delimiter is the header's. Papa Parse's own guess takes the commas of a title or of "Reyes, Maya". */
function parseDelimitedText<Field extends string>(text: string, layout: TableLayout<Field>): string[][] {
    const computeDelimiterScore = (delimiter: string): number => {
        const header = findHeader(Papa.parse<string[]>(text, { delimiter, preview: MAXIMUM_HEADER_INDEX }).data, layout);
        return header?.cellCount ?? 0;
    };
    const scores = DELIMITERS.map(computeDelimiterScore);
    const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
    const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MAXIMUM_LINE_COUNT });
    if (meta.truncated) throw createTooManyRowsError();
    const quoteError = errors.find(({ code }) => code === 'MissingQuotes');
    if (quoteError) {
        const rowNumber = (quoteError.row ?? 0) + 1;
        throw new ApiError(422, 'IMPORT_UNCLOSED_QUOTE', `rowNumber=${rowNumber} has an unclosed quote`, { rowNumber });
    }
    return data;
}

function readSheetRows<Field extends string>(sheet: string[][], layout: TableLayout<Field>): TableRow<Field>[] | null {
    const header = findHeader(sheet, layout);
    if (!header) return null;

    const headerText = sheet[header.index]?.join();
    const isDataRow = (cells: string[], index: number): boolean =>
        index > header.index && cells.some((cell) => cell.trim() !== '') && cells.join() !== headerText;
    const dataRows = sheet.flatMap((cells, index) => (isDataRow(cells, index) ? [{ cells, rowNumber: index + 1 }] : []));
    assertRowCount(dataRows.length);

    return dataRows.map(({ cells, rowNumber }) => {
        const values = (Object.keys(layout.headers) as Field[]).map((field) => {
            const cell = cells[header.columns.get(field) ?? -1] ?? '';
            const text = cleanText(cell).replace(FORMULA_ESCAPE_PATTERN, '');
            return [field, layout.freeTextFields.includes(field) ? text : normalizeValue(text)];
        });
        const hasExtraCells = cells.slice(header.cellCount).some((cell) => cell.trim() !== '');
        const warnings = hasExtraCells ? ['This row has more cells than the header. Check that each value is in its place.'] : [];
        return { ...Object.fromEntries(values), rowNumber, warnings };
    });
}

/** Reads delimited text, or the first sheet of an XLSX workbook that has the layout's columns. */
export async function readTable<Field extends string>(file: Buffer, layout: TableLayout<Field>): Promise<TableRow<Field>[]> {
    const isWorkbook = file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    const sheets = isWorkbook ? await readWorkbook(file) : [parseDelimitedText(decodeText(file), layout)];
    for (const sheet of sheets) {
        const rows = readSheetRows(sheet, layout);
        if (rows) return rows;
    }
    throw new ApiError(422, 'IMPORT_NO_HEADER', `file has no ${layout.name} header with any of: ${layout.keyFields.join(', ')}`);
}
