import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useToast';
import { useMembers, useSetLinkRequest } from '../../state/members/useMembers';
import { usePlayers } from '../../state/roster/usePlayers';
import { useSession } from '../../state/session/SessionProvider';
import { useTeam } from '../../state/teams/TeamContext';
import { CardList } from '../common/CardList';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Pill } from '../common/Pill';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { PlayerRow } from '../roster/PlayerRow';

type Player = Schemas['Player'];

function LinkRequestChip({ player, isRequested }: { player: Player; isRequested: boolean }): ReactNode {
    const { mutate, isPending } = useSetLinkRequest(player.id);
    const onError = useErrorToast();
    const label = isRequested ? 'Cancel' : 'My child';
    return (
        <Chip
            label={label}
            aria-label={`${label}: ${formatPlayerName(player)}`}
            disabled={isPending}
            onPress={() => mutate(!isRequested, { onError })}
        />
    );
}

function PlayerChoices({ players }: { players: Player[] }): ReactNode {
    const { user } = useSession();
    const { linkedPlayerIds } = useTeam();
    const requestedPlayerIds = useMembers().data?.find(({ id }) => id === user.id)?.requestedPlayerIds ?? [];
    const isLinked = ({ id }: Player): boolean => linkedPlayerIds.includes(id);
    const isRequested = ({ id }: Player): boolean => requestedPlayerIds.includes(id) && !linkedPlayerIds.includes(id);
    if (players.length === 0) {
        return (
            <EmptyState
                icon="account-child"
                title="No players yet"
                message="Once your coach adds the roster, pick your child here."
            />
        );
    }
    return (
        <CardList
            sections={[
                { title: 'Your players', data: players.filter(isLinked) },
                { title: 'Waiting for a coach', data: players.filter(isRequested) },
                { title: 'Roster', data: players.filter((player) => !isLinked(player) && !isRequested(player)) },
            ]}
            renderRow={(player) => (
                <PlayerRow
                    player={player}
                    status={
                        isLinked(player) ? (
                            <Pill tone="success" icon="check" label="Linked" />
                        ) : (
                            <LinkRequestChip player={player} isRequested={isRequested(player)} />
                        )
                    }
                />
            )}
            ListHeaderComponent={
                <Text isMuted style={styles.introduction}>
                    Pick your child. Once a coach approves, you can reply to events for them.
                </Text>
            }
        />
    );
}

export function MyPlayersScreen(): ReactNode {
    return (
        <Screen title="My players" subtitle={useTeam().name} hasBackButton>
            <QueryBoundary query={usePlayers()}>
                {(players) => <PlayerChoices players={players.filter(({ archived }) => !archived)} />}
            </QueryBoundary>
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: { marginBottom: spacing.md },
});
