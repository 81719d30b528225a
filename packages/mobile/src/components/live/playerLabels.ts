import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { Participant } from '@homestand/shared/schemas/playEvent';
import { createTextContext } from '@homestand/shared/scoring/describePlay';
import type { GameState } from '@homestand/shared/scoring/gameState';

/** Returns "#7 Maya R.", or only the name if the number is unknown. */
export function formatPlayerLabel(player: Participant): string {
    return player.jersey === null ? formatPlayerName(player) : `#${player.jersey} ${formatPlayerName(player)}`;
}

/** Returns the name as the play-by-play has it: "Maya R.", "#12" or "Batter 3". */
export function getPlayerName(state: GameState, playerId: string): string {
    return createTextContext(state).getName(playerId);
}
