// Instants are ISO strings in UTC and are shown in the team's time zone. Intl is used directly so that the spectator
// page needs no date library.

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter is slow, so each combination of options is constructed once. */
export function formatInstant(instant: string, timeZone: string, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = timeZone + JSON.stringify(options);
    const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat('en-US', { ...options, timeZone });
    formatters.set(cacheKey, formatter);
    // ICU versions differ in the space before AM and PM.
    return formatter.format(new Date(instant)).replace(/\s/g, ' ');
}

/** Returns "Sat, Apr 17". */
export function formatDate(instant: string, timeZone: string): string {
    return formatInstant(instant, timeZone, { weekday: 'short', month: 'short', day: 'numeric' });
}

/** Returns "5:30 PM". */
export function formatTime(instant: string, timeZone: string): string {
    return formatInstant(instant, timeZone, { hour: 'numeric', minute: '2-digit' });
}

/** Returns "Sat, Apr 17 at 5:30 PM". */
export function formatDateTime(instant: string, timeZone: string): string {
    return `${formatDate(instant, timeZone)} at ${formatTime(instant, timeZone)}`;
}
