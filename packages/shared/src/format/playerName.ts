export interface PlayerName {
    firstName: string;
    lastInitial: string;
}

/** Returns "Maya R.", the only form in which a child's name is stored or shown. */
export function formatPlayerName({ firstName, lastInitial }: PlayerName): string {
    return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}
