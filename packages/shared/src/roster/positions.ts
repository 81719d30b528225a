export const ROSTER_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF', 'DH'] as const;
export type RosterPosition = (typeof ROSTER_POSITIONS)[number];

/** Defensive positions. The index plus one is the scorekeeping number (6 is SS); SF is the tenth fielder. */
export const FIELD_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF', 'SF'] as const;
export type FieldPosition = (typeof FIELD_POSITIONS)[number];

/** One inning's defense: position to player id. */
export type Defense = Partial<Record<FieldPosition, string>>;

export const POSITION_NAMES: Record<RosterPosition | FieldPosition, string> = {
    P: 'Pitcher',
    C: 'Catcher',
    '1B': 'First base',
    '2B': 'Second base',
    '3B': 'Third base',
    SS: 'Shortstop',
    LF: 'Left field',
    CF: 'Center field',
    RF: 'Right field',
    SF: 'Short field',
    DH: 'Designated hitter',
};
