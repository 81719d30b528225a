import { clipSchema } from '@homestand/shared/schemas/stream';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createManualClip, listClips } from '../../services/streaming/clip.service';
import { listClipPreferences, setClipPreference } from '../../services/streaming/clipOptOut.service';
import { getStreamState } from '../../services/streaming/stream.service';

const clipPreferenceSchema = z
    .object({ playerId: z.uuid(), firstName: z.string(), lastInitial: z.string(), isEnabled: z.boolean() })
    .meta({ id: 'ClipPreference' });

export const clipRoutes = [
    defineRoute({
        operationId: 'listClips',
        summary: "List a game's clips, newest first",
        method: 'get',
        path: '/teams/{teamId}/games/{gameId}/clips',
        access: 'member',
        response: z.array(clipSchema),
        async handler({ dependencies: { database }, actor, params }) {
            await getStreamState(database, actor.teamId, params.gameId);
            return listClips(database, actor.teamId, params.gameId);
        },
    }),
    defineRoute({
        operationId: 'createClip',
        summary: "Save the last 20 seconds of this session's broadcast",
        method: 'post',
        path: '/teams/{teamId}/games/{gameId}/clips',
        access: 'broadcaster',
        emitsTeamChange: false,
        handler: ({ dependencies, actor, params }) => createManualClip(dependencies, actor, params.gameId),
    }),
    defineRoute({
        operationId: 'listClipPreferences',
        summary: 'List whether players get automatic clips',
        method: 'get',
        path: '/teams/{teamId}/clip-preferences',
        access: 'member',
        response: z.array(clipPreferenceSchema),
        handler: ({ dependencies, actor }) => listClipPreferences(dependencies.database, actor),
    }),
    defineRoute({
        operationId: 'setClipPreference',
        summary: "Turn a linked player's automatic clips on or off",
        method: 'put',
        path: '/teams/{teamId}/clip-preferences/{playerId}',
        access: 'member',
        body: z.object({ isEnabled: z.boolean() }),
        handler: ({ dependencies, actor, params, body }) =>
            setClipPreference(dependencies.database, actor, params.playerId, body.isEnabled),
    }),
];
