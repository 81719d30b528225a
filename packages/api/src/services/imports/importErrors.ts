import { MAXIMUM_IMPORT_BYTE_COUNT, MAXIMUM_IMPORT_ROW_COUNT } from '@homestand/shared/schemas/import';
import { ApiError } from '../../errors';

export function createFileTooLargeError(): ApiError {
    return new ApiError(413, 'IMPORT_TOO_LARGE', `file exceeds ${MAXIMUM_IMPORT_BYTE_COUNT} bytes, as sent or decompressed`);
}

export function createTooManyRowsError(): ApiError {
    return new ApiError(413, 'IMPORT_TOO_MANY_ROWS', `file exceeds ${MAXIMUM_IMPORT_ROW_COUNT} rows or occurrences`);
}

export function assertRowCount(rowCount: number): void {
    if (rowCount > MAXIMUM_IMPORT_ROW_COUNT) throw createTooManyRowsError();
}

/** Replaces a parser's exception, whose message can quote the file and must not be logged. */
export function convertParserError(error: unknown, format: string): ApiError {
    return error instanceof ApiError ? error : new ApiError(422, 'IMPORT_UNREADABLE', `file is not valid ${format}`);
}
