import { hasErrorCode } from '@homestand/shared/api/client';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useGameLog } from '../../state/game/useGameLog';
import { useEvent } from '../../state/schedule/useEvents';
import { GameLogFallback } from './GameLogFallback';
import { GameSkeleton } from './GameSkeleton';
import { PregameView } from './PregameView';
import { ScoredGameView } from './ScoredGameView';

const MemoizedGameView = memo(ScoredGameView);

/** This screen stays mounted under the scoring screen, where rebuilding its tables would slow every pitch. */
function useValueWhileFocused<Value>(value: Value): Value {
    const [heldValue, setHeldValue] = useState(value);
    const isFocused = useIsFocused();
    if (isFocused && heldValue !== value) setHeldValue(value);
    return heldValue;
}

export function GameScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { data: event, error } = useEvent(id);
    const { log: latestLog, status, viewerCount } = useGameLog(id);
    const log = useValueWhileFocused(latestLog);

    if (!event || status !== 'ready' || hasErrorCode(error, 'NOT_FOUND'))
        return <GameLogFallback gameId={id} title="Game" skeleton={<GameSkeleton />} />;
    if (log.state.status === 'notStarted') return <PregameView event={event} hasLog={log.events.length > 0} />;
    return <MemoizedGameView event={event} log={log} viewerCount={viewerCount} />;
}
