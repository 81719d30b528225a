/** Returns "1 player" or "12 players". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}
