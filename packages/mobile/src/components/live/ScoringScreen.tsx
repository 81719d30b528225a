import type { ReactNode } from 'react';
import { LiveScoring } from './LiveScoring';
import { ScorerRoute } from './ScorerRoute';
import { ScoringSkeleton } from './ScoringSkeleton';
import { GameSetup } from './setup/GameSetup';
import { useScoring } from './useScoring';

function ScoringContent({ gameId }: { gameId: string }): ReactNode {
    const scoring = useScoring(gameId);
    if (scoring.log.state.status === 'notStarted') return <GameSetup gameId={gameId} onRecord={scoring.recordEntry} />;
    return <LiveScoring gameId={gameId} {...scoring} />;
}

export function ScoringScreen(): ReactNode {
    return <ScorerRoute Content={ScoringContent} skeleton={<ScoringSkeleton />} />;
}
