import type { ErrorMessages } from '../../services/errorMessages';

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {
    IMPORT_TOO_LARGE: 'That file holds more than 2 MB. Save just your team’s rows as a CSV file and try again.',
    IMPORT_TOO_MANY_ROWS: 'That file has more than 5,000 rows or dates. Keep just this season’s and try again.',
    IMPORT_UNREADABLE: 'That file couldn’t be read. Save or download it again, then try again.',
    IMPORT_UNCLOSED_QUOTE: ({ rowNumber }) =>
        `Row ${rowNumber} has a quotation mark that is never closed. Remove it and try again.`,
    IMPORT_ENDLESS_EVENT: ({ title }) =>
        `“${title}” repeats forever. Give it an end date in your calendar and save the file again.`,
    IMPORT_UNREADABLE_REPEAT: ({ title }) =>
        `“${title}” repeats by a rule that can’t be worked out. Change or remove it in your calendar and save the file again.`,
    IMPORT_TIMEOUT: 'That file took too long to read. Keep just this season’s rows and try again.',
    IMPORT_UNDATED_EVENT: ({ rowNumber }) => `Entry ${rowNumber} in that calendar has no start date that can be read.`,
    DUPLICATE_JERSEY: ({ playerName, jersey }) => `${playerName} already wears #${jersey}. Nothing was imported.`,
    TOO_MANY_EVENTS: 'That’s more events than one season can hold. Nothing was imported.',
    TOO_MANY_COMPETITIONS: 'That’s more competitions than one season can hold. Nothing was imported.',
};
