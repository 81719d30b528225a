import type { GameClientEvents, GameServerEvents } from './gameEvents';
import type { NotificationServerEvents } from './notificationEvents';
import type { StreamServerEvents } from './streamEvents';

/** Socket.IO events that the server emits. Each has one payload. */
export interface ServerEvents extends GameServerEvents, NotificationServerEvents, StreamServerEvents {
    /** A member changed the team's data, so cached queries of that team are stale. */
    'team:changed': (payload: { teamId: string }) => void;
}

export type ClientEvents = GameClientEvents;

export type ServerEventPayload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

/** The handshake's `auth`: a member's session token or a spectator's watch-link token. */
export type SocketCredentials = { token: string } | { watchToken: string };

/** The message of the `connect_error` for credentials that are unknown, revoked or expired. */
export const HANDSHAKE_REFUSED_MESSAGE = 'HANDSHAKE_REFUSED';
