import type { PitchCountStatus } from '@homestand/shared/pitching/pitchCountStatus';
import { findPlayer, getPitcherId } from '@homestand/shared/scoring/gameQueries';
import type { GameState } from '@homestand/shared/scoring/gameState';
import type { ReactNode } from 'react';
import { Notice } from '../common/Notice';

export function PitcherWarning({ state, status }: { state: GameState; status: PitchCountStatus | null }): ReactNode {
    if (state.status !== 'live') return null;
    const pitcher = findPlayer(state, getPitcherId(state));
    if (pitcher?.hasLeft) return <Notice message={`${pitcher.firstName} has left the game. Tap the pitcher to change.`} />;
    return status?.warning ? <Notice tone={status.isAtLimit ? 'danger' : 'warning'} message={status.warning} /> : null;
}
