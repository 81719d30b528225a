import type { ClientEvents, ServerEvents } from '@homestand/shared/realtime/events';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { SpectatorActor, UserActor } from '../services/actors';

export type SocketIdentity =
    { kind: 'user'; user: UserActor; teamIds: string[] } | { kind: 'spectator'; spectator: SpectatorActor };

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketIdentity>;
export type ServerSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketIdentity>;
