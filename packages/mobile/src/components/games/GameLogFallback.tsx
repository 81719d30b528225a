import type { ReactNode } from 'react';
import { useGameLog } from '../../state/game/useGameLog';
import { useEvent } from '../../state/schedule/useEvents';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';

interface GameLogFallbackProps {
    gameId: string;
    title: string;
    skeleton: ReactNode;
}

/** The screen of a game whose event or log is loading, has failed to load or was deleted. */
export function GameLogFallback({ gameId, title, skeleton }: GameLogFallbackProps): ReactNode {
    const { status, retry } = useGameLog(gameId);
    const errorState = (
        <EmptyState
            icon="cloud-off-outline"
            title="This game didn’t load"
            message="Its plays aren’t on this phone yet. Open it once with a signal, and it works offline after that."
        >
            <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
    );
    return (
        <Screen title={title} hasBackButton>
            <QueryBoundary query={useEvent(gameId)} skeleton={skeleton}>
                {() => (status === 'error' ? errorState : <LoadingState>{skeleton}</LoadingState>)}
            </QueryBoundary>
        </Screen>
    );
}
