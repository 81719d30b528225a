import { readData, type ApiClient } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { extractTown, hasExactPin } from '@homestand/shared/schedule/location';

type Location = Schemas['Location'];

export function findTown(places: Schemas['Place'][]): Location | undefined {
    return places.find(({ kind }) => kind === 'town' || kind === 'zip')?.location;
}

export function applyTownPin(location: Location, { lat, lng }: Location): Location {
    return { ...location, lat, lng, placeId: null, isApproximate: true };
}

/**
 * Pins a typed address to its town before a save, which may precede the answer to the editor's own lookup.
 * Returns `location` unchanged if it has an exact pin or a `placeId`, or if the lookup fails.
 */
export async function resolveTownPin(api: ApiClient, teamId: string, location: Location): Promise<Location> {
    const text = extractTown(location.address ?? '');
    if (!text || hasExactPin(location) || location.placeId) return location;
    const request = api.GET('/teams/{teamId}/places', { params: { path: { teamId }, query: { text } } });
    const town = findTown(await readData(request).catch(() => []));
    return town ? applyTownPin(location, town) : location;
}
