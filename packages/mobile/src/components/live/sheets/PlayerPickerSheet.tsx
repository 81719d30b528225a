import { POSITION_NAMES } from '@homestand/shared/roster/positions';
import type { Participant, PlayEntry } from '@homestand/shared/schemas/playEvent';
import { findBattingIndex, findPosition, findTeamPlayer } from '@homestand/shared/scoring/gameQueries';
import type { TeamState } from '@homestand/shared/scoring/gameState';
import { formatOrdinal } from '@homestand/shared/scoring/labels';
import { createParticipant, createPlaceholder } from '@homestand/shared/scoring/participants';
import type { Side } from '@homestand/shared/scoring/playTypes';
import { validateEntry } from '@homestand/shared/scoring/validateEntry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayers } from '../../../state/roster/usePlayers';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { PlayerOption } from '../PlayerOption';
import type { SheetProps } from './useSheetHost';

interface PlayerPickerSheetProps extends SheetProps {
    title: string;
    side: Side;
    /** Only players for whom this entry is legal are listed. */
    createEntry: (player: Participant) => PlayEntry;
    onRecorded?: () => void;
}

/** Returns the team's players in this game and, for our team, the rest of the active roster. */
export function useCandidates(team: TeamState): Participant[] {
    const { data: roster = [] } = usePlayers();
    const absentPlayers = team.isOurs ? roster.filter(({ id, archived }) => !archived && !findTeamPlayer(team, id)) : [];
    return [...team.players, ...absentPlayers].map(createParticipant);
}

export function describePlayerRole(team: TeamState, playerId: string): string {
    const player = findTeamPlayer(team, playerId);
    if (!player) return 'Not in this game yet';
    if (player.hasLeft) return 'Left the game';
    const position = findPosition(team.defense, playerId);
    if (position) return POSITION_NAMES[position];
    const battingIndex = findBattingIndex(team, playerId);
    return battingIndex === -1 ? 'On the bench' : `Bats ${formatOrdinal(battingIndex + 1)}`;
}

export function PlayerPickerSheet(props: PlayerPickerSheetProps): ReactNode {
    const { title, state, side, createEntry, recordEntry, onRecorded, closeSheet } = props;
    const team = state.teams[side];
    const isLegal = (player: Participant): boolean => validateEntry(state, createEntry(player)) === null;
    const candidates = useCandidates(team).filter(isLegal);
    const placeholder = createPlaceholder(team, 'Batter', team.battingOrder.length + 1);

    function pickPlayer(player: Participant): void {
        recordEntry(createEntry(player));
        onRecorded?.();
    }

    return (
        <Sheet title={title} onClose={closeSheet}>
            {candidates.length === 0 && <Text isMuted>No one else is available for {team.name}.</Text>}
            <View>
                {candidates.map((player) => (
                    <PlayerOption
                        key={player.id}
                        player={player}
                        subtitle={describePlayerRole(team, player.id)}
                        onPress={() => pickPlayer(player)}
                    />
                ))}
                {isLegal(placeholder) && (
                    <ListRow
                        icon="account-plus-outline"
                        title="Someone not listed"
                        subtitle="You can add a name or number later."
                        onPress={() => pickPlayer(placeholder)}
                    />
                )}
            </View>
        </Sheet>
    );
}
