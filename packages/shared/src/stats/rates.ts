import type { BattingLine, PitchingLine } from './statLines';

// A rate is null when its divisor is 0, and null is formatted as NO_VALUE.
const NO_VALUE = '—';

type OnBaseCounts = Pick<BattingLine, 'ab' | 'h' | 'bb' | 'hbp' | 'sf'>;
type SluggingCounts = Pick<BattingLine, 'ab' | 'h' | 'doubles' | 'triples' | 'hr'>;

function computeRatio(dividend: number, divisor: number): number | null {
    return divisor === 0 ? null : dividend / divisor;
}

export function computeBattingAverage({ h, ab }: Pick<BattingLine, 'h' | 'ab'>): number | null {
    return computeRatio(h, ab);
}

export function computeOnBasePercentage({ ab, h, bb, hbp, sf }: OnBaseCounts): number | null {
    return computeRatio(h + bb + hbp, ab + bb + hbp + sf);
}

export function computeSluggingPercentage({ ab, h, doubles, triples, hr }: SluggingCounts): number | null {
    return computeRatio(h + doubles + 2 * triples + 3 * hr, ab);
}

export function computeOps(line: OnBaseCounts & SluggingCounts): number | null {
    const onBase = computeOnBasePercentage(line);
    const slugging = computeSluggingPercentage(line);
    return onBase === null || slugging === null ? null : onBase + slugging;
}

export function computeEra({ er, outs }: Pick<PitchingLine, 'er' | 'outs'>, inningsPerGame: number): number | null {
    return computeRatio(er * inningsPerGame * 3, outs);
}

export function computeWhip({ bb, h, outs }: Pick<PitchingLine, 'bb' | 'h' | 'outs'>): number | null {
    return computeRatio((bb + h) * 3, outs);
}

export function computeStrikeRate({ strikeCount, pitchCount }: Pick<PitchingLine, 'strikeCount' | 'pitchCount'>): number | null {
    return computeRatio(strikeCount, pitchCount);
}

/** Rounds a half up. `toFixed` alone rounds 0.2875 down, because its binary value is slightly smaller. */
function formatDecimal(value: number, decimalCount: number): string {
    return (value + 1e-9).toFixed(decimalCount);
}

/** Formats AVG, OBP, SLG and OPS: ".400", "1.250". */
export function formatRate(rate: number | null): string {
    return rate === null ? NO_VALUE : formatDecimal(rate, 3).replace(/^0/, '');
}

/** Formats ERA and WHIP: "2.20". */
export function formatPitchingRate(rate: number | null): string {
    return rate === null ? NO_VALUE : formatDecimal(rate, 2);
}

export function formatPercentage(rate: number | null): string {
    return rate === null ? NO_VALUE : `${formatDecimal(rate * 100, 0)}%`;
}

/** Formats 10 outs as "3.1". */
export function formatInningsPitched(outs: number): string {
    return `${Math.floor(outs / 3)}.${outs % 3}`;
}
