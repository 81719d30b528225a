import { detect } from 'chardet';
import { decode } from 'iconv-lite';
import { convertParserError } from '../importErrors';

export function decodeText(file: Buffer): string {
    try {
        return decode(file, detect(file) ?? 'utf-8');
    } catch (error) {
        throw convertParserError(error, 'text');
    }
}
