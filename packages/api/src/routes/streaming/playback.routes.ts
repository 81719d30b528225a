import { defineRoute } from '../../routing/defineRoute';
import { assertPlaybackAccess } from '../../services/streaming/playbackToken';
import { createLivePlaylist, createReplayPlaylist } from '../../services/streaming/playlist.service';
import { assertSegmentExists } from '../../services/streaming/segment.service';
import { PLAYLIST_TYPE, SEGMENT_TYPE, sendPlaylist, sendSegment } from './videoResponses';

/** Members' HLS. The routes need no bearer token because `playbackToken` is the credential. */
export const playbackRoutes = [
    defineRoute({
        operationId: 'getLivePlaylist',
        summary: "Get the live HLS playlist with a member's playback token",
        method: 'get',
        path: '/playback/{gameId}/{playbackToken}/live.m3u8',
        access: 'public',
        responseContentType: PLAYLIST_TYPE,
        async handler({ dependencies, params, response }) {
            await assertPlaybackAccess(dependencies, params);
            sendPlaylist(response, await createLivePlaylist(dependencies, params.gameId));
        },
    }),
    defineRoute({
        operationId: 'getReplayPlaylist',
        summary: "Get the whole recording's HLS playlist with a member's playback token",
        method: 'get',
        path: '/playback/{gameId}/{playbackToken}/replay.m3u8',
        access: 'public',
        responseContentType: PLAYLIST_TYPE,
        async handler({ dependencies, params, response }) {
            await assertPlaybackAccess(dependencies, params);
            sendPlaylist(response, await createReplayPlaylist(dependencies, params.gameId));
        },
    }),
    defineRoute({
        operationId: 'getSegment',
        summary: "Get an HLS segment with a member's playback token",
        method: 'get',
        path: '/playback/{gameId}/{playbackToken}/segments/{fileName}',
        access: 'public',
        responseContentType: SEGMENT_TYPE,
        async handler({ dependencies, params, response }) {
            await assertPlaybackAccess(dependencies, params);
            await assertSegmentExists(dependencies.database, params.gameId, params.fileName);
            sendSegment(dependencies, response, params.gameId, params.fileName);
        },
    }),
];
