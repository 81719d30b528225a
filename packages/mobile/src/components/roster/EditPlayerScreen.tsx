import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlayers } from '../../state/roster/usePlayers';
import { EmptyState } from '../common/EmptyState';
import { SkeletonForm } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { PlayerForm } from './PlayerForm';

export function EditPlayerScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const playersQuery = usePlayers();
    const player = playersQuery.data?.find((candidate) => candidate.id === id);
    if (player) return <PlayerForm player={player} />;
    return (
        <Screen title="Edit player" hasBackButton>
            <QueryBoundary query={playersQuery} skeleton={<SkeletonForm fieldCount={6} />}>
                {() => (
                    <EmptyState
                        icon="account-question"
                        title="Player not found"
                        message="This player isn’t on this team’s roster."
                    />
                )}
            </QueryBoundary>
        </Screen>
    );
}
