import type { PropsWithChildren, ReactNode } from 'react';
import { selectLocalGame } from '../../state/game/gameSlice';
import { useGameLog } from '../../state/game/useGameLog';
import { useAppSelector } from '../../state/store';
import { GameLogFallback } from '../games/GameLogFallback';
import { DivergedLogsScreen } from './DivergedLogsScreen';
import { OtherScorerScreen } from './OtherScorerScreen';

/** Renders `children` only while this device may record plays, and otherwise the screen that says why not. */
export function ScorerGate({ gameId, skeleton, children }: PropsWithChildren<{ gameId: string; skeleton: ReactNode }>): ReactNode {
    const { status } = useGameLog(gameId);
    const hasDiverged = useAppSelector((state) => Boolean(selectLocalGame(state, gameId)?.divergedLog));
    const hasOtherScorer = useAppSelector((state) => Boolean(selectLocalGame(state, gameId)?.otherScorer));

    if (hasDiverged) return <DivergedLogsScreen gameId={gameId} />;
    if (status !== 'ready') return <GameLogFallback gameId={gameId} title="Scoring" skeleton={skeleton} />;
    return hasOtherScorer ? <OtherScorerScreen gameId={gameId} /> : children;
}
