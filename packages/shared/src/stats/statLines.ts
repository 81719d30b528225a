import type { FieldPosition } from '../roster/positions';

export const EMPTY_BATTING_LINE = {
    pa: 0,
    ab: 0,
    r: 0,
    h: 0,
    doubles: 0,
    triples: 0,
    hr: 0,
    rbi: 0,
    bb: 0,
    so: 0,
    hbp: 0,
    sf: 0,
    sh: 0,
    sb: 0,
    cs: 0,
};
export type BattingLine = typeof EMPTY_BATTING_LINE;

export const EMPTY_PITCHING_LINE = {
    outs: 0,
    battersFaced: 0,
    h: 0,
    r: 0,
    er: 0,
    bb: 0,
    so: 0,
    hbp: 0,
    pitchCount: 0,
    strikeCount: 0,
};
export type PitchingLine = typeof EMPTY_PITCHING_LINE;

export const EMPTY_FIELDING_LINE = { po: 0, a: 0, e: 0, defensiveOuts: 0, benchInnings: 0 };
export type FieldingLine = typeof EMPTY_FIELDING_LINE;

export type PositionCounts = Partial<Record<FieldPosition, number>>;

/** Returns a copy of `line` with each count in `increments` added. */
export function addCounts<Key extends string>(
    line: Record<Key, number>,
    increments: Partial<Record<NoInfer<Key>, number>>
): Record<Key, number> {
    const sum = { ...line };
    for (const key of Object.keys(increments) as Key[]) {
        sum[key] += increments[key] ?? 0;
    }
    return sum;
}

/** Sums the keys of `emptyLine` over `lines`; other properties of a line are ignored. */
export function sumLines<Key extends string>(
    emptyLine: Record<Key, number>,
    lines: readonly Record<NoInfer<Key>, number>[]
): Record<Key, number> {
    const sum = { ...emptyLine };
    for (const key of Object.keys(emptyLine) as Key[]) {
        sum[key] = lines.reduce<number>((total, line) => total + line[key], 0);
    }
    return sum;
}
