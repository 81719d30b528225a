import { readData, RequestError } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { MAXIMUM_IMPORT_BYTE_COUNT } from '@homestand/shared/schemas/import';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PickedDocument } from '../../services/device/file';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';
import { useTeamMutation } from '../teams/teamQuery';

export interface PreviewRequest {
    document: PickedDocument;
    /** Our team's name in a league's file. */
    teamName?: string;
}

/** Refuses an oversized file before it is read. The generated type of a binary part is a string, so the serializer supplies it. */
function createUploadOptions({ name, content }: PickedDocument): { body: { file: string }; bodySerializer: () => FormData } {
    if (content.size > MAXIMUM_IMPORT_BYTE_COUNT) {
        throw new RequestError(413, {
            code: 'IMPORT_TOO_LARGE',
            message: `size=${content.size} exceeds ${MAXIMUM_IMPORT_BYTE_COUNT}`,
        });
    }
    const formData = new FormData();
    formData.append('file', content);
    return { body: { file: name }, bodySerializer: () => formData };
}

export function useRosterPreview(): UseMutationResult<Schemas['RosterImportPreview'], Error, PreviewRequest> {
    const api = useApi();
    const path = { teamId: useTeam().id };
    return useMutation({
        mutationFn: ({ document }: PreviewRequest) =>
            readData(api.POST('/teams/{teamId}/imports/roster/preview', { params: { path }, ...createUploadOptions(document) })),
    });
}

export function useSchedulePreview(): UseMutationResult<Schemas['ScheduleImportPreview'], Error, PreviewRequest> {
    const api = useApi();
    const path = { teamId: useTeam().id };
    return useMutation({
        mutationFn: ({ document, teamName }: PreviewRequest) =>
            readData(
                api.POST('/teams/{teamId}/imports/schedule/preview', {
                    params: { path, query: { teamName } },
                    ...createUploadOptions(document),
                })
            ),
    });
}

export function useImportRoster(): UseMutationResult<Schemas['ImportResult'], Error, Schemas['PlayerInput'][]> {
    return useTeamMutation((api, teamId, players: Schemas['PlayerInput'][]) =>
        api.POST('/teams/{teamId}/imports/roster', { params: { path: { teamId } }, body: { players } })
    );
}

export function useImportSchedule(): UseMutationResult<Schemas['ImportResult'], Error, Schemas['ImportedEvent'][]> {
    return useTeamMutation((api, teamId, events: Schemas['ImportedEvent'][]) =>
        api.POST('/teams/{teamId}/imports/schedule', { params: { path: { teamId } }, body: { events } })
    );
}
