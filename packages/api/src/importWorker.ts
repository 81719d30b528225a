// The entry of the worker threads that parse import files. See gateways/importParser.ts.
import { MAXIMUM_IMPORT_BYTE_COUNT, type RosterPreview, type SchedulePreview } from '@homestand/shared/schemas/import';
import { DateTime } from 'luxon';
import { ApiError } from './errors';
import type { ParseOutcome, RosterTask, ScheduleTask } from './gateways/importParser';
import { createFileTooLargeError } from './services/imports/importErrors';
import { parseRoster } from './services/imports/roster/parseRoster';
import { parseSchedule } from './services/imports/schedule/parseSchedule';

/** A series or a workbook's shared strings can repeat one long text in every row, which the main thread would serialize. */
const MAXIMUM_PREVIEW_LENGTH = 2 * MAXIMUM_IMPORT_BYTE_COUNT;

/** An `ApiError` would lose its fields on the way to the main thread, so a refusal is returned as data. */
async function captureOutcome<Preview>(pendingPreview: Promise<Preview>): Promise<ParseOutcome<Preview>> {
    try {
        const preview = await pendingPreview;
        if (JSON.stringify(preview).length > MAXIMUM_PREVIEW_LENGTH) throw createFileTooLargeError();
        return { preview };
    } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { refusal: { ...error, message: error.message } };
    }
}

export function runRosterTask({ file, teamName }: RosterTask): Promise<ParseOutcome<RosterPreview>> {
    return captureOutcome(parseRoster(Buffer.from(file), teamName));
}

export function runScheduleTask({ file, teamName, now, timeZone }: ScheduleTask): Promise<ParseOutcome<SchedulePreview>> {
    const today = DateTime.fromJSDate(now, { zone: timeZone });
    if (!today.isValid) throw new Error(`timeZone=${timeZone} is invalid`);
    return captureOutcome(parseSchedule(Buffer.from(file), teamName, today));
}
