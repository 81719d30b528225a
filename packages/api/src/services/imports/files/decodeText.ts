import { detect } from 'chardet';
import { decode } from 'iconv-lite';
import { convertParserError } from '../importErrors';

/** Each line of the result ends with a line feed. */
export function decodeText(file: Buffer): string {
    try {
        return decode(file, detect(file) ?? 'utf-8').replace(/\r\n?/g, '\n');
    } catch (error) {
        throw convertParserError(error, 'text');
    }
}
