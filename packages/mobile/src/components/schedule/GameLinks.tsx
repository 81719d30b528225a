import type { Schemas } from '@homestand/shared/api/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function GameLinks({ event, game }: { event: Schemas['TeamEvent']; game?: Schemas['Game'] }): ReactNode {
    const isStaff = useIsStaff();
    const isFinal = Boolean(game?.result);
    const isCancelled = event.status === 'cancelled';
    if (isCancelled && !game) return null;
    return (
        <>
            {isStaff && !isFinal && !isCancelled && (
                <Button
                    variant="accent"
                    icon="scoreboard"
                    label={game ? 'Continue scoring' : 'Score this game'}
                    onPress={() => router.push(`/game/${event.id}/score`)}
                />
            )}
            <RowCard>
                <ListRow icon="format-list-numbered" title="Lineup" onPress={() => router.push(`/game/${event.id}/lineup`)} />
                <ListRow
                    icon={isFinal ? 'table' : 'play-circle-outline'}
                    title={isFinal ? 'Box score' : 'Follow the game'}
                    onPress={() => router.push(`/game/${event.id}`)}
                />
            </RowCard>
        </>
    );
}
