import { clipSchema, streamStateSchema } from '@homestand/shared/schemas/stream';
import { z } from 'zod';
import { ApiError } from '../../errors';
import { defineRoute } from '../../routing/defineRoute';
import type { SpectatorActor } from '../../services/actors';
import { sendMediaFile } from '../../services/media/mediaFiles';
import { mediaVariantSchema } from '../../services/media/mediaSchemas';
import { assertClipExists, listClips } from '../../services/streaming/clip.service';
import { createLivePlaylist, SPECTATOR_SEGMENT_AGE_LIMIT_MS } from '../../services/streaming/playlist.service';
import { assertSegmentExists } from '../../services/streaming/segment.service';
import { connectViewer, getStreamState } from '../../services/streaming/stream.service';
import { PLAYLIST_TYPE, SDP_EXCHANGE, SEGMENT_TYPE, sendPlaylist, sendSdp, sendSegment } from './videoResponses';

function getGameId({ gameId, watchLinkId }: SpectatorActor): string {
    if (!gameId) throw new ApiError(404, 'NOT_FOUND', `watchLinkId=${watchLinkId} has no current game`);
    return gameId;
}

export const spectatorVideoRoutes = [
    defineRoute({
        operationId: 'getSpectatorStream',
        summary: "Get the state of the link's stream",
        method: 'get',
        path: '/watch/{watchToken}/stream',
        access: 'watchLink',
        response: streamStateSchema,
        handler: ({ dependencies, actor }) => getStreamState(dependencies.database, actor.teamId, getGameId(actor)),
    }),
    defineRoute({
        ...SDP_EXCHANGE,
        operationId: 'watchSpectatorStream',
        summary: "Watch the link's game over WHEP",
        path: '/watch/{watchToken}/stream/whep',
        access: 'watchLink',
        async handler({ dependencies, actor, body, response }) {
            const game = { teamId: actor.teamId, gameId: getGameId(actor) };
            sendSdp(
                response,
                await connectViewer(dependencies, game, { kind: 'spectator', credentialId: actor.watchLinkId }, body)
            );
        },
    }),
    defineRoute({
        operationId: 'getSpectatorPlaylist',
        summary: "Get the live HLS playlist of the link's game",
        method: 'get',
        path: '/watch/{watchToken}/stream/live.m3u8',
        access: 'watchLink',
        responseContentType: PLAYLIST_TYPE,
        handler: async ({ dependencies, actor, response }) =>
            sendPlaylist(response, await createLivePlaylist(dependencies, getGameId(actor))),
    }),
    defineRoute({
        operationId: 'getSpectatorSegment',
        summary: "Get an HLS segment from the last minute of the link's game",
        method: 'get',
        path: '/watch/{watchToken}/stream/segments/{fileName}',
        access: 'watchLink',
        responseContentType: SEGMENT_TYPE,
        async handler({ dependencies, actor, params, response }) {
            const earliestStartMs = dependencies.clock.now().getTime() - SPECTATOR_SEGMENT_AGE_LIMIT_MS;
            await assertSegmentExists(dependencies.database, getGameId(actor), params.fileName, earliestStartMs);
            sendSegment(dependencies, response, getGameId(actor), params.fileName);
        },
    }),
    defineRoute({
        operationId: 'listSpectatorClips',
        summary: "List the clips of the link's game, newest first",
        method: 'get',
        path: '/watch/{watchToken}/clips',
        access: 'watchLink',
        response: z.array(clipSchema),
        handler: ({ dependencies, actor }) => listClips(dependencies.database, actor.teamId, getGameId(actor)),
    }),
    defineRoute({
        operationId: 'getSpectatorClipFile',
        summary: "Get the video or the thumbnail of a clip of the link's game",
        method: 'get',
        path: '/watch/{watchToken}/clips/{mediaId}',
        access: 'watchLink',
        query: z.object({ variant: mediaVariantSchema.default('full') }),
        responseContentType: 'application/octet-stream',
        async handler({ dependencies, actor, params, query, response }) {
            await assertClipExists(dependencies.database, getGameId(actor), params.mediaId);
            await sendMediaFile(dependencies, response, params.mediaId, query.variant);
        },
    }),
];
