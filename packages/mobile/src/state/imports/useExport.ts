import { readData } from '@homestand/shared/api/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeviceServices } from '../../services/device/context';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';

export type ExportFileName = 'stats.csv' | 'roster.csv' | 'schedule.csv' | 'team.json';

/** Downloads a file and opens the share sheet. Without `seasonId`, stats and schedule cover all seasons. */
export function useExport(seasonId?: string): UseMutationResult<void, Error, ExportFileName> {
    const api = useApi();
    const { id: teamId, name } = useTeam();
    const { shareFile } = useDeviceServices();
    return useMutation({
        async mutationFn(exportFileName: ExportFileName) {
            // Reading the body as text would drop the byte order mark that Excel needs.
            const options = { params: { path: { teamId }, query: { seasonId } }, parseAs: 'arrayBuffer' } as const;
            const buffer = await readData(api.GET(`/teams/{teamId}/exports/${exportFileName}`, options));
            await shareFile({
                fileName: `${name.replace(/[^\p{L}\p{N}]+/gu, '-')}-${exportFileName}`,
                mimeType: exportFileName.endsWith('.csv') ? 'text/csv' : 'application/json',
                bytes: new Uint8Array(buffer),
            });
        },
    });
}
