import type { ClientSocket } from '@homestand/shared/realtime/connection';
import { followGame } from '@homestand/shared/realtime/followGame';
import { EMPTY_GAME_LOG, type GameLog } from '@homestand/shared/scoring/gameLog';
import { advanceGameLog } from '@homestand/shared/sync/advanceGameLog';
import { useEffect, useState } from 'react';

/** `log` is null until the server has sent it. */
export function useLiveGame(socket: ClientSocket, gameId: string): { log: GameLog | null; viewerCount: number } {
    const [log, setLog] = useState<GameLog | null>(null);
    const [viewerCount, setViewerCount] = useState(0);

    useEffect(() => {
        let latestLog = EMPTY_GAME_LOG;
        return followGame(socket, gameId, {
            getEvents: () => latestLog.events,
            onEvents(events) {
                latestLog = advanceGameLog(latestLog, events);
                setLog(latestLog);
            },
            onViewerCount: setViewerCount,
        });
    }, [socket, gameId]);

    return { log, viewerCount };
}
