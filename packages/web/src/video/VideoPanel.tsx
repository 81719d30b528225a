import type { Schemas } from '@homestand/shared/api/types';
import type { ClientSocket, ConnectionStatus } from '@homestand/shared/realtime/connection';
import { mdiAccessPoint, mdiSync } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { isInterrupted } from '../components/ConnectionPanel';
import { StatusPanel } from '../components/StatusPanel';
import { LiveVideo } from './LiveVideo';
import { StatusOverlay } from './overlays';
import { useStreamState } from './useStreamState';
import { VideoStage } from './VideoStage';

const WAITING_STATES = {
    connecting: { iconPath: mdiAccessPoint, title: 'Going live', message: 'The picture is on its way.' },
    reconnecting: { iconPath: mdiSync, title: 'Reconnecting', message: 'The signal at the field dropped. Stay on this page.' },
};

interface VideoPanelProps {
    token: string;
    game: NonNullable<Schemas['SpectatorView']['game']>;
    socket: ClientSocket;
    connectionStatus: ConnectionStatus;
    /** Shown over the picture in full screen. */
    scoreboard: ReactNode;
    /** Shown while there is no stream, or no connection to the server. */
    placeholder: ReactNode;
    /** Reports how far the picture is behind the game. */
    onDelayChange: (delayMs: number) => void;
}

export function VideoPanel(props: VideoPanelProps): ReactNode {
    const { token, game, socket, connectionStatus, scoreboard, placeholder, onDelayChange } = props;
    const stream = useStreamState(token, socket, game.id);
    const [isMuted, setIsMuted] = useState(true);

    if (!stream || stream.status === 'idle' || stream.status === 'ended' || isInterrupted(connectionStatus)) return placeholder;
    return (
        <VideoStage scoreboard={scoreboard}>
            {stream.status === 'live' ? (
                <LiveVideo
                    key={stream.sourceId}
                    token={token}
                    isMuted={isMuted}
                    onMutedChange={setIsMuted}
                    onDelayChange={onDelayChange}
                />
            ) : (
                <StatusOverlay>
                    <StatusPanel {...WAITING_STATES[stream.status]} />
                </StatusOverlay>
            )}
        </VideoStage>
    );
}
