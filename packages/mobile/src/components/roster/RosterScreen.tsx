import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { playsPosition } from '@homestand/shared/lineup/rotation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentPitchAvailability } from '../../state/pitching/usePitchAvailability';
import { usePlayers } from '../../state/roster/usePlayers';
import { useTeamRules } from '../../state/rules/useTeamRules';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { PitchAvailabilityPill } from '../pitching/PitchAvailabilityPill';
import { PlayerRow } from './PlayerRow';

const openNewPlayer = (): void => router.push('/player/new');
const openImport = (): void => router.push('/import/roster');

function EmptyRoster(): ReactNode {
    if (!useIsStaff()) return <EmptyState title="No players yet" message="The roster shows up here once a coach adds it." />;
    return (
        <EmptyState title="Add your first player" message="Enter players one by one, or bring in the list from your league.">
            <Button label="Add player" icon="plus" onPress={openNewPlayer} />
            <Button label="Import from a spreadsheet" variant="outline" onPress={openImport} />
        </EmptyState>
    );
}

function PlayerList({ players }: { players: Schemas['Player'][] }): ReactNode {
    const isStaff = useIsStaff();
    const activePlayers = players.filter(({ archived }) => !archived);
    const archivedPlayers = isStaff ? players.filter(({ archived }) => archived) : [];
    const hasFloatingButton = isStaff && players.length > 0;
    const availabilities = useCurrentPitchAvailability();
    const isCoachPitch = useTeamRules().data?.isCoachPitch;

    /** Shown for the team's pitchers, and for anyone else who has pitched today or must rest. */
    function renderAvailability(player: Schemas['Player']): ReactNode {
        const availability = availabilities.get(player.id);
        if (!availability || player.archived) return null;
        const isPitcher = !isCoachPitch && playsPosition(player, 'P');
        const hasPitched =
            availability.dayTotal.pitchCount > 0 || (!availability.canPitch && availability.restriction !== 'caught');
        return isPitcher || hasPitched ? <PitchAvailabilityPill availability={availability} showsUpcomingRest /> : null;
    }

    return (
        <>
            <CardList
                sections={[{ data: activePlayers }, { title: 'Archived', data: archivedPlayers }]}
                hasFloatingButton={hasFloatingButton}
                ListEmptyComponent={EmptyRoster}
                renderRow={(player) => (
                    <PlayerRow
                        player={player}
                        status={renderAvailability(player)}
                        onPress={() => router.push(`/player/${player.id}`)}
                    />
                )}
            />
            {hasFloatingButton && <FloatingButton label="Add player" onPress={openNewPlayer} />}
        </>
    );
}

export function RosterScreen(): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const playersQuery = usePlayers();
    const activeCount = playersQuery.data?.filter(({ archived }) => !archived).length;
    return (
        <Screen
            title="Roster"
            subtitle={activeCount ? formatCount(activeCount, 'player') : team.name}
            headerRight={isStaff && <HeaderButton icon="file-upload-outline" label="Import players" onPress={openImport} />}
        >
            <QueryBoundary query={playersQuery} skeleton={<SkeletonRows rowCount={12} />}>
                {(players) => <PlayerList players={players} />}
            </QueryBoundary>
        </Screen>
    );
}
