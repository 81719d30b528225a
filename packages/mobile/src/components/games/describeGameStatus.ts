import type { Schemas } from '@homestand/shared/api/types';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { END_REASON_LABELS } from '@homestand/shared/scoring/labels';

/** Returns "Live", "Suspended", "Cancelled" or "Final". A game that was cancelled after its start keeps its plays. */
export function describeGameStatus(event: Schemas['TeamEvent'], { status }: GameState): string {
    if (event.status === 'cancelled') return 'Cancelled';
    if (status === 'suspended') return 'Suspended';
    return status === 'final' ? 'Final' : 'Live';
}

/** Returns why a game ended early, such as "Run rule" or "Forfeit by Otters"; null for a game that was played out. */
export function describeEarlyEnding({ ending, teams }: GameState): string | null {
    if (!ending || ['innings', 'walkOff', 'finalScore'].includes(ending.reason)) return null;
    return ending.forfeitingSide ? `Forfeit by ${teams[ending.forfeitingSide].name}` : END_REASON_LABELS[ending.reason];
}
