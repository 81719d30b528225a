import type { ConnectionStatus } from '@homestand/shared/realtime/connection';
import { mdiWifiOff, mdiWifiSync } from '@mdi/js';
import type { ReactNode } from 'react';
import { AccentButton } from './controls';
import { StatusPanel } from './StatusPanel';

export interface ConnectionProps {
    connectionStatus: ConnectionStatus;
    retry: () => void;
}

export function isInterrupted(connectionStatus: ConnectionStatus): boolean {
    return connectionStatus === 'reconnecting' || connectionStatus === 'ended';
}

export function ConnectionPanel({ connectionStatus, retry }: ConnectionProps): ReactNode {
    if (connectionStatus !== 'ended') {
        return <StatusPanel iconPath={mdiWifiSync} title="Reconnecting" message="The game will pick up where it left off." />;
    }
    return (
        <StatusPanel iconPath={mdiWifiOff} title="Stream ended" message="We lost the connection.">
            <AccentButton onClick={retry}>Try again</AccentButton>
        </StatusPanel>
    );
}
