import { ROLES } from '@homestand/shared/roster/roles';
import { memberSchema } from '@homestand/shared/schemas/team';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import {
    listMembers,
    removeMember,
    setMemberCanStream,
    setMemberRole,
    transferOwnership,
} from '../../services/teams/member.service';

export const memberRoutes = [
    defineRoute({
        operationId: 'listMembers',
        summary: 'List members by role and name',
        method: 'get',
        path: '/teams/{teamId}/members',
        access: 'member',
        response: z.array(memberSchema),
        handler: ({ dependencies, actor }) => listMembers(dependencies, actor),
    }),
    defineRoute({
        operationId: 'setMemberRole',
        summary: 'Change a member’s role',
        method: 'put',
        path: '/teams/{teamId}/members/{userId}/role',
        access: 'coach',
        body: z.object({ role: z.enum(ROLES) }),
        handler: ({ dependencies, actor, params, body }) => setMemberRole(dependencies, actor.teamId, params.userId, body.role),
    }),
    defineRoute({
        operationId: 'setMemberCanStream',
        summary: 'Allow or stop a parent going live',
        method: 'put',
        path: '/teams/{teamId}/members/{userId}/can-stream',
        access: 'staff',
        body: z.object({ canStream: z.boolean() }),
        handler: ({ dependencies, actor, params, body }) =>
            setMemberCanStream(dependencies, actor.teamId, params.userId, body.canStream),
    }),
    defineRoute({
        operationId: 'removeMember',
        summary: 'Remove a member',
        method: 'delete',
        path: '/teams/{teamId}/members/{userId}',
        access: 'staff',
        handler: ({ dependencies, actor, params }) => removeMember(dependencies, actor, params.userId),
    }),
    defineRoute({
        operationId: 'leaveTeam',
        summary: 'Leave a team',
        method: 'delete',
        path: '/teams/{teamId}/membership',
        access: 'member',
        handler: ({ dependencies, actor }) => removeMember(dependencies, actor, actor.userId),
    }),
    defineRoute({
        operationId: 'transferOwnership',
        summary: 'Make another member the owner (owner only)',
        method: 'put',
        path: '/teams/{teamId}/owner',
        access: 'coach',
        body: z.object({ userId: z.uuid().lowercase() }),
        handler: ({ dependencies, actor, body }) => transferOwnership(dependencies, actor, body.userId),
    }),
];
