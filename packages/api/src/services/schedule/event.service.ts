import { randomUUID } from 'node:crypto';
import { isGameType } from '@homestand/shared/format/eventTitle';
import { listOccurrences } from '@homestand/shared/schedule/recurrence';
import type { CancellationInput, EventInput, SeriesScope, TeamEvent } from '@homestand/shared/schemas/event';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { lockTeam } from '../teams/lockTeam';
import { notifyCancellationChange, notifyCreation, notifyEdits, scheduleReminders } from './eventNotifications';
import { insertEvents, listEvents, normalizeEventFields, rewriteEvents } from './eventStore';
import { assertNoPlays, UNCANCELLED_STATUS } from './playedGames';
import { applySeriesEdit } from './seriesEdit';

interface Author {
    teamId: string;
    userId: string;
}

export async function getEvent(database: Database, teamId: string, eventId: string): Promise<TeamEvent> {
    const [event] = await listEvents(database, teamId, { ids: [eventId] });
    if (!event) throw createNotFoundError('eventId', eventId);
    return event;
}

/** The later events of the series that `scope` covers. A game that is live or final is never covered. */
async function listLaterEvents(database: Database, teamId: string, event: TeamEvent, scope: SeriesScope): Promise<TeamEvent[]> {
    if (scope === 'single' || !event.seriesId) return [];
    const series = await listEvents(database, teamId, { seriesId: event.seriesId });
    return series.filter(({ start, status }) => start > event.start && (status === 'scheduled' || status === 'cancelled'));
}

/** Creates an event, or a weekly series if `input.repeatUntil` is set. Returns the first event. */
export async function createEvent(dependencies: Dependencies, author: Author, input: EventInput): Promise<TeamEvent> {
    const { timeZone, events } = await dependencies.database.transaction().execute(async (transaction) => {
        const { timeZone } = await lockTeam(transaction, author.teamId);
        const inputs = listOccurrences(input, input.repeatUntil, timeZone).map((range) => ({ ...input, ...range }));
        const seriesId = inputs.length > 1 ? randomUUID() : null;
        return { timeZone, events: await insertEvents(transaction, author.teamId, inputs, seriesId) };
    });
    await scheduleReminders(dependencies, events);
    await notifyCreation(dependencies, { ...author, timeZone }, events);
    return events[0] as TeamEvent;
}

export async function updateEvent(
    dependencies: Dependencies,
    author: Author,
    eventId: string,
    input: EventInput,
    scope: SeriesScope
): Promise<TeamEvent> {
    const { teamId } = author;
    const { timeZone, previousEvents, events } = await dependencies.database.transaction().execute(async (transaction) => {
        const { timeZone } = await lockTeam(transaction, teamId);
        const event = await getEvent(transaction, teamId, eventId);
        const laterEvents = await listLaterEvents(transaction, teamId, event, scope);
        const fields = normalizeEventFields(input, event.seasonId);
        const rows = [
            { ...fields, id: eventId },
            ...laterEvents.map((later) => ({ ...applySeriesEdit(later, event, fields, timeZone), id: later.id })),
        ];
        const events = await rewriteEvents(transaction, teamId, rows);
        await assertNoPlays(
            transaction,
            events.filter(({ type }) => !isGameType(type)).map(({ id }) => id)
        );
        return { timeZone, previousEvents: [event, ...laterEvents], events };
    });
    const edits = previousEvents.flatMap((previous) =>
        events.filter(({ id }) => id === previous.id).map((current) => ({ previous, current }))
    );
    await scheduleReminders(dependencies, events);
    await notifyEdits(dependencies, { ...author, timeZone }, edits);
    return getEvent(dependencies.database, teamId, eventId);
}

/** Cancels or restores. Events that are already in the requested state are left alone, so a repeated request is silent. */
export async function setCancellation(
    dependencies: Dependencies,
    author: Author,
    eventId: string,
    { isCancelled, reason, scope }: CancellationInput
): Promise<TeamEvent> {
    const { teamId } = author;
    const { timeZone, events } = await dependencies.database.transaction().execute(async (transaction) => {
        const { timeZone } = await lockTeam(transaction, teamId);
        const event = await getEvent(transaction, teamId, eventId);
        const ids = [event, ...(await listLaterEvents(transaction, teamId, event, scope))]
            .filter(({ status }) => (status === 'cancelled') !== isCancelled)
            .map(({ id }) => id);
        if (ids.length === 0) return { timeZone, events: [] };
        await transaction
            .updateTable('events')
            .set((expression) => ({
                status: isCancelled ? 'cancelled' : UNCANCELLED_STATUS,
                cancellationReason: isCancelled ? reason : '',
                calendarSequence: expression('calendarSequence', '+', 1),
                calendarStamp: dependencies.clock.now().toISOString(),
            }))
            .where('id', 'in', ids)
            .execute();
        return { timeZone, events: await listEvents(transaction, teamId, { ids }) };
    });
    await scheduleReminders(dependencies, events);
    await notifyCancellationChange(dependencies, { ...author, timeZone }, events);
    return getEvent(dependencies.database, teamId, eventId);
}

/** Only cancelled events are deleted, so members have been told and no reminder is pending. */
export function deleteEvent({ database }: Dependencies, teamId: string, eventId: string, scope: SeriesScope): Promise<void> {
    return database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        const event = await getEvent(transaction, teamId, eventId);
        if (event.status !== 'cancelled') {
            throw new ApiError(409, 'EVENT_NOT_CANCELLED', `eventId=${eventId} has status=${event.status}`);
        }
        const ids = [event, ...(await listLaterEvents(transaction, teamId, event, scope))]
            .filter(({ status }) => status === 'cancelled')
            .map(({ id }) => id);
        await assertNoPlays(transaction, ids);
        await transaction.deleteFrom('events').where('id', 'in', ids).execute();
    });
}
