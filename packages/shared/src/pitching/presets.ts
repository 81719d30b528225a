import { getMaximumAge, type AgeGroup } from '../roster/ageGroups';
import type { PitchLimits, PitchRules } from '../schemas/pitching';

export const PITCH_PRESET_IDS = ['pitchSmart', 'littleLeague', 'usssa'] as const;
type PitchPresetId = (typeof PITCH_PRESET_IDS)[number];

export const PITCH_PRESET_NAMES: Record<PitchPresetId, string> = {
    pitchSmart: 'Pitch Smart',
    littleLeague: 'Little League',
    usssa: 'USSSA 7U–12U',
};

const PITCH_SMART: PitchRules = {
    preset: 'pitchSmart',
    ageBands: [
        { maximumAge: 8, dailyPitchLimit: 50, restThresholds: [20, 35, 50] },
        { maximumAge: 10, dailyPitchLimit: 75, restThresholds: [20, 35, 50, 65] },
        { maximumAge: 12, dailyPitchLimit: 85, restThresholds: [20, 35, 50, 65] },
        { maximumAge: 14, dailyPitchLimit: 95, restThresholds: [20, 35, 50, 65] },
        { maximumAge: 16, dailyPitchLimit: 95, restThresholds: [30, 45, 60, 75] },
    ],
    maximumConsecutiveDays: 2,
    mayFinishBatter: false,
    noCatchingPitchCount: null,
    noPitchingCatcherInnings: null,
    noReturnMaximumAge: null,
    hasMandatoryPlay: false,
    inningLimits: null,
};

export const PITCH_PRESETS: Record<PitchPresetId, PitchRules> = {
    pitchSmart: PITCH_SMART,
    littleLeague: {
        ...PITCH_SMART,
        preset: 'littleLeague',
        mayFinishBatter: true,
        noCatchingPitchCount: 41,
        noPitchingCatcherInnings: 4,
        noReturnMaximumAge: 12,
        hasMandatoryPlay: true,
    },
    usssa: {
        ...PITCH_SMART,
        preset: 'usssa',
        ageBands: [],
        maximumConsecutiveDays: 3,
        inningLimits: { withoutRest: 3, daily: 6, threeDay: 8 },
    },
};

/** A birth year allows two league ages in `year`. The younger has the stricter limits, so it is the default. */
export function getDefaultLeagueAge(birthYear: number | null, ageGroup: AgeGroup, year: number): number {
    return birthYear === null ? getMaximumAge(ageGroup) : year - birthYear - 1;
}

export function getPitchLimits(rules: PitchRules, leagueAge: number): PitchLimits {
    const ageBand = rules.ageBands.find(({ maximumAge }) => leagueAge <= maximumAge) ?? rules.ageBands.at(-1);
    return {
        dailyPitchLimit: ageBand?.dailyPitchLimit ?? null,
        restThresholds: ageBand?.restThresholds ?? [],
        maximumConsecutiveDays: rules.maximumConsecutiveDays,
        mayFinishBatter: rules.mayFinishBatter,
        noCatchingPitchCount: rules.noCatchingPitchCount,
        noPitchingCatcherInnings: rules.noPitchingCatcherInnings,
        inningLimits: rules.inningLimits,
        mayReturnToPitch: rules.noReturnMaximumAge === null || leagueAge > rules.noReturnMaximumAge,
    };
}
