import { formatPlayerName } from '@homestand/shared/format/playerName';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlayers } from '../../state/roster/usePlayers';
import { Screen } from '../common/Screen';
import { MediaGrid } from './MediaGrid';

export function PlayerMediaScreen(): ReactNode {
    const { id: playerId } = useLocalSearchParams<{ id: string }>();
    const player = usePlayers().data?.find(({ id }) => id === playerId);
    return (
        <Screen title={player ? formatPlayerName(player) : 'Player'} subtitle="Photos and videos" hasBackButton>
            <MediaGrid filter={{ playerId }} />
        </Screen>
    );
}
