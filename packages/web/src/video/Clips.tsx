import type { ClientSocket } from '@homestand/shared/realtime/connection';
import type { ReactNode } from 'react';

export function useClips(_options: { token: string; socket: ClientSocket; gameId: string }): never[] {
    return [];
}

export function ClipList(_props: { clips: never[] }): ReactNode {
    return null;
}

export function PlayClipButton(_props: { clips: never[]; playId: string }): ReactNode {
    return null;
}
