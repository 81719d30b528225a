import { pipeline } from 'node:stream/promises';
import { statsFilterSchema } from '@homestand/shared/schemas/stats';
import { defineRoute } from '../../routing/defineRoute';
import { exportRoster, exportSchedule, exportStats } from '../../services/exports/csvExports';
import { generateTeamJson } from '../../services/exports/teamExport';

const CSV_DOWNLOAD = { method: 'get', access: 'staff', responseContentType: 'text/csv' } as const;

export const exportRoutes = [
    defineRoute({
        operationId: 'exportStats',
        summary: 'Download each player’s batting, pitching and fielding totals',
        path: '/teams/{teamId}/exports/stats.csv',
        ...CSV_DOWNLOAD,
        query: statsFilterSchema,
        async handler({ dependencies, actor, query, response }) {
            const csv = await exportStats(dependencies, actor.teamId, query);
            response.attachment('stats.csv').send(csv);
        },
    }),
    defineRoute({
        operationId: 'exportRoster',
        summary: 'Download the active roster',
        path: '/teams/{teamId}/exports/roster.csv',
        ...CSV_DOWNLOAD,
        async handler({ dependencies, actor, response }) {
            const csv = await exportRoster(dependencies, actor);
            response.attachment('roster.csv').send(csv);
        },
    }),
    defineRoute({
        operationId: 'exportSchedule',
        summary: 'Download the schedule of a season or of all seasons',
        path: '/teams/{teamId}/exports/schedule.csv',
        ...CSV_DOWNLOAD,
        query: statsFilterSchema.pick({ seasonId: true }),
        async handler({ dependencies, actor, query, response }) {
            const csv = await exportSchedule(dependencies, actor, query.seasonId);
            response.attachment('schedule.csv').send(csv);
        },
    }),
    defineRoute({
        operationId: 'exportTeam',
        summary: 'Download the whole team with its play logs',
        method: 'get',
        path: '/teams/{teamId}/exports/team.json',
        access: 'staff',
        responseContentType: 'application/json',
        handler: ({ dependencies, actor, response }) =>
            pipeline(generateTeamJson(dependencies, actor), response.attachment('team.json')),
    }),
];
