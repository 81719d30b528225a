import type { PropsWithChildren, ReactNode } from 'react';
import { selectLocalGame } from '../../state/game/gameSlice';
import { useGameLog } from '../../state/game/useGameLog';
import { useAppSelector } from '../../state/store';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { DivergedLogsScreen } from './DivergedLogsScreen';
import { OtherScorerScreen } from './OtherScorerScreen';

/** Renders `children` only while this device may record plays, and otherwise the screen that says why not. */
export function ScorerGate({ gameId, children }: PropsWithChildren<{ gameId: string }>): ReactNode {
    const { status, retry } = useGameLog(gameId);
    const hasDiverged = useAppSelector((state) => Boolean(selectLocalGame(state, gameId)?.divergedLog));
    const hasOtherScorer = useAppSelector((state) => Boolean(selectLocalGame(state, gameId)?.otherScorer));

    if (hasDiverged) return <DivergedLogsScreen gameId={gameId} />;
    if (status === 'ready') return hasOtherScorer ? <OtherScorerScreen gameId={gameId} /> : children;
    return (
        <Screen title="Scoring" hasBackButton>
            {status === 'loading' ? (
                <LoadingState />
            ) : (
                <ScrollContent>
                    <EmptyState
                        icon="cloud-off-outline"
                        title="This game didn’t load"
                        message="Its plays aren’t on this phone yet. Open it once with a signal, and you can score it offline after that."
                    >
                        <Button label="Try again" icon="refresh" onPress={retry} />
                    </EmptyState>
                </ScrollContent>
            )}
        </Screen>
    );
}
