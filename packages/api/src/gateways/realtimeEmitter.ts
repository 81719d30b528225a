import type { ServerEventPayload, ServerEvents } from '@homestand/shared/realtime/events';

/** `team` rooms hold members only. `game` rooms hold members and spectators. */
export type Room = `${'user' | 'session' | 'team' | 'game' | 'watchLink'}:${string}`;

/** Reaches the sockets of every server process. */
export interface RealtimeEmitter {
    /** A socket in several of the rooms receives the event once. */
    emit<Name extends keyof ServerEvents>(room: Room | Room[], name: Name, payload: ServerEventPayload<Name>): void;
    /** Closes the room's sockets. Clients reconnect at once and are authorized again, which is how access is withdrawn. */
    disconnectRoom(room: Room): void;
}
