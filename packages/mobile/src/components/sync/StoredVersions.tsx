import { formatDateTime } from '@homestand/shared/format/dateTime';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { getPlayQueue } from '../../state/game/playSession';
import { useGameKey } from '../../state/game/useGameKey';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useTeamQuery } from '../../state/teams/teamQuery';
import { Button } from '../common/Button';
import { VersionCard } from './VersionCard';

/** Shows staff the logs that were not chosen after a divergence, and lets them switch. */
export function StoredVersions({ gameId }: { gameId: string }): ReactNode {
    const key = useGameKey(gameId);
    const { timeZone } = useTeam();
    const confirm = useConfirm();
    const versions = useTeamQuery(
        ['gameVersions', gameId],
        (api) => api.GET('/teams/{teamId}/games/{gameId}/versions', { params: { path: key } }),
        { enabled: useIsStaff(), meta: { isPersisted: false } }
    );
    const restoration = useMutation({
        mutationFn: (versionId: string) => getPlayQueue().restoreVersion(key, versionId),
        onSuccess: () => versions.refetch(),
        onError: useErrorToast(),
    });

    async function restoreVersion(versionId: string): Promise<void> {
        const message = 'The score, plays and stats change for everyone. The current version stays saved here.';
        if (await confirm({ title: 'Switch to this version?', message, confirmLabel: 'Switch' })) restoration.mutate(versionId);
    }

    return versions.data?.map(({ id, summary, playCount, createdAt }) => (
        <VersionCard
            key={id}
            title="Another version"
            summary={summary}
            playCount={playCount}
            detail={`Set aside ${formatDateTime(createdAt, timeZone)}. It doesn’t count in the stats.`}
        >
            <Button
                variant="outline"
                label="Use this version"
                disabled={restoration.isPending}
                isLoading={restoration.isPending && restoration.variables === id}
                onPress={() => restoreVersion(id)}
            />
        </VersionCard>
    ));
}
