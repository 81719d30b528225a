import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { ReactNode } from 'react';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useSetPlayerArchived } from '../../state/roster/usePlayers';
import { Button } from '../common/Button';

export function ArchivePlayerButton({ player }: { player: Schemas['Player'] }): ReactNode {
    const { mutate, isPending } = useSetPlayerArchived(player.id);
    const showToast = useToast();
    const onError = useErrorToast({
        DUPLICATE_JERSEY: ({ playerName, jersey }) => `${playerName} wears #${jersey} now. Save a new number first, then restore.`,
    });
    const name = formatPlayerName(player);
    const message = player.archived ? `${name} is back on the roster.` : `${name} is archived. Past games and stats stay.`;
    return (
        <Button
            variant={player.archived ? 'outline' : 'danger'}
            icon={player.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            label={player.archived ? 'Restore to roster' : 'Archive player'}
            isLoading={isPending}
            onPress={() => mutate(!player.archived, { onSuccess: () => showToast(message), onError })}
        />
    );
}
