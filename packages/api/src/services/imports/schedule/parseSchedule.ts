import { EVENT_TYPE_NAMES, type EventType } from '@homestand/shared/format/eventTitle';
import type { SchedulePreview, ScheduleRow, SkippedRow } from '@homestand/shared/schemas/import';
import type { DateTime } from 'luxon';
import { cleanText } from '../cellText';
import { classifyEvents, isUnknownType, type Classification } from './classifyEvents';
import { readScheduleEntries, type ScheduleEntry } from './scheduleEntries';

const MAXIMUM_NOTES_LENGTH = 2000;
const DEFAULT_DURATION_MINUTES: Record<EventType, number> = { game: 120, scrimmage: 120, practice: 90, other: 60 };

function createRow(entry: ScheduleEntry, classification: Classification): ScheduleRow {
    const { rowNumber, description, time, details } = entry;
    const { date, start } = time;
    const warnings = [...entry.warnings];
    if (isUnknownType(description.type)) {
        warnings.push(`“${description.type}” isn’t a known type, so “${EVENT_TYPE_NAMES[classification.type]}” was assumed.`);
    }
    if (details.notes.length > MAXIMUM_NOTES_LENGTH) warnings.push('Its long notes were shortened.');
    const end = time.end ?? start?.plus({ minutes: DEFAULT_DURATION_MINUTES[classification.type] });
    return {
        rowNumber,
        ...classification,
        date,
        start: start?.toUTC().toISO() ?? null,
        end: end?.toUTC().toISO() ?? null,
        ...details,
        locationName: details.locationName ?? classification.locationName,
        notes: cleanText(details.notes, MAXIMUM_NOTES_LENGTH),
        warnings,
        isDuplicate: false,
    };
}

/** Returns the events of `teamName` by start. `today` is in the team's time zone. */
export async function parseSchedule(file: Buffer, teamName: string, today: DateTime<true>): Promise<SchedulePreview> {
    const entries = await readScheduleEntries(file, today);
    const descriptions = entries.map(({ description }) => description);
    const { classifications, teamNames } = classifyEvents(descriptions, teamName);

    const rows: ScheduleRow[] = [];
    const skipped: SkippedRow[] = [];
    for (const [index, entry] of entries.entries()) {
        const classification = classifications[index];
        if (classification && !entry.skipReason) rows.push(createRow(entry, classification));
        else skipped.push({ rowNumber: entry.rowNumber, reason: entry.skipReason ?? 'A game between other teams.' });
    }
    const getSortKey = ({ start, date }: ScheduleRow): string => start ?? date ?? '';
    return { rows: rows.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second))), skipped, teamNames };
}
