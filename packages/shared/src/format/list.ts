/** Returns "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly (string | number)[]): string {
    return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
