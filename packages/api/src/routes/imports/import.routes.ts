import {
    importResultSchema,
    rosterImportSchema,
    rosterPreviewSchema,
    scheduleImportSchema,
    schedulePreviewSchema,
} from '@homestand/shared/schemas/import';
import { createTextSchema } from '@homestand/shared/schemas/text';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { importRoster, previewRoster } from '../../services/imports/roster/rosterImport.service';
import { importSchedule, previewSchedule } from '../../services/imports/schedule/scheduleImport.service';
import { FILE_UPLOAD } from './importUpload';

export const importRoutes = [
    defineRoute({
        operationId: 'previewRosterImport',
        summary: 'Read the players of a CSV, tab-separated or XLSX file without saving them',
        method: 'post',
        path: '/teams/{teamId}/imports/roster/preview',
        access: 'staff',
        ...FILE_UPLOAD,
        response: rosterPreviewSchema,
        handler: ({ dependencies, actor, body }) => previewRoster(dependencies, actor, body.file),
    }),
    defineRoute({
        operationId: 'importRoster',
        summary: 'Add players in one transaction, ignoring those already on the roster',
        method: 'post',
        path: '/teams/{teamId}/imports/roster',
        access: 'staff',
        body: rosterImportSchema,
        response: importResultSchema,
        handler: ({ dependencies, actor, body }) => importRoster(dependencies, actor, body.players),
    }),
    defineRoute({
        operationId: 'previewScheduleImport',
        summary: 'Read the events of a CSV, tab-separated, XLSX or ICS file without saving them',
        method: 'post',
        path: '/teams/{teamId}/imports/schedule/preview',
        access: 'staff',
        ...FILE_UPLOAD,
        query: z.object({ teamName: createTextSchema(200).optional() }),
        response: schedulePreviewSchema,
        handler: ({ dependencies, actor, body, query }) => previewSchedule(dependencies, actor, body.file, query.teamName),
    }),
    defineRoute({
        operationId: 'importSchedule',
        summary: 'Add events in one transaction, ignoring those already on the schedule',
        method: 'post',
        path: '/teams/{teamId}/imports/schedule',
        access: 'staff',
        body: scheduleImportSchema,
        response: importResultSchema,
        handler: ({ dependencies, actor, body }) => importSchedule(dependencies, actor, body.events),
    }),
];
