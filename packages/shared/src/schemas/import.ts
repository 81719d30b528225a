import { z } from 'zod';
import { EVENT_TYPES } from '../format/eventTitle';
import { ROSTER_POSITIONS } from '../roster/positions';
import { competitionKindSchema } from './competition';
import { eventInputSchema } from './event';
import { playerInputSchema } from './player';
import { createTextSchema } from './text';

export const MAXIMUM_IMPORT_BYTE_COUNT = 2 * 1024 * 1024;
export const MAXIMUM_IMPORT_ROW_COUNT = 5000;

/** `rowNumber` counts the rows of a spreadsheet or the entries of a calendar, from 1. `reason` is in the user's words. */
const skippedRowSchema = z.object({ rowNumber: z.int(), reason: z.string() }).meta({ id: 'SkippedImportRow' });
export type SkippedRow = z.output<typeof skippedRowSchema>;

const previewRowFields = {
    rowNumber: z.int(),
    /** What was unreadable or had to be assumed, in the user's words. */
    warnings: z.array(z.string()),
    /** True if the team already has this player or event. */
    isDuplicate: z.boolean(),
};

/** Null is a value that the file lacks. */
const rosterRowSchema = z
    .object({
        ...previewRowFields,
        firstName: z.string(),
        lastInitial: z.string().nullable(),
        jersey: z.int().nullable(),
        primaryPos: z.enum(ROSTER_POSITIONS).nullable(),
        secondaryPos: z.enum(ROSTER_POSITIONS).nullable(),
        bats: z.enum(['L', 'R', 'S']).nullable(),
        throws: z.enum(['L', 'R']).nullable(),
        birthYear: z.int().nullable(),
        notes: z.string(),
    })
    .meta({ id: 'RosterImportRow' });
export type RosterRow = z.output<typeof rosterRowSchema>;

export const rosterPreviewSchema = z
    .object({ rows: z.array(rosterRowSchema), skipped: z.array(skippedRowSchema) })
    .meta({ id: 'RosterImportPreview' });
export type RosterPreview = z.output<typeof rosterPreviewSchema>;

/** `date` is in the team's time zone, and is set also when the time is unknown. */
const scheduleRowSchema = z
    .object({
        ...previewRowFields,
        type: z.enum(EVENT_TYPES),
        title: z.string(),
        date: z.string().nullable(),
        start: z.string().nullable(),
        end: z.string().nullable(),
        arrivalMinutes: z.int().nullable(),
        opponent: z.string().nullable(),
        homeAway: z.enum(['home', 'away']).nullable(),
        locationName: z.string().nullable(),
        locationAddress: z.string(),
        lat: z.number().nullable(),
        lng: z.number().nullable(),
        competitionName: z.string().nullable(),
        competitionKind: competitionKindSchema,
        notes: z.string(),
    })
    .meta({ id: 'ScheduleImportRow' });
export type ScheduleRow = z.output<typeof scheduleRowSchema>;

/** `teamNames` lists the teams of the file's games if none of them is ours. */
export const schedulePreviewSchema = z
    .object({ rows: z.array(scheduleRowSchema), skipped: z.array(skippedRowSchema), teamNames: z.array(z.string()) })
    .meta({ id: 'ScheduleImportPreview' });
export type SchedulePreview = z.output<typeof schedulePreviewSchema>;

export const rosterImportSchema = z
    .object({ players: z.array(playerInputSchema).min(1).max(MAXIMUM_IMPORT_ROW_COUNT) })
    .meta({ id: 'RosterImport' });

export const importedEventSchema = eventInputSchema
    .safeExtend({
        competitionName: createTextSchema(60).nullable().default(null),
        competitionKind: competitionKindSchema.default('league'),
    })
    .meta({ id: 'ImportedEvent' });
export type ImportedEvent = z.output<typeof importedEventSchema>;

export const scheduleImportSchema = z
    .object({ events: z.array(importedEventSchema).min(1).max(MAXIMUM_IMPORT_ROW_COUNT) })
    .meta({ id: 'ScheduleImport' });

export const importResultSchema = z.object({ importedCount: z.int(), duplicateCount: z.int() }).meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;
