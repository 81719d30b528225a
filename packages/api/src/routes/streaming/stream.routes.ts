import { streamDetailsSchema } from '@homestand/shared/schemas/stream';
import { defineRoute } from '../../routing/defineRoute';
import { deleteRecording } from '../../services/streaming/recording.service';
import { connectPublisher, connectViewer, endStream, getStreamDetails, startStream } from '../../services/streaming/stream.service';
import { SDP_EXCHANGE, sendSdp } from './videoResponses';

export const streamRoutes = [
    defineRoute({
        operationId: 'getStream',
        summary: "Get the state of a game's stream and recording",
        method: 'get',
        path: '/teams/{teamId}/games/{gameId}/stream',
        access: 'member',
        response: streamDetailsSchema,
        handler: ({ dependencies, actor, params }) => getStreamDetails(dependencies, actor, params.gameId),
    }),
    defineRoute({
        operationId: 'startStream',
        summary: "Become the game's one broadcaster",
        method: 'post',
        path: '/teams/{teamId}/games/{gameId}/stream',
        access: 'broadcaster',
        handler: ({ dependencies, actor, params }) => startStream(dependencies, actor, params.gameId),
    }),
    defineRoute({
        operationId: 'endStream',
        summary: "End this session's broadcast",
        method: 'delete',
        path: '/teams/{teamId}/games/{gameId}/stream',
        access: 'member',
        handler: ({ dependencies, actor, params }) => endStream(dependencies, actor, params.gameId),
    }),
    defineRoute({
        ...SDP_EXCHANGE,
        operationId: 'publishStream',
        summary: 'Publish video over WHIP',
        path: '/teams/{teamId}/games/{gameId}/stream/whip',
        access: 'broadcaster',
        handler: async ({ dependencies, actor, params, body, response }) =>
            sendSdp(response, await connectPublisher(dependencies, actor, params.gameId, body)),
    }),
    defineRoute({
        ...SDP_EXCHANGE,
        operationId: 'watchStream',
        summary: 'Watch over WHEP',
        path: '/teams/{teamId}/games/{gameId}/stream/whep',
        access: 'member',
        handler: async ({ dependencies, actor, params, body, response }) =>
            sendSdp(response, await connectViewer(dependencies, params, { kind: 'member', credentialId: actor.sessionId }, body)),
    }),
    defineRoute({
        operationId: 'deleteRecording',
        summary: 'Delete the recording of an ended stream',
        method: 'delete',
        path: '/teams/{teamId}/games/{gameId}/recording',
        access: 'staff',
        handler: ({ dependencies, actor, params }) => deleteRecording(dependencies, actor.teamId, params.gameId),
    }),
];
