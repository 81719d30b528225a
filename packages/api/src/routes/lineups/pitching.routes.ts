import {
    leagueAgeInputSchema,
    outsideOutingInputSchema,
    pitchingHistorySchema,
    pitchRulesSchema,
} from '@homestand/shared/schemas/pitching';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createOutsideOuting, deleteOutsideOuting } from '../../services/lineups/outsideOuting.service';
import { getPitchingHistory, savePitchRules, setLeagueAge } from '../../services/lineups/pitching.service';

export const pitchingRoutes = [
    defineRoute({
        operationId: 'getPitchingHistory',
        summary: 'Get the pitch rules, each player’s limits and the outings around a date',
        method: 'get',
        path: '/teams/{teamId}/pitching',
        access: 'member',
        query: z.object({
            date: z.iso
                .date()
                .refine((date) => date >= '1900' && date < '3000')
                .optional(),
        }),
        response: pitchingHistorySchema,
        handler: ({ dependencies, actor, query }) => getPitchingHistory(dependencies, actor, query.date),
    }),
    defineRoute({
        operationId: 'savePitchRules',
        summary: 'Replace the team’s pitch rules',
        method: 'put',
        path: '/teams/{teamId}/pitch-rules',
        access: 'staff',
        body: pitchRulesSchema,
        response: pitchRulesSchema,
        handler: ({ dependencies, actor, body }) => savePitchRules(dependencies, actor.teamId, body),
    }),
    defineRoute({
        operationId: 'setLeagueAge',
        summary: 'Set or clear the league age that selects a player’s pitch limits',
        method: 'put',
        path: '/teams/{teamId}/players/{playerId}/league-age',
        access: 'staff',
        body: leagueAgeInputSchema,
        handler: ({ dependencies, actor, params, body }) =>
            setLeagueAge(dependencies, actor.teamId, params.playerId, body.leagueAge),
    }),
    defineRoute({
        operationId: 'createOutsideOuting',
        summary: 'Record pitches thrown for another team, as staff or a linked parent',
        method: 'post',
        path: '/teams/{teamId}/players/{playerId}/outings',
        access: 'member',
        body: outsideOutingInputSchema,
        status: 201,
        response: z.object({ id: z.uuid() }),
        handler: ({ dependencies, actor, params, body }) => createOutsideOuting(dependencies, actor, params.playerId, body),
    }),
    defineRoute({
        operationId: 'deleteOutsideOuting',
        summary: 'Remove pitches recorded for another team, as staff or a linked parent',
        method: 'delete',
        path: '/teams/{teamId}/players/{playerId}/outings/{outingId}',
        access: 'member',
        handler: ({ dependencies, actor, params }) => deleteOutsideOuting(dependencies, actor, params.playerId, params.outingId),
    }),
];
