interface LocationFields {
    name: string;
    address?: string;
    lat?: number | null;
    lng?: number | null;
    isApproximate?: boolean;
}

/** Returns "Riverside Park, 200 River Rd". */
export function formatLocation({ name, address }: LocationFields): string {
    if (!address) return name;
    return address.startsWith(name) ? address : `${name}, ${address}`;
}

export function hasExactPin<Fields extends LocationFields>(location: Fields): location is Fields & { lat: number; lng: number } {
    return typeof location.lat === 'number' && typeof location.lng === 'number' && !location.isApproximate;
}

/** What a maps app is given: an exact pin, else a street address, else the name together with its town. */
export function formatDestination(location: LocationFields): string {
    const { address = '' } = location;
    if (hasExactPin(location)) return `${location.lat},${location.lng}`;
    return /^\d+\s/.test(address) ? address : formatLocation(location);
}

/** Returns the ZIP code or the "Town ST" that ends a US address, or an empty string. */
export function extractTown(address: string): string {
    const zipCode = address.match(/[\s,](\d{5})(?:-\d{4})?\s*$/)?.[1];
    const townMatch = address.match(/(?:^|,)\s*([^,\d]{2,40}),?\s([a-z]{2})\s*$/i);
    return zipCode ?? townMatch?.slice(1).join(' ') ?? '';
}
