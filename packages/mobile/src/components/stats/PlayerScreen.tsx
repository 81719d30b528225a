import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlayers } from '../../state/roster/usePlayers';
import { usePlayerStats } from '../../state/stats/useStats';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { PlayerMediaSection } from '../media/PlayerMediaSection';
import { PlayerPitchingCard } from '../pitching/PlayerPitchingCard';
import { PlayerNotFound } from './PlayerNotFound';
import { PlayerProfileCard } from './PlayerProfileCard';
import { PlayerStatsSection } from './PlayerStatsSection';
import { ALL_SEASONS } from './SeasonFilter';
import { StatsSkeleton } from './StatsSkeleton';

function PlayerPage({ player, initialSeason }: { player: Schemas['Player']; initialSeason?: string }): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const statsQuery = usePlayerStats(player.id);
    return (
        <Screen
            hasBackButton
            title={formatPlayerName(player)}
            subtitle={player.archived ? `Archived · ${team.name}` : team.name}
            headerRight={
                isStaff && (
                    <HeaderButton
                        icon="pencil-outline"
                        label="Edit player"
                        onPress={() => router.push(`/player/${player.id}/edit`)}
                    />
                )
            }
        >
            <ScrollContent>
                <PlayerProfileCard player={player} />
                <QueryBoundary query={statsQuery} skeleton={<StatsSkeleton isNested />}>
                    {(stats) => (
                        <PlayerStatsSection
                            stats={stats}
                            initialSeason={initialSeason ?? (player.archived ? ALL_SEASONS : team.seasonId)}
                        />
                    )}
                </QueryBoundary>
                <PlayerPitchingCard player={player} />
                <PlayerMediaSection playerId={player.id} />
            </ScrollContent>
        </Screen>
    );
}

export function PlayerScreen(): ReactNode {
    const { id, season } = useLocalSearchParams<{ id: string; season?: string }>();
    const playersQuery = usePlayers();
    const player = playersQuery.data?.find((candidate) => candidate.id === id);
    if (player) return <PlayerPage player={player} initialSeason={season} />;
    return (
        <Screen title="Player" hasBackButton>
            <QueryBoundary
                query={playersQuery}
                skeleton={
                    <>
                        <SkeletonRows rowCount={1} />
                        <StatsSkeleton />
                    </>
                }
            >
                {() => <PlayerNotFound />}
            </QueryBoundary>
        </Screen>
    );
}
