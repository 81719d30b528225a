import type { Schemas } from '@homestand/shared/api/types';

const MAXIMUM_RECENT_COUNT = 4;

/** The distinct locations of `events` whose name contains `text`, latest first. Saved fields among `places` are left out. */
export function listRecentLocations(
    events: Schemas['TeamEvent'][],
    text: string,
    places: Schemas['Place'][]
): Schemas['Location'][] {
    const listedNames = new Set(places.filter(({ kind }) => kind === 'saved').map(({ location }) => location.name.toLowerCase()));
    const locations: Schemas['Location'][] = [];
    for (const { location } of [...events].reverse()) {
        if (!location) continue;
        const name = location.name.toLowerCase();
        if (listedNames.has(name) || !name.includes(text.toLowerCase())) continue;
        listedNames.add(name);
        locations.push(location);
    }
    return locations.slice(0, MAXIMUM_RECENT_COUNT);
}
