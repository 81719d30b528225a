import {
    createClientSocket,
    openConnection,
    type ClientSocket,
    type Connection,
    type ConnectionStatus,
} from '@homestand/shared/realtime/connection';
import type { ServerEvents } from '@homestand/shared/realtime/events';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useDeviceServices } from '../../services/device/context';
import { useIsServerReachable } from '../../services/reachability';
import { useSession } from '../session/SessionProvider';
import { invalidateTeam } from '../teams/teamQuery';

interface Realtime {
    socket: ClientSocket;
    status: ConnectionStatus;
    retry(): void;
}

const RealtimeContext = createContext<Realtime | null>(null);

/** Holds the signed-in user's one socket, and keeps the query cache current through it. */
export function RealtimeProvider({ children }: PropsWithChildren): ReactNode {
    const { apiUrl } = useDeviceServices();
    const { token } = useSession();
    const queryClient = useQueryClient();
    const isServerReachable = useIsServerReachable();
    const socket = useMemo(() => createClientSocket(apiUrl, { token }), [apiUrl, token]);
    const connection = useRef<Connection>(null);
    const [status, setStatus] = useState<ConnectionStatus>('connecting');

    useEffect(() => {
        const { retry, close } = (connection.current = openConnection(socket, (nextStatus) => {
            setStatus(nextStatus);
            // A refetch picks up missed changes after `connected`, and ends a revoked session after `refused`.
            if (nextStatus === 'connected' || nextStatus === 'refused') void queryClient.invalidateQueries();
        }));
        socket.on('team:changed', ({ teamId }) => invalidateTeam(queryClient, teamId));
        const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
            manager.subscribe((isActive) => isActive && retry())
        );
        return () => {
            unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
            socket.off('team:changed');
            close();
        };
    }, [socket, queryClient]);

    useEffect(() => {
        if (isServerReachable && !socket.active) connection.current?.retry();
    }, [isServerReachable, socket]);

    const realtime = useMemo(() => ({ socket, status, retry: () => connection.current?.retry() }), [socket, status]);
    return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}

export function useRealtime(): Realtime {
    return useRequiredContext(RealtimeContext, 'RealtimeContext');
}

/** Calls the latest `listener` for each `name` event while the component is mounted. */
export function useSocketEvent<Name extends keyof ServerEvents>(name: Name, listener: ServerEvents[Name]): void {
    const { socket } = useRealtime();
    useEffect(() => {
        // Socket.IO's listener type cannot be resolved for a generic event name.
        socket.on(name, listener as never);
        return () => void socket.off(name, listener as never);
    }, [socket, name, listener]);
}
