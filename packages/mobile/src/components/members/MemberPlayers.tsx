import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/useToast';
import { useSetPlayerLink } from '../../state/members/useMembers';
import { usePlayers } from '../../state/roster/usePlayers';
import { Button } from '../common/Button';
import { Card, RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { PlayerRow } from '../roster/PlayerRow';

/** The member's link requests and linked players, as staff see them. */
export function MemberPlayers({ member }: { member: Schemas['Member'] }): ReactNode {
    const players = usePlayers().data ?? [];
    const { mutate, isPending } = useSetPlayerLink(member.id);
    const onError = useErrorToast();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const requestedPlayers = players.filter(({ id }) => member.requestedPlayerIds.includes(id));
    const linkedPlayers = players.filter(({ id }) => member.linkedPlayerIds.includes(id));
    const otherPlayers = players.filter((player) => !player.archived && !linkedPlayers.includes(player));

    function setLink(playerId: string, isLinked: boolean): void {
        setIsSheetOpen(false);
        mutate({ playerId, isLinked }, { onError });
    }

    return (
        <>
            <SectionHeader title="Their players" />
            {requestedPlayers.map((player) => (
                <Card key={player.id} style={styles.request}>
                    <PlayerRow player={player} subtitle={`${member.displayName} asked to be linked`} />
                    <View style={styles.answers}>
                        <Button
                            variant="outline"
                            label="Decline"
                            disabled={isPending}
                            style={styles.answer}
                            onPress={() => setLink(player.id, false)}
                        />
                        <Button
                            variant="accent"
                            label="Approve"
                            disabled={isPending}
                            style={styles.answer}
                            onPress={() => setLink(player.id, true)}
                        />
                    </View>
                </Card>
            ))}
            <RowCard>
                {linkedPlayers.map((player) => (
                    <PlayerRow
                        key={player.id}
                        player={player}
                        trailing={
                            <IconButton
                                icon="link-off"
                                label={`Unlink ${formatPlayerName(player)}`}
                                disabled={isPending}
                                onPress={() => setLink(player.id, false)}
                            />
                        }
                    />
                ))}
                <ListRow
                    icon="link-plus"
                    title="Link a player"
                    subtitle="To reply to events for their child"
                    onPress={() => setIsSheetOpen(true)}
                />
            </RowCard>
            {isSheetOpen && (
                <Sheet title="Link a player" onClose={() => setIsSheetOpen(false)}>
                    {otherPlayers.length === 0 && (
                        <Text isMuted>There’s no player to link. Add players on the Roster tab first.</Text>
                    )}
                    <View>
                        {otherPlayers.map((player) => (
                            <PlayerRow key={player.id} player={player} trailing={null} onPress={() => setLink(player.id, true)} />
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    request: { paddingTop: spacing.xs, gap: spacing.xs },
    answers: { flexDirection: 'row', gap: spacing.sm },
    answer: { flex: 1 },
});
