import type { Schemas } from '@homestand/shared/api/types';
import { parseNumberText } from '../forms/parseNumberText';

type PitchRules = Schemas['PitchRules'];

/** The form's fields. Numbers are text, and empty text turns a rule off. */
export interface PitchRulesValues extends Pick<
    PitchRules,
    'preset' | 'mayFinishBatter' | 'hasMandatoryPlay' | 'maximumConsecutiveDays'
> {
    ageBands: { maximumAge: number; dailyPitchLimit: string; restThresholds: string[] }[];
    inningLimits: Record<keyof NonNullable<PitchRules['inningLimits']>, string> | null;
    noCatchingPitchCount: string;
    noPitchingCatcherInnings: string;
    noReturnMaximumAge: string;
}

const formatNumber = (value: number | null): string => String(value ?? '');

export function createPitchRulesValues({ ageBands, inningLimits, ...rules }: PitchRules): PitchRulesValues {
    return {
        ...rules,
        ageBands: ageBands.map(({ maximumAge, dailyPitchLimit, restThresholds }) => ({
            maximumAge,
            dailyPitchLimit: formatNumber(dailyPitchLimit),
            restThresholds: restThresholds.map(formatNumber),
        })),
        inningLimits: inningLimits && {
            withoutRest: formatNumber(inningLimits.withoutRest),
            daily: formatNumber(inningLimits.daily),
            threeDay: formatNumber(inningLimits.threeDay),
        },
        noCatchingPitchCount: formatNumber(rules.noCatchingPitchCount),
        noPitchingCatcherInnings: formatNumber(rules.noPitchingCatcherInnings),
        noReturnMaximumAge: formatNumber(rules.noReturnMaximumAge),
    };
}

export function parseAgeBandValues({ maximumAge, dailyPitchLimit, restThresholds }: PitchRulesValues['ageBands'][number]): unknown {
    return { maximumAge, dailyPitchLimit: parseNumberText(dailyPitchLimit), restThresholds: restThresholds.map(parseNumberText) };
}

/** Returns "Up to 8", "9–10" or "15+". */
export function formatAgeBand(ageBands: readonly { maximumAge: number }[], index: number): string {
    const previousAge = ageBands[index - 1]?.maximumAge;
    const maximumAge = ageBands[index]?.maximumAge;
    if (previousAge === undefined) return `Up to ${maximumAge}`;
    return index === ageBands.length - 1 ? `${previousAge + 1}+` : `${previousAge + 1}–${maximumAge}`;
}

export function parsePitchRulesValues({ ageBands, inningLimits, ...values }: PitchRulesValues): unknown {
    return {
        ...values,
        ageBands: ageBands.map(parseAgeBandValues),
        inningLimits: inningLimits && {
            withoutRest: parseNumberText(inningLimits.withoutRest),
            daily: parseNumberText(inningLimits.daily),
            threeDay: parseNumberText(inningLimits.threeDay),
        },
        noCatchingPitchCount: parseNumberText(values.noCatchingPitchCount),
        noPitchingCatcherInnings: parseNumberText(values.noPitchingCatcherInnings),
        noReturnMaximumAge: parseNumberText(values.noReturnMaximumAge),
    };
}
