import type { Clip, StreamState } from '../schemas/stream';

export interface StreamServerEvents {
    'stream:status': (payload: StreamState) => void;
    /** Carries the game's whole list, so that viewers make no request. */
    'clips:update': (payload: { gameId: string; clips: Clip[] }) => void;
}
