import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { getBattingSide } from '@homestand/shared/scoring/gameQueries';
import { getHitBaseCount } from '@homestand/shared/scoring/playTypes';
import type { Dependencies } from '../../dependencies';
import { updateHighlightVideo } from '../media/highlight.service';
import { deleteMediaRows } from '../media/media.service';
import { getGameLog } from '../scoring/storedGames';
import { emitClipChange, enqueueClipCut, insertClip } from './clip.service';
import { listTeamClipPreferences, type ClipPreference } from './clipOptOut.service';
import type { ClipSync } from './clipQueue';

// A play is logged after it ends, and a hit takes more taps than a third strike.
const HIT_LEAD_MS = 25_000;
const STRIKEOUT_LEAD_MS = 15_000;
const HOME_RUN_LEAD_MS = 40_000;
const TRAILING_MS = 3_000;

const HIT_DESCRIPTIONS = ['singles', 'doubles', 'triples', 'hits a home run'];

interface Highlight {
    playId: string;
    playerId: string;
    caption: string;
    isEnabled: boolean;
    /** By the scorer's clock. */
    loggedAtMs: number;
    leadMs: number;
}

/** Returns each hit by a roster player, and each strikeout by a roster pitcher. */
function listHighlights({ plays, state }: GameLog, players: ClipPreference[]): Highlight[] {
    return plays.flatMap((play) => {
        if (play.entry.kind !== 'result') return [];
        const isOurBatter = getBattingSide(play) === state.ourSide;
        const baseCount = getHitBaseCount(play.entry.result);
        const player = players.find(({ playerId }) => playerId === (isOurBatter ? play.batterId : play.pitcherId));
        if (!player || !(isOurBatter ? baseCount > 0 : play.entry.result === 'strikeout')) return [];

        const hitLeadMs = play.entry.result === 'homeRun' ? HOME_RUN_LEAD_MS : HIT_LEAD_MS;
        return {
            playId: play.id,
            playerId: player.playerId,
            caption: `${formatPlayerName(player)} ${isOurBatter ? HIT_DESCRIPTIONS[baseCount - 1] : 'gets a strikeout'}`,
            isEnabled: player.isEnabled,
            loggedAtMs: Date.parse(play.ts),
            leadMs: isOurBatter ? hitLeadMs : STRIKEOUT_LEAD_MS,
        };
    });
}

/** Returns true if a playable clip changed. */
async function reconcileClips(dependencies: Dependencies, teamId: string, { gameId, clockOffsetMs }: ClipSync): Promise<boolean> {
    const { database, clock } = dependencies;
    const highlights = listHighlights(await getGameLog(database, teamId, gameId), await listTeamClipPreferences(database, teamId));
    const clipQuery = database.selectFrom('clips').selectAll().where('gameId', '=', gameId).where('playId', 'is not', null);
    const clips = await clipQuery.forUpdate().execute();

    let hasChanged = false;
    for (const { id, playId, playerId, caption, mediaId } of clips) {
        const highlight = highlights.find((candidate) => candidate.playId === playId);
        if (highlight?.playerId === playerId && highlight.caption === caption) continue;
        hasChanged ||= mediaId !== null;
        if (highlight && (highlight.isEnabled || highlight.playerId === playerId)) {
            const changes = { playerId: highlight.playerId, caption: highlight.caption };
            await database.updateTable('clips').set(changes).where('id', '=', id).execute();
            if (mediaId) await updateHighlightVideo(dependencies, mediaId, { ...changes, playerIds: [changes.playerId] });
        } else {
            await database.deleteFrom('clips').where('id', '=', id).execute();
            if (mediaId) await deleteMediaRows(database, [mediaId]);
        }
    }

    for (const { playId, playerId, caption, isEnabled, loggedAtMs, leadMs } of highlights) {
        if (clips.some((clip) => clip.playId === playId)) continue;
        const serverTimeMs = Math.min(loggedAtMs + clockOffsetMs, clock.now().getTime());
        const endedAt = new Date(serverTimeMs + TRAILING_MS);
        const timeRange = { startedAt: new Date(serverTimeMs - leadMs).toISOString(), endedAt: endedAt.toISOString() };
        // An opted-out player's play also gets a row, so that opting back in does not cut it later.
        const clipId = await insertClip(database, { teamId, gameId, playId, playerId, caption, ...timeRange });
        if (isEnabled) await enqueueClipCut(database, clipId, endedAt);
    }
    return hasChanged;
}

/** Makes the game's automatic clips match its play log. */
export async function syncClips(dependencies: Dependencies, clipSync: ClipSync): Promise<void> {
    const { database } = dependencies;
    const { gameId } = clipSync;
    const event = await database.selectFrom('events').select('teamId').where('id', '=', gameId).executeTakeFirst();
    if (!event) return;
    const { teamId } = event;
    const hasChanged = await database
        .transaction()
        .execute((transaction) => reconcileClips({ ...dependencies, database: transaction }, teamId, clipSync));
    if (hasChanged) await emitClipChange(dependencies, teamId, gameId);
}
