export const EVENT_TYPES = ['game', 'practice', 'scrimmage', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
    game: 'Game',
    practice: 'Practice',
    scrimmage: 'Scrimmage',
    other: 'Other',
};

interface TitledEvent {
    type: EventType;
    title: string;
    opponent: string | null;
    homeAway: 'home' | 'away' | null;
}

/** Games and scrimmages have an opponent, a lineup and a play log. */
export function isGameType(type: EventType): boolean {
    return type === 'game' || type === 'scrimmage';
}

/** Returns the coach's title, or else "vs Otters", "at Otters" or "Practice". */
export function formatEventTitle({ type, title, opponent, homeAway }: TitledEvent): string {
    if (title) return title;
    if (opponent) return `${homeAway === 'away' ? 'at' : 'vs'} ${opponent}`;
    return type === 'other' ? 'Team event' : EVENT_TYPE_NAMES[type];
}
