import type { Schemas } from '@homestand/shared/api/types';
import type { ClientSocket, ConnectionStatus } from '@homestand/shared/realtime/connection';
import type { ReactNode } from 'react';

interface VideoPanelProps {
    token: string;
    game: NonNullable<Schemas['SpectatorView']['game']>;
    socket: ClientSocket;
    connectionStatus: ConnectionStatus;
    scoreboard: ReactNode;
    placeholder: ReactNode;
    onDelayChange: (delayMs: number) => void;
}

export function VideoPanel({ placeholder }: VideoPanelProps): ReactNode {
    return placeholder;
}
