import { formatCount } from '@homestand/shared/format/count';
import type { EventInput, TeamEvent } from '@homestand/shared/schemas/event';
import type { ImportedEvent, ImportResult, SchedulePreview, ScheduleRow } from '@homestand/shared/schemas/import';
import { DateTime } from 'luxon';
import type { Database } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import type { MemberActor } from '../../actors';
import { notifyTeam } from '../../notifications/notifyTeam';
import { findOrInsertCompetition } from '../../schedule/competition.service';
import { scheduleReminders } from '../../schedule/eventNotifications';
import { insertEvents, listEvents } from '../../schedule/eventStore';
import { lockTeam } from '../../teams/lockTeam';
import { getTeam } from '../../teams/team.service';
import { normalizeKey } from '../cellText';

type EventIdentity = Pick<TeamEvent, 'type' | 'title' | 'opponent'>;

/** Two events are the same if they have the same type, opponent or title, and `when`, which is an instant or a date. */
function getEventKey({ type, title, opponent }: EventIdentity, when: string): string {
    return [Date.parse(when), type, type === 'practice' ? '' : normalizeKey(opponent || title)].join();
}

/** A row without a time matches by date, since the coach supplied the time in the earlier import. */
function markDuplicates(rows: ScheduleRow[], events: TeamEvent[], timeZone: string): ScheduleRow[] {
    const startKeys = new Set(events.map((event) => getEventKey(event, event.start)));
    const getDate = ({ start }: TeamEvent): string => DateTime.fromISO(start, { zone: timeZone }).toFormat('yyyy-MM-dd');
    const dateKeys = new Set(rows.some(({ start }) => !start) ? events.map((event) => getEventKey(event, getDate(event))) : []);
    return rows.map((row) => {
        const key = getEventKey(row, row.start ?? row.date ?? '');
        const isDuplicate = (row.start ? startKeys : dateKeys).has(key);
        if (row.start) startKeys.add(key);
        return { ...row, isDuplicate };
    });
}

/** `teamName` is our team's name in the file, if it differs from the team's own. */
export async function previewSchedule(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    file: Buffer,
    teamName?: string
): Promise<SchedulePreview> {
    const { name, timeZone } = await getTeam(dependencies, userId, teamId);
    const now = dependencies.clock.now();
    const preview = await dependencies.importParser.parseSchedule({ file, teamName: teamName || name, now, timeZone });
    const events = await listEvents(dependencies.database, teamId, {});
    return { ...preview, rows: markDuplicates(preview.rows, events, timeZone) };
}

async function resolveCompetitions(transaction: Database, teamId: string, inputs: ImportedEvent[]): Promise<EventInput[]> {
    const idsByName = new Map<string | null, string>();
    for (const { competitionName: name, competitionKind: kind } of inputs) {
        if (name && !idsByName.has(name))
            idsByName.set(name, (await findOrInsertCompetition(transaction, teamId, { name, kind })).id);
    }
    return inputs.map((input) => ({ ...input, competitionId: idsByName.get(input.competitionName) ?? input.competitionId }));
}

/** Adds all of `inputs` that are not on the schedule, or none. */
export async function importSchedule(
    dependencies: Dependencies,
    actor: MemberActor,
    inputs: ImportedEvent[]
): Promise<ImportResult> {
    const { teamId, userId } = actor;
    const events = await dependencies.database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        const inputsByKey = new Map(inputs.map((input) => [getEventKey(input, input.start), input]));
        for (const event of await listEvents(transaction, teamId, {})) inputsByKey.delete(getEventKey(event, event.start));
        return insertEvents(transaction, teamId, await resolveCompetitions(transaction, teamId, [...inputsByKey.values()]));
    });
    if (events.length > 0) {
        await scheduleReminders(dependencies, events);
        const body = `${formatCount(events.length, 'event')} added to the schedule.`;
        await notifyTeam(dependencies, { teamId, category: 'changes', title: 'Schedule updated', body, path: '/schedule' }, userId);
    }
    return { importedCount: events.length, duplicateCount: inputs.length - events.length };
}
