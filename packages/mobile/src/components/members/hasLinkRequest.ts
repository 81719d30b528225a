import type { Schemas } from '@homestand/shared/api/types';

export function hasLinkRequest({ requestedPlayerIds }: Schemas['Member']): boolean {
    return requestedPlayerIds.length > 0;
}
