import type { Schemas } from '@homestand/shared/api/types';
import { parseNumberText } from '../forms/parseNumberText';

type PitchRules = Schemas['PitchRules'];

/** The form's fields. Numbers are text, and empty text turns a rule off. */
export interface PitchRulesValues extends Pick<PitchRules, 'preset' | 'mayFinishBatter' | 'hasMandatoryPlay' | 'maximumConsecutiveDays'> {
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

export function parsePitchRulesValues({ ageBands, inningLimits, ...values }: PitchRulesValues): unknown {
    return {
        ...values,
        ageBands: ageBands.map(({ maximumAge, dailyPitchLimit, restThresholds }) => ({
            maximumAge,
            dailyPitchLimit: parseNumberText(dailyPitchLimit),
            restThresholds: restThresholds.map(parseNumberText),
        })),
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
