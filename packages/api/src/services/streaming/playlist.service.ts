import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { listSegments, SEGMENT_DURATION_SEC, type Segment } from './segment.service';

const LIVE_WINDOW_MS = 20_000;

/** A watch link reads only segments this recent, so it cannot replay the game. */
export const SPECTATOR_SEGMENT_AGE_LIMIT_MS = 60_000;

function formatPlaylist(gameId: string, segments: Segment[], type: 'live' | 'replay'): string {
    const [firstSegment] = segments;
    if (!firstSegment) throw new ApiError(404, 'NOT_FOUND', `gameId=${gameId} has no ${type} segments`);
    const targetDurationSec = Math.max(SEGMENT_DURATION_SEC, ...segments.map(({ durationMs }) => Math.round(durationMs / 1000)));
    const segmentLines = segments.flatMap(({ discontinuitySequence, startedAt, durationMs, fileName }, index) => [
        discontinuitySequence !== (segments[index - 1] ?? firstSegment).discontinuitySequence && '#EXT-X-DISCONTINUITY',
        // AVPlayer and ExoPlayer compute their offset from live from this tag.
        type === 'live' && `#EXT-X-PROGRAM-DATE-TIME:${startedAt}`,
        `#EXTINF:${(durationMs / 1000).toFixed(3)},`,
        `segments/${fileName}`,
    ]);
    const lines = [
        '#EXTM3U',
        '#EXT-X-VERSION:3',
        `#EXT-X-TARGETDURATION:${targetDurationSec}`,
        `#EXT-X-MEDIA-SEQUENCE:${firstSegment.sequence}`,
        `#EXT-X-DISCONTINUITY-SEQUENCE:${firstSegment.discontinuitySequence}`,
        type === 'replay' && '#EXT-X-PLAYLIST-TYPE:VOD',
        ...segmentLines,
        type === 'replay' && '#EXT-X-ENDLIST',
    ];
    return `${lines.filter(Boolean).join('\n')}\n`;
}

export async function createLivePlaylist({ database, clock }: Dependencies, gameId: string): Promise<string> {
    return formatPlaylist(gameId, await listSegments(database, gameId, clock.now().getTime() - LIVE_WINDOW_MS), 'live');
}

/** Joins everything that was recorded, across outages and restarts. */
export async function createReplayPlaylist({ database }: Dependencies, gameId: string): Promise<string> {
    return formatPlaylist(gameId, await listSegments(database, gameId), 'replay');
}
