import { countCommonEvents, getLogCursor } from '@homestand/shared/sync/logComparison';
import { summarizeGame } from '@homestand/shared/sync/summarizeGame';
import type { Dependencies } from '../../dependencies';
import type { LogWrite } from './writeLog';

/** Call it after the commit. A plain pitch costs one broadcast. */
export function broadcastLogWrite({ realtime }: Dependencies, { game, nextLog, scorer, now }: LogWrite): void {
    const { teamId, gameId, log } = game;
    const cursor = getLogCursor(nextLog.events, countCommonEvents(log.events, nextLog.events));
    const newEvents = nextLog.events.slice(cursor.afterSeq);
    realtime.emit(`game:${gameId}`, 'play:new', { gameId, deviceId: scorer.deviceId, ...cursor, events: newEvents });

    const isReplacement = cursor.afterSeq < log.events.length;
    if (isReplacement || newEvents.some(({ kind }) => kind !== 'pitch')) {
        realtime.emit([`game:${gameId}`, `team:${teamId}`], 'score:update', summarizeGame(gameId, nextLog, now.toISOString()));
    }
    // The schedule, the record and the stats depend only on the status and on games that are not live.
    if (log.state.status !== 'live' || nextLog.state.status !== 'live') realtime.emit(`team:${teamId}`, 'team:changed', { teamId });
}
