import type { Schemas } from '@homestand/shared/api/types';
import { POSITION_NAMES } from '@homestand/shared/roster/positions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePitchAvailability } from '../../../state/pitching/usePitchAvailability';
import { Sheet } from '../../common/Sheet';
import { PitchAvailabilityPill } from '../../pitching/PitchAvailabilityPill';
import { PlayerOption } from '../PlayerOption';

interface StartingPitcherSheetProps {
    gameId: string;
    players: Schemas['Player'][];
    onPick: (playerId: string) => void;
    onClose: () => void;
}

export function StartingPitcherSheet({ gameId, players, onPick, onClose }: StartingPitcherSheetProps): ReactNode {
    const availabilities = usePitchAvailability(gameId);
    return (
        <Sheet title="Starting pitcher" onClose={onClose}>
            <View>
                {players.map((player) => (
                    <PlayerOption
                        key={player.id}
                        player={player}
                        subtitle={POSITION_NAMES[player.primaryPos]}
                        status={<PitchAvailabilityPill availability={availabilities.get(player.id)} />}
                        onPress={() => onPick(player.id)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
