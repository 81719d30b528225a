import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useGameLog } from '../../state/game/useGameLog';
import { useEvent } from '../../state/schedule/useEvents';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { PregameView } from './PregameView';
import { ScoredGameView } from './ScoredGameView';

const MemoizedGameView = memo(ScoredGameView);

/** This screen stays mounted under the scoring screen, where rebuilding its tables would slow every pitch. */
function useValueWhileFocused<Value>(value: Value): Value {
    const [heldValue, setHeldValue] = useState(value);
    if (useIsFocused() && heldValue !== value) setHeldValue(value);
    return heldValue;
}

export function GameScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const eventQuery = useEvent(id);
    const { log: latestLog, status, viewerCount, retry } = useGameLog(id);
    const log = useValueWhileFocused(latestLog);
    const event = eventQuery.data;

    if (event && status === 'ready') {
        return log.state.status === 'notStarted' ? (
            <PregameView event={event} />
        ) : (
            <MemoizedGameView event={event} log={log} viewerCount={viewerCount} />
        );
    }
    const errorState = (
        <EmptyState
            icon="cloud-off-outline"
            title="That didn’t load"
            message="This game isn’t saved on this phone yet. Check your signal."
        >
            <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
    );
    return (
        <Screen title="Game" hasBackButton>
            <QueryBoundary query={eventQuery}>{() => (status === 'error' ? errorState : <LoadingState />)}</QueryBoundary>
        </Screen>
    );
}
